import { describe, expect, it } from 'vitest';

import { type CitadelActivity, omitFinishedSessions } from './history';

const date = '2027-01-08';
const COMPLETIONS: CitadelActivity[] = [
  { kind: 'book', date, bookId: 1 },
  { kind: 'episode', date, episodeId: 'episode-01' },
];

describe('omitFinishedSessions', () => {
  it.each<CitadelActivity>([
    { kind: 'reading', date, sectionId: '1.17' },
    { kind: 'listening', date, episodeId: 'episode-01' },
  ])('removes a $kind session of an item finished on that date', (session) => {
    expect(omitFinishedSessions([...COMPLETIONS, session])).toEqual(COMPLETIONS);
  });

  it.each<CitadelActivity>([
    { kind: 'reading', date, sectionId: '11.2' },
    { kind: 'listening', date, episodeId: 'episode-02' },
  ])('keeps a $kind session of another item', (session) => {
    expect(omitFinishedSessions([...COMPLETIONS, session])).toContain(session);
  });

  it('keeps a session on another date', () => {
    const session: CitadelActivity = { kind: 'reading', date: '2027-01-09', sectionId: '1.3' };

    expect(omitFinishedSessions([...COMPLETIONS, session])).toContain(session);
  });
});
