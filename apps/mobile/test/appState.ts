import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { flushUpdates } from './clock';

const subscriptions = new Set<{ listener: (status: AppStateStatus) => void }>();

export function installAppStateMock(): void {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    const subscription = { listener };
    if (eventName === 'change') {
      subscriptions.add(subscription);
    }
    return { remove: () => subscriptions.delete(subscription) };
  });
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  act(() => [...subscriptions].forEach(({ listener }) => listener(status)));
  await flushUpdates();
}

/** Sends the app to the background, sets the clock to `isoTime` and returns to the foreground. */
export async function resumeAppAt(isoTime: string): Promise<void> {
  await setAppState('background');
  jest.setSystemTime(new Date(isoTime));
  await setAppState('active');
}
