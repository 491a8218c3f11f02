import type { ContentPackage } from '@portico/content';
import type { CalendarDate } from '@portico/core';
import type { TFunction } from 'i18next';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';

import type { JournalEntry } from '../../db/journalRepository';
import { formatSectionReference } from '../../i18n/formatSectionReference';
import type { Formatters } from '../../i18n/formatters';

/** Without it, some viewers decode a .txt file in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

interface JournalTextContext {
  t: TFunction;
  content: ContentPackage;
  formatters: Formatters;
  today: CalendarDate;
}

function formatQuote({ quoteId }: JournalEntry, { t, content }: JournalTextContext): string | null {
  const quote = quoteId ? content.quotesById.get(quoteId) : undefined;
  if (!quote) {
    return null;
  }
  const reference = formatSectionReference(t, quote.sectionRef);
  return `“${quote.text}”\n— ${t('transfer.export.attribution', { reference })}`;
}

function formatPrompt(
  { promptText, promptSource }: JournalEntry,
  { t, content }: JournalTextContext,
): string | null {
  const sourcesById =
    promptSource?.kind === 'episode' ? content.episodesById : content.principlesById;
  const sourceTitle = promptSource && sourcesById.get(promptSource.id)?.title;
  const prompt = compact([promptText, sourceTitle && `(${sourceTitle})`]).join(' ');
  return prompt ? `${t('transfer.export.prompt')}: ${prompt}` : null;
}

function formatEntry(entry: JournalEntry, context: JournalTextContext): string {
  const typeName = context.t(
    entry.conflictOfId ? 'journal.conflictCopy' : `journal.types.${entry.type}`,
  );
  const heading = compact([`[${typeName}]`, entry.title]).join(' ');
  const paragraphs = compact([
    heading,
    formatQuote(entry, context),
    formatPrompt(entry, context),
    entry.body,
  ]);
  return `\n${paragraphs.join('\n\n')}\n`;
}

function formatDateHeading(date: CalendarDate, { formatters }: JournalTextContext): string {
  const heading = upperFirst(formatters.formatDate(date, 'full'));
  return `\n\n${heading}\n${'='.repeat(heading.length)}\n`;
}

/** Yields the journal as plain text, one chunk per page. `pages` must be in date order. */
export function* formatJournalText(
  pages: Iterable<JournalEntry[]>,
  context: JournalTextContext,
): Generator<string> {
  const { t, formatters, today } = context;
  const exportedOn = t('transfer.export.exportedOn', {
    date: formatters.formatDate(today, 'long'),
  });
  yield `${BYTE_ORDER_MARK}${t('transfer.export.heading')}\n${exportedOn}\n`;

  let previousDate: CalendarDate | undefined;
  for (const entries of pages) {
    let chunk = '';
    for (const entry of entries) {
      if (entry.date !== previousDate) {
        chunk += formatDateHeading(entry.date, context);
        previousDate = entry.date;
      }
      chunk += formatEntry(entry, context);
    }
    yield chunk;
  }
}
