import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '../../src/platform/sharing';

/** The browser appends the extension of the content type. */
function downloadFile(href: string): Promise<void> {
  Object.assign(document.createElement('a'), { href, download: 'portico' }).click();
  return Promise.resolve();
}

/** Shares by downloading. */
export function createPreviewSharing(): Sharing {
  return {
    shareText: (message) =>
      downloadFile(`data:text/plain;charset=utf-8,${encodeURIComponent(message)}`),
    shareFile: ({ uri }) => downloadFile(uri),
    shareViewImage: async (viewRef) =>
      downloadFile(await captureRef(viewRef, { format: 'png', result: 'data-uri' })),
  };
}
