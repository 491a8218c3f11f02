import type { FileTransfer } from '../../platform/fileTransfer';
import { yieldToEventLoop } from './runBatchedTask';

/**
 * Replaces the previous export with a file of `chunks`, and returns its URI. The file must outlive
 * the share sheet, because an Android app can read it after the sheet has closed.
 */
export async function writeExportFile(
  fileTransfer: Omit<FileTransfer, 'pickFile'>,
  fileName: string,
  chunks: Iterable<string>,
): Promise<string> {
  fileTransfer.deleteTemporaryFiles();
  const file = fileTransfer.createTemporaryFile(fileName);
  try {
    for (const chunk of chunks) {
      file.appendText(chunk);
      await yieldToEventLoop();
    }
  } catch (error) {
    fileTransfer.deleteTemporaryFiles();
    throw error;
  }
  return file.getUri();
}
