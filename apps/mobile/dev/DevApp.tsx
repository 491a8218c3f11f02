import Constants from 'expo-constants';
import { type ReactElement, use } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createProductionDependencies } from '../src/platform/createProductionDependencies';
import type { AppDependencies } from '../src/platform/dependencies';
import { BillingControl } from './BillingControl';
import { secureDevStorage } from './devStorage';
import { FakeBilling } from './FakeBilling';
import { FakePushGateway } from './FakePushGateway';
import { createPreviewDependencies } from './preview/createPreviewDependencies';

const isPreview = Platform.OS === 'web';

/** The dev API runs on the machine that serves the bundle. */
function getDevApiUrl(): string {
  const { hostname } = isPreview
    ? window.location
    : new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}

const billing = new FakeBilling(isPreview ? window.localStorage : secureDevStorage);

async function createDevDependencies(): Promise<AppDependencies> {
  const apiBaseUrl = getDevApiUrl();
  const platformDependencies = isPreview
    ? await createPreviewDependencies(apiBaseUrl)
    : createProductionDependencies(apiBaseUrl);
  return { ...platformDependencies, billing, pushGateway: new FakePushGateway() };
}

const dependenciesPromise = createDevDependencies();

export function DevApp(): ReactElement {
  return (
    <>
      <App dependencies={use(dependenciesPromise)} />
      <BillingControl billing={billing} />
    </>
  );
}
