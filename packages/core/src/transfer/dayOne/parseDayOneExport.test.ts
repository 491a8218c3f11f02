import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';

import { buildDayOneArchive, buildDayOneJournal, zipTexts } from '../../../test/importFiles';
import { toCalendarDate } from '../../dates';
import { journalEntryDataSchema } from '../../records';
import { type DayOneExport, parseDayOneExport } from './parseDayOneExport';

const ANDROID_VERSION = '2024.14';
const PHOTO_LINK = '![](dayone-moment://0A1B)';

function parseEntries(entries: object[], version?: string): DayOneExport {
  return parseDayOneExport(buildDayOneArchive(entries, version));
}

function parseEntry(entry: object, version?: string): DayOneExport['entries'][number] | undefined {
  return parseEntries([entry], version).entries[0];
}

describe('Day One files', () => {
  it('reads every journal of an archive', () => {
    const archive = zipTexts({
      'Journal.json': buildDayOneJournal([{ uuid: 'A', text: 'Home' }]),
      'Viagens à Ásia.json': buildDayOneJournal([{ uuid: 'B', text: 'Away' }]),
    });
    expect(parseDayOneExport(archive).entries.map(({ body }) => body)).toEqual(['Home', 'Away']);
  });

  it('reads a JSON file without its archive', () => {
    expect(parseDayOneExport(strToU8(buildDayOneJournal([{}])))).toEqual(parseEntries([{}]));
  });

  it('skips an invalid entry and keeps the others', () => {
    expect(parseEntries([{ creationDate: 'yesterday' }, { text: 'Valid' }])).toMatchObject({
      entries: [{ body: 'Valid' }],
      skippedItems: [{ reason: 'invalidRecord', count: 1 }],
    });
  });

  it('counts the entries with a location or weather', () => {
    const entries = [
      { location: { placeName: 'Porto' } },
      { weather: { temperatureCelsius: 9 } },
      {},
    ];
    expect(parseEntries(entries).skippedItems).toEqual([{ reason: 'location', count: 2 }]);
  });
});

describe('Day One ids', () => {
  it('keeps the id of an entry whose text changed between exports', () => {
    const ids = ['Before', 'After'].map((text) => parseEntry({ uuid: 'A', text })?.id);
    expect(ids).toEqual([expect.any(String), ids[0]]);
  });

  it('skips a repeated entry', () => {
    const entry = { uuid: 'A', text: 'Same' };
    expect(parseEntries([entry, entry])).toMatchObject({
      entries: [{ body: 'Same' }],
      skippedItems: [{ reason: 'duplicateEntry', count: 1 }],
    });
  });

  it.each(['A', undefined])('gives different ids to different texts with uuid %s', (uuid) => {
    const { entries } = parseEntries([{ uuid }, { uuid }]);
    expect(new Set(entries.map(({ id }) => id)).size).toBe(2);
  });
});

describe('Day One dates', () => {
  it.each([
    ['2025-06-30T23:30:00Z', 'Europe/Lisbon', '2025-07-01'],
    ['2025-01-30T23:30:00Z', 'Europe/Lisbon', '2025-01-30'],
    ['2025-01-01T02:00:00.250Z', 'America/Sao_Paulo', '2024-12-31'],
    ['2025-01-01 23:00:00-0300', 'Europe/Lisbon', '2025-01-02'],
    ['1962-02-10T16:00:00Z', 'Asia/Tokyo', '1962-02-11'],
  ])('dates %s in %s as %s', (creationDate, timeZone, expectedDate) => {
    expect(parseEntry({ creationDate, timeZone })).toMatchObject({
      date: expectedDate,
      createdAt: Date.parse(creationDate),
    });
  });

  it.each(['Unknown/Zone', undefined])(
    'reports timeZone %s and uses the device zone',
    (timeZone) => {
      const creationDate = '2025-03-10T23:30:00Z';
      expect(parseEntries([{ creationDate, timeZone }])).toMatchObject({
        entries: [{ date: toCalendarDate(new Date(creationDate)) }],
        skippedItems: [{ reason: 'timeZone', count: 1 }],
      });
    },
  );
});

describe('Day One text', () => {
  it.each([
    ['a heading', '# Lisbon\n\nRain all day', 'Lisbon', 'Rain all day'],
    ['a heading with CRLF', '## Lisbon\r\nRain\r\nWind', 'Lisbon', 'Rain\nWind'],
    ['a heading after a photo', `${PHOTO_LINK}\n\n# Lisbon\nRain`, 'Lisbon', 'Rain'],
    ['only a heading', '# Lisbon\n', null, 'Lisbon'],
    ['a leading hashtag', '#grateful\nRain', null, '#grateful\nRain'],
    ['an over-long heading', `# ${'a'.repeat(201)}\nRain`, null, `# ${'a'.repeat(201)}\nRain`],
  ])('derives the title and body of text with %s', (_description, text, title, body) => {
    expect(parseEntry({ text })).toMatchObject({ title, body });
  });

  it('removes the punctuation escapes of an Apple export', () => {
    expect(parseEntry({ text: String.raw`Self\-control \(again\) in C:\notes` })?.body).toBe(
      String.raw`Self-control (again) in C:\notes`,
    );
  });

  it('keeps the backslashes of an Android export', () => {
    const text = String.raw`¯\_(ツ)_/¯ It is on \\server\share.`;
    expect(parseEntry({ text }, ANDROID_VERSION)?.body).toBe(text);
  });

  it('removes the escapes of an Android entry that was edited in an Apple app', () => {
    expect(parseEntry({ creationOSName: 'Android', text: String.raw`Well\-rested\.` })?.body).toBe(
      'Well-rested.',
    );
  });

  it('appends tags as hashtags', () => {
    expect(parseEntry({ text: 'Rain', tags: ['family', 'road trip'] })?.body).toBe(
      'Rain\n\n#family #road-trip',
    );
  });

  it('removes and counts media links', () => {
    const text = `One\n\n${PHOTO_LINK}\n\n![](dayone-moment:/pdfAttachment/2C)\n\nTwo![](dayone-moment:/video/3D)`;
    expect(parseEntries([{ text, photos: [{}] }])).toMatchObject({
      entries: [{ body: 'One\n\nTwo' }],
      skippedItems: [{ reason: 'media', count: 3 }],
    });
  });

  it('counts attachments that the text does not link', () => {
    expect(parseEntries([{ photos: [{}], audios: [{}] }]).skippedItems).toEqual([
      { reason: 'media', count: 2 },
    ]);
  });

  it.each([undefined, null, ' \n', `\u200b${PHOTO_LINK}`])(
    'skips an entry with text %j',
    (text) => {
      const { entries, skippedItems } = parseEntries([{ text, tags: ['family'] }]);
      expect(entries).toEqual([]);
      expect(skippedItems).toContainEqual({ reason: 'emptyEntry', count: 1 });
    },
  );
});

describe('a Day One entry over 20,000 characters', () => {
  const body = 'Coração 😀 calmo\n'.repeat(3000).trim();
  const { entries } = parseEntries([{ text: `# Long\n${body}` }]);

  it('is split without losing a character', () => {
    expect(entries.map((entry) => entry.body).join('')).toBe(body);
  });

  it('has numbered titles', () => {
    expect(entries.map(({ title }) => title)).toEqual(['Long (1/3)', 'Long (2/3)', 'Long (3/3)']);
  });

  it('has parts that are valid entries with distinct ids', () => {
    const validEntries = entries.filter((entry) => journalEntryDataSchema.safeParse(entry).success);
    expect(new Set(validEntries.map(({ id }) => id)).size).toBe(3);
  });
});
