import { randomUUID } from 'node:crypto';

import type { Language } from '@portico/core';

import type { DevStorage } from '../dev/devStorage';
import { FakeBilling } from '../dev/FakeBilling';
import { FakePushGateway } from '../dev/FakePushGateway';
import { InMemoryNotificationScheduler } from '../dev/preview/InMemoryNotificationScheduler';
import { setDeviceValue } from '../src/db/deviceValueRepository';
import type { LocalStore } from '../src/db/LocalStore';
import { IS_ONBOARDED } from '../src/db/settingsRepository';
import type { AppDependencies } from '../src/platform/dependencies';
import { createTestStore } from './database';
import { FakeAudioPlayer } from './fakes/FakeAudioPlayer';
import { FakeDeviceSecurity } from './fakes/FakeDeviceSecurity';
import { FakeDownloadStorage } from './fakes/FakeDownloadStorage';
import { FakeFileTransfer } from './fakes/FakeFileTransfer';
import { FakeNetwork } from './fakes/FakeNetwork';
import { FakeSharing } from './fakes/FakeSharing';
import { FakeTimePicker } from './fakes/FakeTimePicker';
import { FakeTokenStorage } from './fakes/FakeTokenStorage';

/** The dependencies of one simulated phone. Its state outlives an app restart. */
export interface TestDevice extends AppDependencies {
  /** For arranging data before a launch and for assertions. The running app does not observe its writes. */
  store: LocalStore;
  audioPlayer: FakeAudioPlayer;
  billing: FakeBilling;
  deviceSecurity: FakeDeviceSecurity;
  downloadStorage: FakeDownloadStorage;
  fileTransfer: FakeFileTransfer;
  network: FakeNetwork;
  notificationScheduler: InMemoryNotificationScheduler;
  sharing: FakeSharing;
  tokenStorage: FakeTokenStorage;
}

interface TestDeviceOptions {
  language?: Language;
  isOnboarded?: boolean;
  apiBaseUrl?: string;
}

function createMemoryStorage(): DevStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
  };
}

/** A test that makes requests passes the `apiBaseUrl` of a server that it started. */
export function createTestDevice({
  language = 'en',
  isOnboarded = true,
  apiBaseUrl = 'unconfigured://api',
}: TestDeviceOptions = {}): TestDevice {
  const store = createTestStore();
  setDeviceValue(store, IS_ONBOARDED, isOnboarded);
  return {
    store,
    apiBaseUrl,
    openDatabase: () => store.database,
    createId: randomUUID,
    audioPlayer: new FakeAudioPlayer(),
    billing: new FakeBilling(createMemoryStorage()),
    deviceLocale: { language, uses24HourClock: true, firstWeekday: 1 },
    deviceSecurity: new FakeDeviceSecurity(),
    downloadStorage: new FakeDownloadStorage(),
    fileTransfer: new FakeFileTransfer(),
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    network: new FakeNetwork(),
    notificationScheduler: new InMemoryNotificationScheduler('granted'),
    pushGateway: new FakePushGateway(),
    sharing: new FakeSharing(),
    systemSettings: {
      hasExactAlarmSettings: false,
      openAppSettings: jest.fn(),
      openExactAlarmSettings: jest.fn(),
    },
    TimePicker: FakeTimePicker,
    tokenStorage: new FakeTokenStorage(),
  };
}
