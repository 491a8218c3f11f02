import { createReadStream, statSync } from 'node:fs';
import { ReadableStream } from 'node:stream/web';

import type { Context } from 'hono';
import parseRange, { type Range } from 'range-parser';

import { ApiError } from './apiError';

const CACHE_CONTROL = 'public, max-age=86400';
// The error results of range-parser.
const UNSATISFIABLE_RANGE = -1;
const MALFORMED_RANGE = -2;

interface FileMetadata {
  size: number;
  etag: string;
  lastModified: string;
}

function readFileMetadata(filePath: string): FileMetadata {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats) {
    throw new ApiError('not_found', 'The file does not exist');
  }
  const { size, mtime } = stats;
  return { size, etag: `"${size}-${mtime.getTime()}"`, lastModified: mtime.toUTCString() };
}

function isClientCacheFresh(
  { req: request }: Context,
  { etag, lastModified }: FileMetadata,
): boolean {
  const cachedEtags = request.header('If-None-Match');
  return cachedEtags
    ? cachedEtags.includes(etag)
    : request.header('If-Modified-Since') === lastModified;
}

/** Returns undefined for the whole file, as RFC 9110 allows for malformed or multiple ranges. */
function selectRange({ req: request }: Context, file: FileMetadata): Range | undefined {
  const rangeHeader = request.header('Range');
  const validator = request.header('If-Range') ?? file.etag;
  if (!rangeHeader?.startsWith('bytes=') || ![file.etag, file.lastModified].includes(validator)) {
    return undefined;
  }
  // range-parser rejects a suffix that is longer than the file, which RFC 9110 defines as valid.
  if (Number(/^bytes=-(\d+)$/.exec(rangeHeader)?.[1]) > file.size) {
    return { start: 0, end: file.size - 1 };
  }
  const ranges = parseRange(file.size, rangeHeader, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    throw new ApiError(
      'range_not_satisfiable',
      `Range is outside the ${file.size} bytes of the file`,
      {
        'Content-Range': `bytes */${file.size}`,
      },
    );
  }
  return ranges === MALFORMED_RANGE || ranges.length > 1 ? undefined : ranges[0];
}

/** Opens the file on the first read, so a body that is discarded, as for HEAD, leaks nothing. */
async function* readChunks(filePath: string, range?: Range): AsyncGenerator<Buffer> {
  yield* createReadStream(filePath, range);
}

/** Streams a public file, with support for `Range` and conditional requests. */
export function sendFile(context: Context, filePath: string, contentType: string): Response {
  const file = readFileMetadata(filePath);
  const cacheHeaders = {
    'Cache-Control': CACHE_CONTROL,
    ETag: file.etag,
    'Last-Modified': file.lastModified,
  };
  if (isClientCacheFresh(context, file)) {
    return context.body(null, 304, cacheHeaders);
  }

  const range = selectRange(context, file);
  const headers = {
    ...cacheHeaders,
    'Accept-Ranges': 'bytes',
    'Content-Type': contentType,
    'Content-Length': String(range ? range.end - range.start + 1 : file.size),
    ...(range && { 'Content-Range': `bytes ${range.start}-${range.end}/${file.size}` }),
  };
  const body = ReadableStream.from(readChunks(filePath, range));
  return context.body(body as globalThis.ReadableStream, range ? 206 : 200, headers);
}
