import { createReadStream, readFileSync } from 'node:fs';
import { ReadableStream } from 'node:stream/web';

import type { Range } from 'range-parser';

export const MAX_CACHED_FILE_BYTE_COUNT = 2 * 1024 * 1024;

interface FileVersion {
  size: number;
  etag: string;
}

/** Has no eviction: the audio route serves one file per episode and language. */
const cachedFilesByPath = new Map<string, { etag: string; bytes: Buffer<ArrayBuffer> }>();

function readCachedFile(filePath: string, etag: string): Buffer<ArrayBuffer> {
  let cachedFile = cachedFilesByPath.get(filePath);
  if (cachedFile?.etag !== etag) {
    cachedFile = { etag, bytes: readFileSync(filePath) };
    cachedFilesByPath.set(filePath, cachedFile);
  }
  return cachedFile.bytes;
}

/** Opens the file on the first read, so a body that is discarded, as for HEAD, leaks nothing. */
async function* readChunks(filePath: string, range?: Range): AsyncGenerator<Buffer> {
  yield* createReadStream(filePath, range);
}

/** The responses for a small file share one buffer. A large file is streamed from the disk. */
export function createFileBody(
  filePath: string,
  { size, etag }: FileVersion,
  range?: Range,
): Buffer<ArrayBuffer> | globalThis.ReadableStream {
  if (size > MAX_CACHED_FILE_BYTE_COUNT) {
    return ReadableStream.from(readChunks(filePath, range)) as globalThis.ReadableStream;
  }
  const bytes = readCachedFile(filePath, etag);
  return range ? bytes.subarray(range.start, range.end + 1) : bytes;
}
