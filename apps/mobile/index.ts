import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createProductionDependencies } from './src/platform/createProductionDependencies';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
}

const dependencies = createProductionDependencies(apiBaseUrl);

registerRootComponent(() => createElement(App, { dependencies }));
