import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { type Episode, episodeSchema } from '../../src/schemas';
import type { EpisodeKey } from './renderOptions';

const DATA_DIRECTORY = fileURLToPath(new URL('../../data', import.meta.url));
const AUDIO_DIRECTORY = fileURLToPath(new URL('../../../../apps/api/audio', import.meta.url));

function resolveEpisodePath({ language, episodeNumber }: EpisodeKey): string {
  const fileName = `${String(episodeNumber).padStart(2, '0')}.json`;
  return path.join(DATA_DIRECTORY, language, 'episodes', fileName);
}

export function resolveAudioPath({ language, episodeNumber }: EpisodeKey): string {
  return path.join(AUDIO_DIRECTORY, language, `${episodeNumber}.m4a`);
}

export async function readEpisode(key: EpisodeKey): Promise<Episode> {
  const json = await readFile(resolveEpisodePath(key), 'utf8');
  return episodeSchema.parse(JSON.parse(json));
}

/** Replaces the value in the JSON text, because JSON.stringify would undo Prettier's formatting. */
export async function writeEpisodeDuration(key: EpisodeKey, durationSec: number): Promise<void> {
  const episodePath = resolveEpisodePath(key);
  const json = await readFile(episodePath, 'utf8');
  const durationPattern = /"durationSec":\s*\d+/;
  if (!durationPattern.test(json)) {
    throw new Error(`${episodePath} has no numeric durationSec field`);
  }
  await writeFile(episodePath, json.replace(durationPattern, `"durationSec": ${durationSec}`));
}
