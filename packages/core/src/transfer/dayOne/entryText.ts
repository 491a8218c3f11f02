import { type JournalText, MAX_JOURNAL_BODY_LENGTH, MAX_JOURNAL_TITLE_LENGTH } from '../../records';
import type { DayOneEntry } from './schemas';
import { splitText } from './splitText';

const APPLE_EXPORT_VERSION = '1.0';
const MAX_HEADING_LENGTH = MAX_JOURNAL_TITLE_LENGTH - ' (99999/99999)'.length;

const MEDIA_LINK_PATTERN = /!\[[^[\]]*\]\(dayone-moment:[\w/-]*\)/g;
const MEDIA_LINE_PATTERN = new RegExp(`^(?:${MEDIA_LINK_PATTERN.source}\\s*)+`, 'gm');
const ESCAPED_PUNCTUATION_PATTERN = /\\([!-/:-@[-`{-~])/g;
const ESCAPED_SENTENCE_END_PATTERN = /\w\\[.!](\s|$)/;
const HEADING_PATTERN = /^#{1,6} +(.+)\n*/;
/** Day One leaves zero-width spaces and object replacement characters around attachments. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\u200b\ufffc]/;

export function countMedia({ text, photos, videos, audios, pdfAttachments }: DayOneEntry): number {
  const attachments = [photos, videos, audios, pdfAttachments].flatMap((items) => items ?? []);
  return Math.max(attachments.length, text?.match(MEDIA_LINK_PATTERN)?.length ?? 0);
}

/** The Apple apps put a backslash before punctuation. In Android's text a backslash is literal. */
function hasEscapes({ text, creationOSName }: DayOneEntry, exportVersion: unknown): boolean {
  const isFromAppleApp = creationOSName
    ? creationOSName !== 'Android'
    : exportVersion === APPLE_EXPORT_VERSION;
  // An entry that was created on Android can have been edited in an Apple app.
  return isFromAppleApp || ESCAPED_SENTENCE_END_PATTERN.test(text ?? '');
}

function normalizeText(entry: DayOneEntry, exportVersion: unknown): string {
  const text = (entry.text ?? '')
    .replace(/\r\n?|\u2028/g, '\n')
    .replace(MEDIA_LINE_PATTERN, '')
    .replace(MEDIA_LINK_PATTERN, '')
    .trim();
  return hasEscapes(entry, exportVersion) ? text.replace(ESCAPED_PUNCTUATION_PATTERN, '$1') : text;
}

function extractTitle(text: string): JournalText {
  const [headingLine = '', heading] = HEADING_PATTERN.exec(text) ?? [];
  if (!heading?.trim() || heading.length > MAX_HEADING_LENGTH) {
    return { title: null, body: text };
  }
  const body = text.slice(headingLine.length);
  // An entry requires a body, so a heading without further text becomes the body.
  return body ? { title: heading.trim(), body } : { title: null, body: heading };
}

function appendTags(body: string, tags: readonly string[]): string {
  const hashtags = tags.map((tag) => `#${tag.trim().replace(/\s+/g, '-')}`);
  return hashtags.length > 0 ? `${body}\n\n${hashtags.join(' ')}` : body;
}

/** Returns the text of each journal entry that `entry` becomes: none if it has no visible text. */
export function convertEntryText(entry: DayOneEntry, exportVersion: unknown): JournalText[] {
  const text = normalizeText(entry, exportVersion);
  if (!VISIBLE_CHARACTER_PATTERN.test(text)) {
    return [];
  }
  const { title, body } = extractTitle(text);
  return splitText(appendTags(body, entry.tags ?? []), MAX_JOURNAL_BODY_LENGTH)
    .filter((part) => /\S/.test(part))
    .map((part, index, parts) => ({
      title: parts.length > 1 ? `${title ?? ''} (${index + 1}/${parts.length})`.trim() : title,
      body: part,
    }));
}
