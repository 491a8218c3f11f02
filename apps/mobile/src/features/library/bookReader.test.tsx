import { loadContent, type Quote } from '@portico/content';
import { MAX_PROMPT_TEXT_LENGTH } from '@portico/core';
import { screen } from '@testing-library/react-native';

import { resumeAppAt } from '../../../test/appState';
import { getTopRow, layOutRows, openBook, selectContentsEntry } from '../../../test/bookReader';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { failInsertsInto } from '../../../test/database';
import { grantPremium } from '../../../test/grantPremium';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { getBookProgress, saveReadMarker } from '../../db/bookProgressRepository';
import { type JournalEntry, listJournalEntries } from '../../db/journalRepository';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function resumeBook(bookId: number, lastSectionId: string): Promise<void> {
  saveReadMarker(device.store, { bookId, lastSectionId });
  await renderApp(device);
  await openBook(bookId);
}

function getQuote(quoteId: string): Quote {
  const quote = loadContent('en').quotesById.get(quoteId);
  if (!quote) {
    throw new Error(`quoteId ${quoteId} is not in the content package`);
  }
  return quote;
}

async function writeAboutSection(sectionId: string): Promise<JournalEntry | undefined> {
  await pressButton(`Write about ${sectionId}`);
  await enterText('Your entry', 'A reflection.');
  await pressButton('Save');
  return listJournalEntries(device.store, {}).entries[0];
}

describe('section actions', () => {
  it('opens the explanation of the only quote of a section', async () => {
    await resumeBook(2, '2.8');

    await pressButton('Explanation of 2.8');

    expect(screen.getByText(getQuote('2.8-a').explanation)).toBeVisible();
  });

  it('opens the explanation of the quote selected among several', async () => {
    const { text, explanation } = getQuote('2.11-b');
    await resumeBook(2, '2.11');

    await pressButton('Explanation of 2.11');
    await pressButton(text);

    expect(screen.getByText(explanation)).toBeVisible();
  });

  it('creates a prompt entry with the reference and an excerpt', async () => {
    await resumeBook(2, '2.8');

    const entry = await writeAboutSection('2.8');

    expect(entry?.type).toBe('prompt');
    expect(entry?.promptText).toMatch(/^Book 2, section 8: “You will hardly find anyone/);
  });

  it('keeps the promptText of the longest section within the limit', async () => {
    await resumeBook(1, '1.16');

    const entry = await writeAboutSection('1.16');

    expect(entry?.promptText?.length).toBeLessThanOrEqual(MAX_PROMPT_TEXT_LENGTH);
  });
});

describe('text size', () => {
  it('applies the selected size after a restart', async () => {
    await resumeBook(2, '2.8');
    await pressButton('Text size');
    await pressControl('radio', 'Largest');

    await restartApp(device);
    await openBook(2);

    expect(screen.getByText(/^You will hardly find anyone/)).toHaveStyle({ fontSize: 26 });
  });
});

describe('ending', () => {
  async function openEnding(bookId: number): Promise<void> {
    await renderApp(device);
    await openBook(bookId);
    await selectContentsEntry(`End of Book ${bookId}`);
  }

  it('marks the book finished in the Library', async () => {
    await openEnding(2);

    await pressButton('Mark book finished');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Book 2,.*Finished/ })).toBeVisible();
  });

  it('reverses the completion', async () => {
    await openEnding(2);
    await pressButton('Mark book finished');

    await pressButton('Mark as not finished');

    expect(getBookProgress(device.store, 2).isFinished).toBe(false);
  });

  it('shows an error when the completion write fails', async () => {
    silenceWarnings();
    await openEnding(2);
    failInsertsInto(device.store, 'completions');

    await pressButton('Mark book finished');

    expect(screen.getByText(/couldn’t be saved/)).toBeVisible();
  });

  it('opens the next book at its introduction', async () => {
    await openEnding(2);

    await pressButton(/^Book 3,/);
    await layOutRows();

    expect(getTopRow()).toHaveTextContent(/The Cracks in the Bread.*Introduction/);
  });

  it('shows the paywall when the next book is locked', async () => {
    await openEnding(3);

    await pressButton(/^Book 4,/);

    expect(screen.getByRole('button', { name: 'Buy' })).toBeVisible();
  });
});

describe('an open book after premium expires', () => {
  beforeEach(async () => {
    await grantPremium(device);
    await resumeBook(5, '5.9');
    await resumeAppAt('2028-02-01T09:00Z');
  });

  it('replaces the text with the locked card', () => {
    expect(screen.queryByTestId('book-reader')).toBeNull();
    expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeVisible();
  });

  it('resumes at the marker after a purchase', async () => {
    await pressButton('Unlock with Premium');
    await pressButton('Buy');
    await layOutRows();

    expect(getTopRow()).toHaveTextContent(/^5\.9/);
  });
});
