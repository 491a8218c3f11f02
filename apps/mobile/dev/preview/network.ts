import type { Network } from '../../src/platform/network';

export function createPreviewNetwork(): Network {
  return {
    subscribeToOnlineState: (listener) => {
      const controller = new AbortController();
      window.addEventListener('online', () => listener(true), { signal: controller.signal });
      window.addEventListener('offline', () => listener(false), { signal: controller.signal });
      listener(navigator.onLine);
      return () => controller.abort();
    },
  };
}
