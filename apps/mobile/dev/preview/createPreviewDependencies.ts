import { randomUUID } from 'expo-crypto';
import noop from 'lodash/noop';

import type { AppDependencies } from '../../src/platform/dependencies';
import { createPreviewAudioPlayer } from './audioPlayer';
import { openPreviewDatabase } from './database';
import { readPreviewLocale } from './deviceLocale';
import { createPreviewDeviceSecurity } from './deviceSecurity';
import { createPreviewDownloadStorage } from './downloadStorage';
import { createPreviewFileTransfer } from './fileTransfer';
import { InMemoryNotificationScheduler } from './InMemoryNotificationScheduler';
import { installPreviewStyles } from './installPreviewStyles';
import { createPreviewNetwork } from './network';
import { PreviewTimePicker } from './PreviewTimePicker';
import { createPreviewSharing } from './sharing';
import { createPreviewSystemSettings } from './systemSettings';
import { createPreviewTokenStorage } from './tokenStorage';

/** Builds browser stand-ins for the native capabilities. */
export async function createPreviewDependencies(
  apiBaseUrl: string,
): Promise<Omit<AppDependencies, 'billing' | 'pushGateway'>> {
  installPreviewStyles();
  const database = await openPreviewDatabase();
  return {
    apiBaseUrl,
    openDatabase: () => database,
    createId: randomUUID,
    audioPlayer: createPreviewAudioPlayer(),
    deviceLocale: readPreviewLocale(),
    deviceSecurity: createPreviewDeviceSecurity(),
    downloadStorage: await createPreviewDownloadStorage(),
    fileTransfer: createPreviewFileTransfer(),
    haptics: { playSuccess: noop, playSelection: noop },
    network: createPreviewNetwork(),
    notificationScheduler: new InMemoryNotificationScheduler('requestable'),
    sharing: createPreviewSharing(),
    systemSettings: createPreviewSystemSettings(),
    TimePicker: PreviewTimePicker,
    tokenStorage: createPreviewTokenStorage(),
  };
}
