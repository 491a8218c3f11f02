import { Directory, File, Paths } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId';

const DIRECTORY_NAME = 'episodes';
const PARTIAL_EXTENSION = '.part';

export interface DownloadedFile {
  fileName: string;
  sizeBytes: number;
}

export interface DownloadProgress {
  bytesWritten: number;
  /** Not positive while the size is unknown. */
  totalBytes: number;
}

export interface DownloadRequest {
  url: string;
  fileName: string;
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

export interface DownloadStorage {
  /** Lists complete downloads only. */
  listFiles: () => DownloadedFile[];
  /** Returns null if the file is absent. Do not store the URI: it changes across iOS app updates. */
  findFileUri: (fileName: string) => string | null;
  /** Rejects, and leaves no file, if the download fails or `signal` aborts. */
  downloadFile: (request: DownloadRequest) => Promise<DownloadedFile>;
  deleteFile: (fileName: string) => void;
  /** Deletes what a terminated process left of its downloads. */
  deletePartialFiles: () => void;
}

function getDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

function listDirectoryFiles(): File[] {
  const directory = getDirectory();
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

function isPartialFile(file: File): boolean {
  return file.name.endsWith(PARTIAL_EXTENSION);
}

function deleteFile(fileName: string): void {
  const file = new File(getDirectory(), fileName);
  if (file.exists) {
    file.delete();
  }
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The download signal was aborted')));
  });
}

async function downloadFile(request: DownloadRequest): Promise<DownloadedFile> {
  const { url, fileName, signal, onProgress } = request;
  const directory = getDirectory();
  directory.create({ idempotent: true });
  // The name is unique, because a cancelled task can still be writing when its retry starts.
  const partialName = `${uniqueId(fileName)}${PARTIAL_EXTENSION}`;
  const partialFile = new File(directory, partialName);
  let expectedBytes = 0;

  function handleProgress(progress: DownloadProgress): void {
    // The library's last event reports the size on disk as `totalBytes`, even for a truncated file.
    expectedBytes = Math.max(expectedBytes, progress.totalBytes);
    onProgress(progress);
  }

  try {
    // On Android a cancelled task may never settle.
    await Promise.race([
      File.downloadFileAsync(url, partialFile, { signal, onProgress: handleProgress }),
      rejectOnAbort(signal),
    ]);
    const sizeBytes = partialFile.size;
    if (sizeBytes === 0 || sizeBytes < expectedBytes) {
      throw new Error(`${fileName} has ${sizeBytes} bytes, expected ${expectedBytes}`);
    }
    partialFile.rename(fileName);
    return { fileName, sizeBytes };
  } finally {
    deleteFile(partialName);
  }
}

export function createExpoDownloadStorage(): DownloadStorage {
  return {
    listFiles: () =>
      listDirectoryFiles()
        .filter((file) => !isPartialFile(file))
        .map((file) => ({ fileName: file.name, sizeBytes: file.size })),
    findFileUri: (fileName) => {
      const file = new File(getDirectory(), fileName);
      return file.exists ? file.uri : null;
    },
    downloadFile,
    deleteFile,
    deletePartialFiles: () =>
      listDirectoryFiles()
        .filter(isPartialFile)
        .forEach((file) => file.delete()),
  };
}
