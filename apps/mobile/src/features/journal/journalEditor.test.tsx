import { loadContent } from '@portico/content';
import { screen, within } from '@testing-library/react-native';

import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { advanceTime } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { failInsertsInto } from '../../../test/database';
import { enterText, openTab, pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { type JournalEntry, listJournalEntries } from '../../db/journalRepository';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

function listEntries(): JournalEntry[] {
  return listJournalEntries(device.store).entries;
}

async function openNewEntry(): Promise<void> {
  await renderApp(device);
  await openTab('Journal');
  await pressButton('New entry');
}

async function saveEntry(body: string): Promise<void> {
  await enterText('Your entry', body);
  await pressButton('Save');
}

describe('Reflect', () => {
  it('acceptance: saves an entry under today with the daily quote attached', async () => {
    await renderApp(device);
    const quoteText = screen.getByTestId('daily-quote').props.children as string;

    await pressButton('Reflect');
    await saveEntry('First reflection');
    await openTab('Journal');

    expect(screen.getByText('Today · January 8, 2027')).toBeVisible();
    expect(
      within(screen.getByRole('button', { name: /First reflection/ })).getByText(quoteText),
    ).toBeVisible();
  });

  it('acceptance: opens the same morning entry a second time', async () => {
    await renderApp(device);
    await pressButton('Reflect');
    await saveEntry('First reflection');

    await pressButton('Reflect');

    expect(screen.getByLabelText('Your entry')).toHaveDisplayValue('First reflection');
  });

  it.each([
    ['attaches the quote to an entry without one', null, expect.any(String) as string],
    ['keeps the quote that an entry already has', 'other-quote', 'other-quote'],
  ])('%s', async (_description, quoteId, expectedQuoteId) => {
    insertJournalEntry(device.store, { type: 'morning', quoteId });
    await renderApp(device);

    await pressButton('Reflect');
    await pressButton('Save');

    expect(listEntries()).toMatchObject([{ quoteId: expectedQuoteId }]);
  });
});

describe('entry date', () => {
  it('is the local date in São Paulo', async () => {
    setTimeZone('America/Sao_Paulo');
    jest.setSystemTime(new Date('2027-01-12T01:30Z'));
    await openNewEntry();

    await saveEntry('Late');

    expect(listEntries()).toMatchObject([{ date: '2027-01-11' }]);
  });

  it('stays fixed when the entry is saved after midnight', async () => {
    jest.setSystemTime(new Date('2027-01-08T23:58Z'));
    await openNewEntry();

    await advanceTime(5 * 60_000);
    await saveEntry('Late');

    expect(listEntries()).toMatchObject([{ date: '2027-01-08' }]);
  });
});

describe('entry type', () => {
  it('can be changed for a new entry', async () => {
    await openNewEntry();

    await pressControl('radio', 'Evening');
    await saveEntry('Review');

    expect(listEntries()).toMatchObject([{ type: 'evening' }]);
  });

  it('continues the existing morning entry when a new entry is changed to morning', async () => {
    insertJournalEntry(device.store, { type: 'morning', body: 'Earlier' });
    await openNewEntry();
    await enterText('Your entry', 'Later');

    await pressControl('radio', 'Morning');
    await pressButton('Save');

    expect(listEntries()).toMatchObject([{ type: 'morning', body: 'Earlier\n\nLater' }]);
  });

  it('stores the prompt that was displayed after rotating', async () => {
    const { evening: prompts } = loadContent('en').prompts;
    await renderApp(device);
    await pressButton(/^Evening reflection/);
    const initialIndex = prompts.findIndex((prompt) => screen.queryByText(prompt));

    await pressButton('Another question');
    await saveEntry('Answer');

    expect(listEntries()).toMatchObject([
      { promptText: prompts[(initialIndex + 1) % prompts.length] },
    ]);
  });
});

describe('rejected save', () => {
  it.each([
    ['blank', '  \n', 'Escribe algo antes de guardar.'],
    ['20,001-character', 'a'.repeat(20_001), /^Una entrada admite hasta 20\.000 caracteres/],
  ])(
    'keeps a %s body in the editor with a localized message',
    async (_description, body, expectedMessage) => {
      device = createTestDevice({ language: 'es' });
      await renderApp(device);
      await pressButton('Reflexionar');

      await enterText('Tu entrada', body);
      await pressButton('Guardar');

      expect(screen.getByText(expectedMessage)).toBeVisible();
      expect(screen.getByLabelText('Tu entrada')).toHaveProp('value', body);
    },
  );

  it('keeps the text in the editor with a message when the database write fails', async () => {
    silenceWarnings();
    await openNewEntry();
    failInsertsInto(device.store, 'record_versions');

    await saveEntry('Unsaved text');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByLabelText('Your entry')).toHaveDisplayValue('Unsaved text');
  });
});

describe('delete', () => {
  beforeEach(async () => {
    insertJournalEntry(device.store, { body: 'Obsolete' });
    await renderApp(device);
    await openTab('Journal');
    await pressButton(/Obsolete/);
    await pressButton('Delete entry');
  });

  it('acceptance: removes the entry from the timeline', async () => {
    await pressButton('Delete');

    expect(screen.getByText('Your first entry starts here')).toBeVisible();
  });

  it('acceptance: persists across a restart', async () => {
    await pressButton('Delete');

    await restartApp(device);
    await openTab('Journal');

    expect(screen.getByText('Your first entry starts here')).toBeVisible();
  });

  it('keeps the entry when the confirmation is cancelled', async () => {
    await pressButton('Cancel');

    expect(listEntries()).toHaveLength(1);
  });
});
