import type { FileTransfer, PickedFile, TemporaryFile } from '../../src/platform/fileTransfer';

export class FakeFileTransfer implements FileTransfer {
  /** The temporary files on the device. */
  readonly textsByUri = new Map<string, string>();
  isDiskFull = false;
  private selectedFile: PickedFile | null = null;

  /** Sets the file that the picker returns. Without one, the picker is cancelled. */
  selectFile(bytes: Uint8Array, overrides: Partial<PickedFile> = {}): PickedFile {
    this.selectedFile = {
      name: 'Export.zip',
      byteCount: bytes.length,
      readBytes: jest.fn(() => Promise.resolve(bytes)),
      deleteCopy: jest.fn(),
      ...overrides,
    };
    return this.selectedFile;
  }

  pickFile(): Promise<PickedFile | null> {
    return Promise.resolve(this.selectedFile);
  }

  createTemporaryFile(fileName: string): TemporaryFile {
    const uri = `file:///cache/exports/${fileName}`;
    this.textsByUri.set(uri, '');
    return {
      appendText: (text) => {
        if (this.isDiskFull) {
          throw new Error('No space left on device');
        }
        this.textsByUri.set(uri, `${this.textsByUri.get(uri)}${text}`);
      },
      getUri: () => uri,
    };
  }

  deleteTemporaryFiles(): void {
    this.textsByUri.clear();
  }
}
