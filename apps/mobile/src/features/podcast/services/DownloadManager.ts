import { createStore } from 'zustand';

import { logWarning } from '../../../logger';
import type { DownloadProgress, DownloadStorage } from '../../../platform/downloadStorage';
import type { EpisodeTrack } from './episodeTrack';

export type DownloadState =
  | ({ status: 'downloading' } & DownloadProgress)
  | { status: 'complete'; sizeBytes: number }
  | { status: 'failed' };

export type DownloadsByFileName = Partial<Record<string, DownloadState>>;

/** Tracks downloads. The files on disk are the only persistent state. */
export class DownloadManager {
  readonly stateStore = createStore<DownloadsByFileName>(() => ({}));
  private readonly abortControllers = new Map<string, AbortController>();

  constructor(private readonly storage: DownloadStorage) {}

  loadDownloads(): void {
    try {
      for (const { fileName, sizeBytes } of this.storage.listFiles()) {
        this.setDownloadState(fileName, { status: 'complete', sizeBytes });
      }
      this.storage.deletePartialFiles();
    } catch (error) {
      logWarning('Reading the downloads directory failed', error);
    }
  }

  async downloadTrack({ fileName, streamUrl }: EpisodeTrack): Promise<void> {
    if (this.stateStore.getState()[fileName]?.status === 'downloading') {
      return;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    this.abortControllers.set(fileName, abortController);
    const reportState = (state: DownloadState): void => {
      if (!signal.aborted) {
        this.setDownloadState(fileName, state);
      }
    };

    reportState({ status: 'downloading', bytesWritten: 0, totalBytes: 0 });
    try {
      const { sizeBytes } = await this.storage.downloadFile({
        url: streamUrl,
        fileName,
        signal,
        onProgress: (progress) => reportState({ status: 'downloading', ...progress }),
      });
      reportState({ status: 'complete', sizeBytes });
    } catch (error) {
      if (!signal.aborted) {
        logWarning(`Downloading ${fileName} failed`, error);
        this.setDownloadState(fileName, { status: 'failed' });
      }
    }
  }

  /** Cancels the download if it is in progress, and deletes its file. */
  removeDownload(fileName: string): void {
    this.abortControllers.get(fileName)?.abort();
    this.storage.deleteFile(fileName);
    this.setDownloadState(fileName, undefined);
  }

  removeAllDownloads(): void {
    Object.keys(this.stateStore.getState()).forEach((fileName) => this.removeDownload(fileName));
  }

  private setDownloadState(fileName: string, state: DownloadState | undefined): void {
    this.stateStore.setState({ [fileName]: state });
  }
}
