import { loadContent } from '@portico/content';
import { type Language, TRANSFER_BATCH_SIZE } from '@portico/core';
import { createInstance } from 'i18next';
import times from 'lodash/times';
import { assert, beforeEach, describe, expect, it } from 'vitest';

import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { createTestStore } from '../../../test/database';
import { iterateJournalPages } from '../../db/exportRepository';
import type { LocalStore } from '../../db/LocalStore';
import { createFormatters } from '../../i18n/formatters';
import { I18N_OPTIONS } from '../../i18n/options';
import { formatJournalText } from './formatJournalText';

let store: LocalStore;

beforeEach(() => {
  store = createTestStore();
});

function exportText(language: Language = 'en'): string {
  const i18n = createInstance();
  void i18n.init({ ...I18N_OPTIONS, lng: language });
  const context = {
    t: i18n.t,
    content: loadContent(language),
    formatters: createFormatters(language, true),
    today: '2027-01-09',
  };
  return [...formatJournalText(iterateJournalPages(store), context)].join('');
}

describe('formatJournalText', () => {
  it('groups localized entries by date, oldest first', () => {
    insertJournalEntry(store, { type: 'evening', body: 'Escutei.', createdAt: 2 });
    insertJournalEntry(store, { type: 'morning', body: 'Escutar.', createdAt: 1 });
    insertJournalEntry(store, { date: '1962-02-11', title: 'Carta', body: 'Olá 😀' });

    expect(exportText('pt')).toBe(`\ufeffMeu diário do Portico
Exportado em 9 de janeiro de 2027


Domingo, 11 de fevereiro de 1962
================================

[Escrita livre] Carta

Olá 😀


Sexta-feira, 8 de janeiro de 2027
=================================

[Intenção da manhã]

Escutar.

[Reflexão da noite]

Escutei.
`);
  });

  it('includes the attached quote with its reference', () => {
    const quote = loadContent('en').quotes.find(({ sectionRef }) => sectionRef === '2.1');
    assert(quote);
    insertJournalEntry(store, { quoteId: quote.id });

    expect(exportText()).toContain(
      `“${quote.text}”\n— Marcus Aurelius, Meditations, Book 2, section 1`,
    );
  });

  it('includes the prompt with its source', () => {
    insertJournalEntry(store, {
      type: 'prompt',
      promptText: 'What is up to me?',
      promptSource: { kind: 'principle', id: 'control' },
    });

    const title = loadContent('en').principlesById.get('control')?.title;
    expect(exportText()).toContain(`Prompt: What is up to me? (${title})`);
  });

  it('exports an entry with unknown content ids', () => {
    insertJournalEntry(store, {
      quoteId: 'unknown',
      promptSource: { kind: 'episode', id: 'unknown' },
    });

    expect(exportText()).toContain('[Free writing]\n\nEntry body\n');
  });

  it('includes each entry once when a page ends between equal timestamps', () => {
    const bodies = times(TRANSFER_BATCH_SIZE + 1, (index) => `Body ${index}`);
    bodies.forEach((body) => insertJournalEntry(store, { body, createdAt: 1 }));

    expect(exportText().match(/Body \d+/g)).toEqual(bodies);
  });
});
