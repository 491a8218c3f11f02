import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface SharedFile {
  uri: string;
  mimeType: string;
}

/** Each method opens the system share sheet, and resolves also when the user cancels it. */
export interface Sharing {
  shareText: (message: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** The view needs `collapsable={false}` on Android. */
  shareViewImage: (viewRef: RefObject<View | null>) => Promise<void>;
}

function shareFile({ uri, mimeType }: SharedFile): Promise<void> {
  return shareAsync(uri, { mimeType });
}

export function createExpoSharing(): Sharing {
  return {
    // expo-sharing accepts only files.
    shareText: async (message) => {
      await Share.share({ message });
    },
    shareFile,
    shareViewImage: async (viewRef) =>
      shareFile({ uri: await captureRef(viewRef, { format: 'png' }), mimeType: 'image/png' }),
  };
}
