import { describe, expect, it } from 'vitest';

import { formatPlaybackTime, roundPlaybackMinutes } from './playbackTime';

describe('formatPlaybackTime', () => {
  it.each([
    [0, '0:00'],
    [59.9, '0:59'],
    [65, '1:05'],
    [600, '10:00'],
  ])('formats %d s as %s', (timeSec, expected) => {
    expect(formatPlaybackTime(timeSec)).toBe(expected);
  });
});

describe('roundPlaybackMinutes', () => {
  it.each([
    [5, 1],
    [149, 2],
    [150, 3],
  ])('rounds %d s to %d min', (timeSec, expected) => {
    expect(roundPlaybackMinutes(timeSec)).toBe(expected);
  });
});
