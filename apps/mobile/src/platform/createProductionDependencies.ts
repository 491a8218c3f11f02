import { randomUUID } from 'expo-crypto';

import { createExpoAudioPlayer } from './audioPlayer';
import { UnavailableBilling } from './billing';
import { openExpoDatabase } from './database';
import type { AppDependencies } from './dependencies';
import { readDeviceLocale } from './deviceLocale';
import { createExpoDeviceSecurity } from './deviceSecurity';
import { createExpoDownloadStorage } from './downloadStorage';
import { createExpoFileTransfer } from './fileTransfer';
import { createExpoHaptics } from './haptics';
import { NativeTimePicker } from './NativeTimePicker';
import { createNetInfoNetwork } from './network';
import { createExpoNotificationScheduler } from './notificationScheduler';
import { createExpoPushGateway } from './pushGateway';
import { createExpoSharing } from './sharing';
import { createExpoSystemSettings } from './systemSettings';
import { createExpoTokenStorage } from './tokenStorage';

export function createProductionDependencies(apiBaseUrl: string): AppDependencies {
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/$/, ''),
    openDatabase: openExpoDatabase,
    createId: randomUUID,
    audioPlayer: createExpoAudioPlayer(),
    billing: new UnavailableBilling(),
    deviceLocale: readDeviceLocale(),
    deviceSecurity: createExpoDeviceSecurity(),
    downloadStorage: createExpoDownloadStorage(),
    fileTransfer: createExpoFileTransfer(),
    haptics: createExpoHaptics(),
    network: createNetInfoNetwork(),
    notificationScheduler: createExpoNotificationScheduler(),
    pushGateway: createExpoPushGateway(),
    sharing: createExpoSharing(),
    systemSettings: createExpoSystemSettings(),
    TimePicker: NativeTimePicker,
    tokenStorage: createExpoTokenStorage(),
  };
}
