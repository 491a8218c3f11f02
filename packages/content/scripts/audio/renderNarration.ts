import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Language } from '@portico/core';

import { encodeParagraphs } from './ffmpeg';
import { runCommand } from './runCommand';

const FESTIVAL_VOICE_PATH = fileURLToPath(new URL('festivalVoice.scm', import.meta.url));

const ESPEAK_VOICES = { es: 'es-419', pt: 'pt-br' };
const ESPEAK_WORDS_PER_MINUTE = 160;
const ESPEAK_PITCH = 42;

async function runFestival(textPath: string, wavPath: string): Promise<void> {
  const args = ['-eval', FESTIVAL_VOICE_PATH, '-o', wavPath, textPath];
  const { stderr } = await runCommand('text2wave', args);
  // text2wave exits with status 0 after a Scheme error, such as a missing voice.
  if (stderr.includes('SIOD ERROR')) {
    throw new Error(`text2wave failed: ${stderr}`);
  }
}

async function runEspeak(textPath: string, wavPath: string, voice: string): Promise<void> {
  const args = [
    ['-v', voice],
    ['-s', String(ESPEAK_WORDS_PER_MINUTE)],
    ['-p', String(ESPEAK_PITCH)],
    ['-f', textPath],
    ['-w', wavPath],
  ];
  await runCommand('espeak-ng', args.flat());
}

/** Writes one WAV file per paragraph to `outputDirectory` and returns the paths in order. */
async function synthesizeParagraphs(
  paragraphs: string[],
  language: Language,
  outputDirectory: string,
): Promise<string[]> {
  const wavPaths: string[] = [];
  for (const [index, paragraph] of paragraphs.entries()) {
    const textPath = path.join(outputDirectory, `${index}.txt`);
    const wavPath = path.join(outputDirectory, `${index}.wav`);
    await writeFile(textPath, `${paragraph}\n`);
    if (language === 'en') {
      await runFestival(textPath, wavPath);
    } else {
      await runEspeak(textPath, wavPath, ESPEAK_VOICES[language]);
    }
    wavPaths.push(wavPath);
  }
  return wavPaths;
}

/** Renders `paragraphs` to `outputPath`. A synthesis or encoding failure leaves that file unchanged. */
export async function renderNarration(
  paragraphs: string[],
  language: Language,
  outputPath: string,
): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'portico-audio-'));
  try {
    const wavPaths = await synthesizeParagraphs(paragraphs, language, temporaryDirectory);
    const encodedPath = path.join(temporaryDirectory, 'episode.m4a');
    await encodeParagraphs(wavPaths, encodedPath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await copyFile(encodedPath, outputPath);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
