import { screen } from '@testing-library/react-native';

import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { createTestDevice } from '../../../test/createTestDevice';
import { enterText, openTab, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

describe('On this day', () => {
  it('shows an entry from the same date of an earlier year', async () => {
    const device = createTestDevice();
    insertJournalEntry(device.store, { date: '2025-01-08', body: 'Old entry' });

    await renderApp(device);

    expect(screen.getByText('2 years ago')).toBeVisible();
    expect(screen.getByText('Old entry')).toBeVisible();
  });

  it('is absent without such an entry', async () => {
    await renderApp(createTestDevice());

    expect(screen.queryByText('On this day')).toBeNull();
  });
});

describe('weekly review', () => {
  beforeEach(async () => {
    const device = createTestDevice();
    insertJournalEntry(device.store, { type: 'morning', date: '2027-01-05', body: 'Intention' });
    insertJournalEntry(device.store, { type: 'evening', date: '2027-01-05', body: 'Outcome' });
    insertJournalEntry(device.store, {
      type: 'evening',
      date: '2027-01-03',
      body: 'Previous Sunday',
    });
    await renderApp(device);
    await openTab('Journal');
    await pressButton('Weekly review');
  });

  it('shows the morning and evening entries of a date', () => {
    expect(
      screen.getByRole('button', { name: 'Tuesday, January 5, Morning. Intention' }),
    ).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Tuesday, January 5, Evening. Outcome' }),
    ).toBeVisible();
  });

  it('counts entries over the elapsed days of the week', () => {
    expect(screen.getByLabelText('Evenings written: 1/5')).toBeVisible();
  });

  it('moves to the previous week', async () => {
    await pressButton('Previous week');

    expect(screen.getByText('Previous Sunday')).toBeVisible();
  });

  it('writes a missing entry under its own date', async () => {
    await pressButton('Monday, January 4, Evening. Tap to write');
    await enterText('Your entry', 'Belated');
    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: 'Monday, January 4, Evening. Belated' }),
    ).toBeVisible();
  });
});
