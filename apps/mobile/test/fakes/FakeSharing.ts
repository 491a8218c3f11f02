import type { SharedFile, Sharing } from '../../src/platform/sharing';

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];
  sharedImageCount = 0;

  shareText(message: string): Promise<void> {
    this.sharedTexts.push(message);
    return Promise.resolve();
  }

  shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
    return Promise.resolve();
  }

  shareViewImage(): Promise<void> {
    this.sharedImageCount += 1;
    return Promise.resolve();
  }
}
