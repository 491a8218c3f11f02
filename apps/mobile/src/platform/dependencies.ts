import type { ComponentType } from 'react';

import type { Database } from '../db/database';
import type { AudioPlayer } from './audioPlayer';
import type { Billing } from './billing';
import type { DeviceLocale } from './deviceLocale';
import type { DeviceSecurity } from './deviceSecurity';
import type { DownloadStorage } from './downloadStorage';
import type { FileTransfer } from './fileTransfer';
import type { Haptics } from './haptics';
import type { TimePickerProps } from './NativeTimePicker';
import type { Network } from './network';
import type { NotificationScheduler } from './notificationScheduler';
import type { PushGateway } from './pushGateway';
import type { Sharing } from './sharing';
import type { SystemSettings } from './systemSettings';
import type { TokenStorage } from './tokenStorage';

/** Everything that the app takes from its environment. Each entry point builds one. */
export interface AppDependencies {
  /** Has no trailing slash. */
  apiBaseUrl: string;
  openDatabase: () => Database;
  /** Returns a random UUID. */
  createId: () => string;
  audioPlayer: AudioPlayer;
  billing: Billing;
  deviceLocale: DeviceLocale;
  deviceSecurity: DeviceSecurity;
  downloadStorage: DownloadStorage;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  network: Network;
  notificationScheduler: NotificationScheduler;
  pushGateway: PushGateway;
  sharing: Sharing;
  systemSettings: SystemSettings;
  TimePicker: ComponentType<TimePickerProps>;
  tokenStorage: TokenStorage;
}
