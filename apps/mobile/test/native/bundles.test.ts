import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { RELEASE_API_URL, runExpo } from './runExpo';

type PlatformName = 'ios' | 'android';

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const MAX_BUNDLE_BYTES = 10_000_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'portico-export-'));

beforeAll(() => runExpo(['export', '--source-maps', '--output-dir', outputDirectory]));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function getBundlePath(platform: PlatformName): string {
  const metadata = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  ) as { fileMetadata: Record<PlatformName, { bundle: string }> };
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

function listProjectSources(platform: PlatformName): string[] {
  const { sources } = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')) as {
    sources: string[];
  };
  return sources.filter((source) => !source.includes('node_modules'));
}

describe.each(['ios', 'android'] as const)('%s release bundle', (platform) => {
  it('is Hermes bytecode', () => {
    expect(readFileSync(getBundlePath(platform)).toString('hex', 0, 8)).toBe(HERMES_MAGIC_HEX);
  });

  it('is at most 10 MB', () => {
    expect(readFileSync(getBundlePath(platform)).length).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });

  it('contains no module from dev/ or test/', () => {
    const sources = listProjectSources(platform);

    expect(sources).toContainEqual(expect.stringContaining('src/App.tsx'));
    expect(sources.filter((source) => /\/(dev|test)\//.test(source))).toEqual([]);
  });

  it('contains the value of EXPO_PUBLIC_API_URL', () => {
    expect(readFileSync(getBundlePath(platform)).includes(RELEASE_API_URL)).toBe(true);
  });
});
