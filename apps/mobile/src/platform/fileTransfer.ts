import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'exports';
/** iOS returns a copy in the app's tmp/<bundle id>-Inbox. Android returns the user's own document. */
const PICKER_COPY_URI_PATTERN = /^file:.*\/tmp\/[^/]+-Inbox\//;

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the copy that the picker made, if it made one. */
  deleteCopy: () => void;
}

export interface TemporaryFile {
  appendText: (text: string) => void;
  getUri: () => string;
}

export interface FileTransfer {
  /** Opens the system's document picker. Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  createTemporaryFile: (fileName: string) => TemporaryFile;
  deleteTemporaryFiles: () => void;
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
}

async function pickFile(): Promise<PickedFile | null> {
  // A cache copy would duplicate a photo archive of any size before that size can be checked.
  // There is no type filter, because providers report .json and .zip under several MIME types.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const file = new File(asset.uri);
  return {
    name: asset.name,
    byteCount: asset.size ?? file.size,
    readBytes: () => file.bytes(),
    deleteCopy: () => {
      if (PICKER_COPY_URI_PATTERN.test(asset.uri) && file.exists) {
        file.delete();
      }
    },
  };
}

// On a full iOS disk, File.write with `append` raises an uncaught exception. A handle throws.
function appendText(file: File, text: string): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

function createTemporaryFile(fileName: string): TemporaryFile {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  return { appendText: (text) => appendText(file, text), getUri: () => file.uri };
}

function deleteTemporaryFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

export function createExpoFileTransfer(): FileTransfer {
  return { pickFile, createTemporaryFile, deleteTemporaryFiles };
}
