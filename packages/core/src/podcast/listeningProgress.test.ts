import { describe, expect, it } from 'vitest';

import {
  isListeningComplete,
  isListeningResumable,
  measurePlayedSec,
  resolveListeningProgress,
} from './listeningProgress';

describe('measurePlayedSec', () => {
  it('returns the step between consecutive position updates', () => {
    expect(measurePlayedSec(10, 10.75)).toBe(0.75);
  });

  it.each([
    ['forward', 20],
    ['backward', 9],
  ])('returns 0 for a %s seek', (_direction, positionSec) => {
    expect(measurePlayedSec(10, positionSec)).toBe(0);
  });
});

describe('resolveListeningProgress', () => {
  const localProgress = { positionSec: 100.5, playedSec: 80.25, durationSec: 200 };

  it('restores the fractions of a record that this device wrote', () => {
    const record = { positionSec: 100, playedSec: 80 };

    expect(resolveListeningProgress(record, localProgress, 200)).toEqual(localProgress);
  });

  it('scales both times to a recording of another duration', () => {
    const record = { positionSec: 100, playedSec: 80 };

    expect(resolveListeningProgress(record, localProgress, 400)).toEqual({
      positionSec: 201,
      playedSec: 160.5,
      durationSec: 400,
    });
  });

  it('applies the record of another device unscaled', () => {
    const record = { positionSec: 150, playedSec: 170 };

    expect(resolveListeningProgress(record, localProgress, 400)).toMatchObject(record);
  });

  it('keeps the local playedSec when the record of another device has a lower one', () => {
    const record = { positionSec: 10, playedSec: 10 };

    expect(resolveListeningProgress(record, localProgress, 200).playedSec).toBe(80.25);
  });

  it('clamps positionSec to durationSec', () => {
    const record = { positionSec: 450, playedSec: 0 };

    expect(resolveListeningProgress(record, undefined, 400).positionSec).toBe(400);
  });
});

describe('isListeningComplete', () => {
  it.each([
    { playedSec: 359.9, positionSec: 400, expected: false },
    { playedSec: 360, positionSec: 0, expected: true },
  ])('returns $expected for $playedSec of 400 s played', ({ expected, ...times }) => {
    expect(isListeningComplete({ ...times, durationSec: 400 })).toBe(expected);
  });
});

describe('isListeningResumable', () => {
  it.each([
    { positionSec: 0, isFinished: false, expected: false },
    { positionSec: 380, isFinished: false, expected: true },
    { positionSec: 400, isFinished: false, expected: false },
    { positionSec: 100, isFinished: true, expected: true },
    { positionSec: 380, isFinished: true, expected: false },
  ])(
    'returns $expected at $positionSec of 400 s when isFinished is $isFinished',
    ({ positionSec, isFinished, expected }) => {
      const progress = { positionSec, playedSec: 0, durationSec: 400 };

      expect(isListeningResumable(progress, isFinished)).toBe(expected);
    },
  );
});
