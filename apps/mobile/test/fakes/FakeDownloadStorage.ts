import type {
  DownloadedFile,
  DownloadRequest,
  DownloadStorage,
} from '../../src/platform/downloadStorage';

const FILE_SIZE_BYTES = 1_500_000;

interface PendingDownload {
  url: string;
  reportProgress: (fraction: number) => void;
  completeDownload: () => void;
  failDownload: (error: Error) => void;
}

export class FakeDownloadStorage implements DownloadStorage {
  directoryUri = 'file:///documents';
  /** The latest download. It stays in progress until the test settles it. */
  pendingDownload: PendingDownload | null = null;
  readonly deletePartialFiles = jest.fn<void, []>();
  private readonly filesByName = new Map<string, DownloadedFile>();

  addFile(fileName: string): DownloadedFile {
    const file = { fileName, sizeBytes: FILE_SIZE_BYTES };
    this.filesByName.set(fileName, file);
    return file;
  }

  listFiles(): DownloadedFile[] {
    return [...this.filesByName.values()];
  }

  findFileUri(fileName: string): string | null {
    return this.filesByName.has(fileName) ? `${this.directoryUri}/${fileName}` : null;
  }

  downloadFile({ url, fileName, signal, onProgress }: DownloadRequest): Promise<DownloadedFile> {
    return new Promise<DownloadedFile>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('The download signal was aborted')));
      this.pendingDownload = {
        url,
        reportProgress: (fraction) =>
          onProgress({ bytesWritten: FILE_SIZE_BYTES * fraction, totalBytes: FILE_SIZE_BYTES }),
        completeDownload: () => resolve(this.addFile(fileName)),
        failDownload: reject,
      };
    }).finally(() => {
      this.pendingDownload = null;
    });
  }

  deleteFile(fileName: string): void {
    this.filesByName.delete(fileName);
  }
}
