import { randomBytes } from 'node:crypto';
import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createTemporaryDirectory } from '../../test/createTemporaryDirectory';
import { type HttpResponse, readError } from '../../test/httpClient';
import { setUpTestServer } from '../../test/setUpTestServer';
import type { TestServer } from '../../test/startTestServer';

vi.mock('node:fs', async (importOriginal) => {
  const fs = await importOriginal<typeof import('node:fs')>();
  return { ...fs, statSync: vi.fn(fs.statSync) };
});

const AUDIO_PATH = '/episodes/episode-01/audio?language=es';
const audio = randomBytes(200_000);
let server: TestServer;
let filePath: string;

beforeEach(async () => {
  const audioDirectory = createTemporaryDirectory();
  filePath = path.join(audioDirectory, 'es/1.m4a');
  mkdirSync(path.dirname(filePath));
  writeFileSync(filePath, audio);
  server = await setUpTestServer({ AUDIO_DIRECTORY: audioDirectory });
});

function requestAudio(headers?: Record<string, string>): Promise<HttpResponse> {
  return server.sendRequest(AUDIO_PATH, { headers });
}

describe('GET /episodes/:id/audio', () => {
  it('streams the whole file without a token', async () => {
    const { status, headers, body } = await requestAudio();
    expect(status).toBe(200);
    expect(headers).toMatchObject({
      'accept-ranges': 'bytes',
      'cache-control': 'public, max-age=86400',
      'content-length': '200000',
      'content-type': 'audio/mp4',
    });
    expect(body.equals(audio)).toBe(true);
  });

  it('returns the size for HEAD', async () => {
    const { headers } = await server.sendRequest(AUDIO_PATH, { method: 'HEAD' });
    expect(headers['content-length']).toBe('200000');
  });

  it.each([
    ['bytes=0-1', 0, 1],
    ['bytes=1000-', 1000, 199_999],
    ['bytes=-500', 199_500, 199_999],
    ['bytes=-999999', 0, 199_999],
    ['bytes=199990-999999', 199_990, 199_999],
  ])('returns 206 for %s', async (range, expectedStart, expectedEnd) => {
    const { status, headers, body } = await requestAudio({ Range: range });
    expect(status).toBe(206);
    expect(headers['content-range']).toBe(`bytes ${expectedStart}-${expectedEnd}/200000`);
    expect(body.equals(audio.subarray(expectedStart, expectedEnd + 1))).toBe(true);
  });

  it('returns 416 for a range past the end', async () => {
    const response = await requestAudio({ Range: 'bytes=200000-' });
    expect(readError(response)).toEqual({ status: 416, code: 'range_not_satisfiable' });
    expect(response.headers['content-range']).toBe('bytes */200000');
  });

  it.each(['bytes=a-b', 'seconds=0-1', 'bytes=0-1,10-11'])(
    'ignores the range %s',
    async (range) => {
      expect((await requestAudio({ Range: range })).status).toBe(200);
    },
  );

  it.each([
    ['If-None-Match', 'etag'],
    ['If-Modified-Since', 'last-modified'],
  ])('returns 304 for a matching %s', async (conditionName, validatorName) => {
    const validator = String((await requestAudio()).headers[validatorName]);
    expect((await requestAudio({ [conditionName]: validator })).status).toBe(304);
  });

  it('honours If-Range only until the file is replaced', async () => {
    const headers = { Range: 'bytes=0-1', 'If-Range': String((await requestAudio()).headers.etag) };
    expect((await requestAudio(headers)).status).toBe(206);
    writeFileSync(filePath, 'studio recording');
    expect((await requestAudio(headers)).status).toBe(200);
  });

  it('returns 404 for an episode whose file is missing', async () => {
    const response = await server.sendRequest('/episodes/episode-12/audio?language=es');
    expect(readError(response)).toEqual({ status: 404, code: 'not_found' });
    expect(vi.mocked(statSync).mock.lastCall?.[0]).toMatch(/12\.m4a$/);
  });

  it.each([
    ['episode-00', 'es'],
    ['episode-13', 'es'],
    ['1', 'es'],
    ['..%2Fes%2F1', 'es'],
    ['episode-01', 'fr'],
    ['episode-01', 'en%2F..%2Fes'],
  ])('returns 404 for id %s and language %s without file system access', async (id, language) => {
    vi.mocked(statSync).mockClear();
    const response = await server.sendRequest(`/episodes/${id}/audio?language=${language}`);
    expect(readError(response)).toEqual({ status: 404, code: 'not_found' });
    expect(statSync).not.toHaveBeenCalled();
  });
});
