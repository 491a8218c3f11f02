import { getDocumentAsync } from 'expo-document-picker';

import type { FileTransfer, PickedFile, TemporaryFile } from '../../src/platform/fileTransfer';

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset?.file) {
    return null;
  }
  const { file, uri } = asset;
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteCopy: () => URL.revokeObjectURL(uri),
  };
}

/** Keeps each temporary file in memory, behind an object URL. */
export function createPreviewFileTransfer(): FileTransfer {
  const objectUrls: string[] = [];

  function createTemporaryFile(fileName: string): TemporaryFile {
    const chunks: string[] = [];
    // The browser derives the extension of a download from this type.
    const type = fileName.endsWith('.json') ? 'application/json' : 'text/plain';
    return {
      appendText: (text) => chunks.push(text),
      getUri: () => {
        const objectUrl = URL.createObjectURL(new Blob(chunks, { type }));
        objectUrls.push(objectUrl);
        return objectUrl;
      },
    };
  }

  function deleteTemporaryFiles(): void {
    objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
  }

  return { pickFile, createTemporaryFile, deleteTemporaryFiles };
}
