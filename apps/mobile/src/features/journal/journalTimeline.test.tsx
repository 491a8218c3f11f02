import { addCalendarDays } from '@portico/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { advanceTime, flushUpdates } from '../../../test/clock';
import { createTestDevice } from '../../../test/createTestDevice';
import { enterText, openTab, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function searchJournal(query: string): Promise<void> {
  await enterText('Search your journal', query);
  await advanceTime(300);
}

describe('timeline filters', () => {
  beforeEach(async () => {
    const device = createTestDevice();
    insertJournalEntry(device.store, { type: 'morning', body: 'Recent entry' });
    insertJournalEntry(device.store, { date: '2026-12-24', body: 'Meu coração' });
    await renderApp(device);
    await openTab('Journal');
  });

  it('highlights the accented text that matches a plain query', async () => {
    await searchJournal('coracao');

    expect(screen.getByTestId('search-match')).toHaveTextContent('coração');
  });

  it('restores all entries with Clear filters after a query without matches', async () => {
    await searchJournal('zzzz');

    await pressButton('Clear filters');

    expect(await screen.findByText('Recent entry')).toBeVisible();
  });

  it('shows only the entries of the selected type', async () => {
    await pressControl('checkbox', 'Morning');

    expect(screen.getByText('Recent entry')).toBeVisible();
    expect(screen.queryByText('Meu coração')).toBeNull();
  });

  it('starts the timeline at the date selected in the calendar', async () => {
    await pressButton('Calendar');
    await pressButton('Previous month');
    await pressButton('Thursday, December 24, 2026, 1 entry');

    expect(screen.getByText('Meu coração')).toBeVisible();
    expect(screen.queryByText('Recent entry')).toBeNull();
  });
});

describe('timeline pagination', () => {
  it('loads the next page on scrolling to the end', async () => {
    const device = createTestDevice();
    for (let index = 0; index < 32; index += 1) {
      insertJournalEntry(device.store, {
        date: addCalendarDays('2027-01-08', -index),
        body: `Entry ${index}`,
      });
    }
    await renderApp(device);
    await openTab('Journal');

    for (const y of [5200, 5600]) {
      fireEvent.scroll(screen.getByTestId('journal-timeline'), {
        nativeEvent: {
          contentOffset: { x: 0, y },
          contentSize: { width: 390, height: 6400 },
          layoutMeasurement: { width: 390, height: 844 },
        },
      });
      await flushUpdates();
    }

    expect(screen.getByText('Entry 31')).toBeVisible();
  });
});
