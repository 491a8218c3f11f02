import { readEpisode, resolveAudioPath, writeEpisodeDuration } from './audio/episodeFiles';
import { measureDurationSec, measureLoudness } from './audio/ffmpeg';
import { renderNarration } from './audio/renderNarration';
import { type EpisodeKey, parseRenderOptions } from './audio/renderOptions';
import { buildSpeechParagraphs } from './audio/speechText';

async function renderEpisode(key: EpisodeKey): Promise<void> {
  const episode = await readEpisode(key);
  const paragraphs = buildSpeechParagraphs(episode, key.language);
  await renderNarration(paragraphs, key.language, resolveAudioPath(key));
}

async function measureEpisode(key: EpisodeKey): Promise<void> {
  const audioPath = resolveAudioPath(key);
  const durationSec = await measureDurationSec(audioPath);
  await writeEpisodeDuration(key, durationSec);

  const { integratedLufs, truePeakDb } = await measureLoudness(audioPath);
  const label = `${key.language}/${key.episodeNumber}`;
  console.log(`${label}: ${durationSec} s, ${integratedLufs} LUFS, true peak ${truePeakDb} dBTP`);
  if (truePeakDb >= 0) {
    console.error(`${label} clips: truePeakDb ${truePeakDb} must be below 0`);
    process.exitCode = 1;
  }
}

async function main(): Promise<void> {
  const { episodeKeys, measureOnly } = parseRenderOptions(process.argv.slice(2));
  for (const key of episodeKeys) {
    if (!measureOnly) {
      await renderEpisode(key);
    }
    await measureEpisode(key);
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
