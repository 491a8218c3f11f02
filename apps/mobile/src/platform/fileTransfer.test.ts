import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';

import { createExpoFileTransfer } from './fileTransfer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  FileMode: { Append: 'wa' },
  Paths: { cache: 'file:///cache' },
}));

const IOS_COPY_URI = 'file:///private/var/mobile/Application/1A/tmp/app.portico-Inbox/Export.zip';
const ANDROID_DOCUMENT_URI = 'content://com.android.providers.downloads.documents/document/12';

const fileTransfer = createExpoFileTransfer();
const handle = { writeBytes: jest.fn<void, [Uint8Array]>(), close: jest.fn() };
const file = {
  exists: true,
  size: 70,
  bytes: jest.fn(),
  create: jest.fn(),
  delete: jest.fn(),
  open: jest.fn(() => handle),
};
const directory = { exists: true, delete: jest.fn() };

function mockSelection(uri: string, size?: number): void {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, size, name: 'Export.zip', lastModified: 0 }],
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  directory.exists = true;
  jest.mocked(File).mockReturnValue(file as unknown as File);
  jest.mocked(Directory).mockReturnValue(directory as unknown as Directory);
});

describe('pickFile', () => {
  it('returns null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileTransfer.pickFile()).toBeNull();
  });

  it('returns the size without copying or reading the file', async () => {
    mockSelection(ANDROID_DOCUMENT_URI, 5e9);

    expect(await fileTransfer.pickFile()).toMatchObject({ name: 'Export.zip', byteCount: 5e9 });
    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
    expect(file.bytes).not.toHaveBeenCalled();
  });

  it('takes the size from the file system when the provider reports none', async () => {
    mockSelection(ANDROID_DOCUMENT_URI);

    expect(await fileTransfer.pickFile()).toMatchObject({ byteCount: file.size });
  });

  it('deletes the copy that iOS makes', async () => {
    mockSelection(IOS_COPY_URI);

    (await fileTransfer.pickFile())?.deleteCopy();

    expect(file.delete).toHaveBeenCalled();
  });

  it.each([ANDROID_DOCUMENT_URI, 'file:///private/var/mobile/CloudDocs/Export.zip'])(
    'does not delete the original at %s',
    async (uri) => {
      mockSelection(uri);

      (await fileTransfer.pickFile())?.deleteCopy();

      expect(file.delete).not.toHaveBeenCalled();
    },
  );
});

describe('temporary files', () => {
  it('appends text as UTF-8', () => {
    fileTransfer.createTemporaryFile('journal.txt').appendText('ã');

    expect(file.open).toHaveBeenCalledWith(FileMode.Append);
    expect(handle.writeBytes.mock.calls.map(([bytes]) => [...bytes])).toEqual([[0xc3, 0xa3]]);
  });

  it('closes the handle when a write fails', () => {
    handle.writeBytes.mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });

    expect(() => fileTransfer.createTemporaryFile('journal.txt').appendText('a')).toThrow(
      'No space',
    );
    expect(handle.close).toHaveBeenCalled();
  });

  it('deletes only the export directory', () => {
    fileTransfer.deleteTemporaryFiles();

    expect(jest.mocked(Directory).mock.calls).toEqual([['file:///cache', 'exports']]);
    expect(directory.delete).toHaveBeenCalled();
  });

  it('deletes nothing before the first export', () => {
    directory.exists = false;

    fileTransfer.deleteTemporaryFiles();

    expect(directory.delete).not.toHaveBeenCalled();
  });
});
