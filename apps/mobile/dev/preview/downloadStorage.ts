import axios from 'axios';
import { createStore, del, entries, set } from 'idb-keyval';
import noop from 'lodash/noop';

import type { DownloadedFile, DownloadStorage } from '../../src/platform/downloadStorage';

/** Keeps downloads in IndexedDB, and exposes each as an object URL. */
export async function createPreviewDownloadStorage(): Promise<DownloadStorage> {
  const blobStore = createStore('portico-downloads', 'files');
  const filesByName = new Map<string, DownloadedFile & { uri: string }>();

  function registerFile(fileName: string, blob: Blob): DownloadedFile {
    const file = { fileName, sizeBytes: blob.size, uri: URL.createObjectURL(blob) };
    filesByName.set(fileName, file);
    return file;
  }

  for (const [fileName, blob] of await entries<string, Blob>(blobStore)) {
    registerFile(fileName, blob);
  }

  return {
    listFiles: () => [...filesByName.values()],
    findFileUri: (fileName) => filesByName.get(fileName)?.uri ?? null,
    downloadFile: async ({ url, fileName, signal, onProgress }) => {
      const { data: blob } = await axios.get<Blob>(url, {
        responseType: 'blob',
        signal,
        onDownloadProgress: ({ loaded, total = 0 }) =>
          onProgress({ bytesWritten: loaded, totalBytes: total }),
      });
      await set(fileName, blob, blobStore);
      return registerFile(fileName, blob);
    },
    deleteFile: (fileName) => {
      filesByName.delete(fileName);
      void del(fileName, blobStore);
    },
    deletePartialFiles: noop,
  };
}
