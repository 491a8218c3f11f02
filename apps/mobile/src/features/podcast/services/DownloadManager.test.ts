import { buildEpisodeTrack } from '../../../../test/builders/episode';
import { FakeDownloadStorage } from '../../../../test/fakes/FakeDownloadStorage';
import { DownloadManager } from './DownloadManager';

const track = buildEpisodeTrack();

describe('DownloadManager', () => {
  let storage: FakeDownloadStorage;
  let manager: DownloadManager;

  beforeEach(() => {
    storage = new FakeDownloadStorage();
    manager = new DownloadManager(storage);
  });

  it('starts one download for two requests', () => {
    const downloadSpy = jest.spyOn(storage, 'downloadFile');

    void manager.downloadTrack(track);
    void manager.downloadTrack(track);

    expect(downloadSpy).toHaveBeenCalledTimes(1);
  });

  it('ignores progress from a cancelled download', () => {
    void manager.downloadTrack(track);
    const cancelledDownload = storage.pendingDownload;
    manager.removeDownload(track.fileName);

    cancelledDownload?.reportProgress(0.5);

    expect(manager.stateStore.getState()[track.fileName]).toBeUndefined();
  });

  it('removes complete downloads and those in progress', async () => {
    storage.addFile('episode-02.es.m4a');
    manager.loadDownloads();
    const download = manager.downloadTrack(track);

    manager.removeAllDownloads();
    await download;

    expect(storage.listFiles()).toEqual([]);
  });
});
