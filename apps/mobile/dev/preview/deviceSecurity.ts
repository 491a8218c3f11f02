import type { DeviceSecurity } from '../../src/platform/deviceSecurity';

export function createPreviewDeviceSecurity(): DeviceSecurity {
  return {
    authenticateUser: (promptMessage) =>
      Promise.resolve(window.confirm(promptMessage) ? 'succeeded' : 'failed'),
    setSwitcherProtection: () => Promise.resolve(),
  };
}
