import type { SystemSettings } from '../../src/platform/systemSettings';

function showSettingsAlert(): void {
  window.alert('On a phone, this opens the system settings.');
}

export function createPreviewSystemSettings(): SystemSettings {
  return {
    hasExactAlarmSettings: false,
    openAppSettings: showSettingsAlert,
    openExactAlarmSettings: showSettingsAlert,
  };
}
