import { describe, expect, it } from 'vitest';

import { parseRenderOptions } from './renderOptions';

describe('parseRenderOptions', () => {
  it('selects 12 episodes in 3 languages by default', () => {
    expect(parseRenderOptions([]).episodeKeys).toHaveLength(36);
  });

  it('selects one episode in every language with --episode', () => {
    expect(parseRenderOptions(['--episode', '3']).episodeKeys).toEqual([
      { language: 'en', episodeNumber: 3 },
      { language: 'es', episodeNumber: 3 },
      { language: 'pt', episodeNumber: 3 },
    ]);
  });

  it('selects one file with --language and --episode', () => {
    expect(parseRenderOptions(['--language', 'pt', '--episode', '12']).episodeKeys).toEqual([
      { language: 'pt', episodeNumber: 12 },
    ]);
  });

  it('defaults measureOnly to false', () => {
    expect(parseRenderOptions([]).measureOnly).toBe(false);
  });

  it('sets measureOnly with --measure-only', () => {
    expect(parseRenderOptions(['--measure-only']).measureOnly).toBe(true);
  });

  it('rejects an unsupported language', () => {
    expect(() => parseRenderOptions(['--language', 'fr'])).toThrow(
      '--language "fr" must be one of en, es, pt',
    );
  });

  it.each(['0', '13', '1.5', 'one', ''])('rejects the episode number "%s"', (value) => {
    expect(() => parseRenderOptions(['--episode', value])).toThrow('an integer from 1 to 12');
  });

  it('rejects an unknown option', () => {
    expect(() => parseRenderOptions(['--measure'])).toThrow("Unknown option '--measure'");
  });
});
