import { runCommand } from './runCommand';

const PARAGRAPH_PAUSE_SEC = 0.9;
const TARGET_LOUDNESS_LUFS = -16;
// AAC at 24 kbps overshoots its input peaks, so the limiter leaves headroom.
const MAX_TRUE_PEAK_DB = -3.5;
// Without compression, espeak-ng's peaks keep loudnorm about 2 LU below TARGET_LOUDNESS_LUFS.
const COMPRESSOR_FILTER = 'acompressor=threshold=-24dB:ratio=4:attack=1:release=60';

const ENCODER_ARGS = [
  ['-ac', '1'],
  ['-ar', '22050'],
  ['-c:a', 'aac'],
  ['-b:a', '24k'],
  // The default coder, noise substitution (PNS) and noise shaping (TNS) clip at this bitrate.
  ['-aac_coder', 'fast'],
  ['-aac_pns', '0'],
  ['-aac_tns', '0'],
  // Writes the index before the samples, so that playback starts while streaming.
  ['-movflags', '+faststart'],
  // Omits encoder metadata, so that an unchanged script renders to identical bytes.
  ['-fflags', '+bitexact'],
  ['-flags:a', '+bitexact'],
].flat();

export interface Loudness {
  integratedLufs: number;
  truePeakDb: number;
}

function buildFilterGraph(inputCount: number): string {
  const inputIndexes = Array.from({ length: inputCount }, (_, index) => index);
  const paddedLabels = inputIndexes.map((index) => `[padded${index}]`).join('');
  return [
    ...inputIndexes.map((index) => `[${index}]apad=pad_dur=${PARAGRAPH_PAUSE_SEC}[padded${index}]`),
    `${paddedLabels}concat=n=${inputCount}:v=0:a=1[joined]`,
    `[joined]${COMPRESSOR_FILTER},loudnorm=I=${TARGET_LOUDNESS_LUFS}:TP=${MAX_TRUE_PEAK_DB}`,
  ].join(';');
}

/** Concatenates `wavPaths` with a pause after each, normalizes loudness and encodes mono AAC-LC. */
export async function encodeParagraphs(wavPaths: string[], outputPath: string): Promise<void> {
  await runCommand('ffmpeg', [
    ...['-loglevel', 'error'],
    ...wavPaths.flatMap((wavPath) => ['-i', wavPath]),
    ...['-filter_complex', buildFilterGraph(wavPaths.length)],
    ...ENCODER_ARGS,
    outputPath,
  ]);
}

function extractNumber(output: string, pattern: RegExp): number {
  const value = Number(pattern.exec(output)?.[1]);
  if (!Number.isFinite(value)) {
    throw new Error(`Pattern ${pattern} matches no number in output: ${output}`);
  }
  return value;
}

export async function measureDurationSec(audioPath: string): Promise<number> {
  const args = ['-loglevel', 'error', '-show_entries', 'format=duration', audioPath];
  const { stdout } = await runCommand('ffprobe', args);
  return Math.round(extractNumber(stdout, /duration=(\S+)/));
}

export async function measureLoudness(audioPath: string): Promise<Loudness> {
  // framelog=verbose hides the per-frame lines, which leaves only the summary.
  const filter = 'ebur128=peak=true:framelog=verbose';
  const args = ['-hide_banner', '-nostats', '-i', audioPath, '-af', filter, '-f', 'null', '-'];
  const { stderr } = await runCommand('ffmpeg', args);
  return {
    integratedLufs: extractNumber(stderr, /I:\s+(\S+) LUFS/),
    truePeakDb: extractNumber(stderr, /Peak:\s+(\S+) dBFS/),
  };
}
