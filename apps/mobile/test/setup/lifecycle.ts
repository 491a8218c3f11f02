import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { installAppStateMock } from '../appState';
import { TEST_NOW } from '../clock';

declare global {
  /** Sets the IANA time zone that `Date` uses until the next test. */
  function setTimeZone(timeZone: string): void;
}

configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(() => {
  setTimeZone('UTC');
  jest.useFakeTimers({ now: TEST_NOW });
  installAppStateMock();
});
