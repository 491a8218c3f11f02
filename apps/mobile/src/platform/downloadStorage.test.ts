import noop from 'lodash/noop';

import {
  File,
  fileSizesByUri,
  moveDocumentsDirectory,
  resetFileSystem,
} from '../../test/mocks/expoFileSystem';
import {
  createExpoDownloadStorage,
  type DownloadedFile,
  type DownloadRequest,
} from './downloadStorage';

jest.mock('expo-file-system', () => jest.requireActual<object>('../../test/mocks/expoFileSystem'));

const FILE_NAME = 'episode-01.en.m4a';
const TOTAL_BYTES = 1000;

const storage = createExpoDownloadStorage();

/** Writes `bytesWritten` to the destination before settling, as Android does. */
function mockNativeDownload(bytesWritten: number, outcome: 'resolved' | 'pending' | Error): void {
  File.downloadFileAsync.mockImplementation((_url, destination, { onProgress }) => {
    fileSizesByUri.set(destination.uri, bytesWritten);
    onProgress?.({ bytesWritten, totalBytes: TOTAL_BYTES });
    if (outcome === 'resolved') {
      onProgress?.({ bytesWritten, totalBytes: bytesWritten });
      return Promise.resolve(destination);
    }
    return outcome === 'pending' ? new Promise(noop) : Promise.reject(outcome);
  });
}

function startDownload(overrides: Partial<DownloadRequest> = {}): Promise<DownloadedFile> {
  return storage.downloadFile({
    url: 'unconfigured://api/audio',
    fileName: FILE_NAME,
    signal: new AbortController().signal,
    onProgress: noop,
    ...overrides,
  });
}

describe('createExpoDownloadStorage', () => {
  beforeEach(() => {
    resetFileSystem();
    mockNativeDownload(TOTAL_BYTES, 'resolved');
  });

  it('lists no files before the directory exists', () => {
    expect(storage.listFiles()).toEqual([]);
  });

  it('lists a complete download with its size', async () => {
    await startDownload();

    expect(storage.listFiles()).toEqual([{ fileName: FILE_NAME, sizeBytes: TOTAL_BYTES }]);
  });

  it('reports progress', () => {
    mockNativeDownload(400, 'pending');
    const onProgress = jest.fn();

    void startDownload({ onProgress });

    expect(onProgress).toHaveBeenCalledWith({ bytesWritten: 400, totalBytes: TOTAL_BYTES });
  });

  it('does not expose a download in progress', () => {
    mockNativeDownload(400, 'pending');

    void startDownload();

    expect(storage.listFiles()).toEqual([]);
    expect(storage.findFileUri(FILE_NAME)).toBeNull();
  });

  it.each(['unexpected end of stream', 'ENOSPC (No space left on device)'])(
    'leaves no file after "%s" at 40 percent',
    async (message) => {
      mockNativeDownload(400, new Error(message));

      await expect(startDownload()).rejects.toThrow(message);

      expect(fileSizesByUri.size).toBe(0);
    },
  );

  it('leaves no file when a truncated response resolves', async () => {
    mockNativeDownload(400, 'resolved');

    await expect(startDownload()).rejects.toThrow('has 400 bytes, expected 1000');

    expect(fileSizesByUri.size).toBe(0);
  });

  it('leaves no file when a cancelled task never settles', async () => {
    mockNativeDownload(400, 'pending');
    const abortController = new AbortController();
    const download = startDownload({ signal: abortController.signal });

    abortController.abort();

    await expect(download).rejects.toThrow('aborted');
    expect(fileSizesByUri.size).toBe(0);
  });

  it('deletes partial files and keeps complete ones', async () => {
    await startDownload();
    mockNativeDownload(400, 'pending');
    void startDownload({ fileName: 'episode-02.en.m4a' });

    storage.deletePartialFiles();

    expect([...fileSizesByUri.keys()]).toEqual([storage.findFileUri(FILE_NAME)]);
  });

  it('finds a download after the documents path changes', async () => {
    await startDownload();

    moveDocumentsDirectory('file:///updated/Documents');

    expect(storage.findFileUri(FILE_NAME)).toBe(`file:///updated/Documents/episodes/${FILE_NAME}`);
  });

  it('deletes a download', async () => {
    await startDownload();

    storage.deleteFile(FILE_NAME);

    expect(fileSizesByUri.size).toBe(0);
  });
});
