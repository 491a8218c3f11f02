import { render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import type { AppDependencies } from '../src/platform/dependencies';
import { flushUpdates } from './clock';
import { storeResetters } from './storeResetters';

/** Launches the whole app. */
export async function renderApp(dependencies: AppDependencies): Promise<void> {
  storeResetters.forEach((resetStore) => resetStore());
  render(<App dependencies={dependencies} />);
  await flushUpdates();
}

/** Terminates the running app and launches it again. */
export async function restartApp(dependencies: AppDependencies): Promise<void> {
  screen.unmount();
  await renderApp(dependencies);
}
