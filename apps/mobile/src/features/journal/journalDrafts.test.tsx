import { screen } from '@testing-library/react-native';

import { setAppState } from '../../../test/appState';
import { advanceTime } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { failInsertsInto } from '../../../test/database';
import { enterText, openTab, pressButton } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { listJournalDrafts } from '../../db/journalDraftRepository';

let device: TestDevice;

beforeEach(async () => {
  device = createTestDevice();
  await renderApp(device);
  await pressButton('Reflect');
  // The second change falls inside the autosave interval.
  await enterText('Your entry', 'Unfin');
  await enterText('Your entry', 'Unfinished');
});

function listDraftBodies(): string[] {
  return listJournalDrafts(device.store).map((draft) => draft.values.body);
}

describe('journal draft', () => {
  it('is stored within 500 ms of typing', async () => {
    await advanceTime(500);

    expect(listDraftBodies()).toEqual(['Unfinished']);
  });

  it('is stored at once when the app enters the background', async () => {
    await setAppState('background');

    expect(listDraftBodies()).toEqual(['Unfinished']);
  });

  it('is restored in the editor after a restart', async () => {
    await restartApp(device);
    await pressButton('Reflect');

    expect(screen.getByLabelText('Your entry')).toHaveDisplayValue('Unfinished');
  });

  it('opens from the timeline with its original date on a later day', async () => {
    jest.setSystemTime(new Date('2027-01-10T09:00Z'));
    await restartApp(device);
    await openTab('Journal');

    await pressButton('Unsaved draft · Jan 8');

    expect(screen.getByText('Friday, January 8, 2027')).toBeVisible();
  });

  it('is kept with a message on Back', async () => {
    await pressButton('Back');

    expect(screen.getByRole('alert')).toHaveTextContent('Your draft is waiting in the Journal.');
    expect(listDraftBodies()).toEqual(['Unfinished']);
  });

  it('blocks Back when it cannot be stored', async () => {
    silenceWarnings();
    failInsertsInto(device.store, 'journal_drafts');

    await pressButton('Back');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Your entry')).toHaveDisplayValue('Unfinished');
  });

  it('is removed by Save, although an autosave is pending', async () => {
    await pressButton('Save');
    await advanceTime(1000);

    expect(listDraftBodies()).toEqual([]);
  });

  it('is removed by a confirmed discard', async () => {
    await pressButton('Discard draft');
    await pressButton('Discard');
    await advanceTime(1000);

    expect(listDraftBodies()).toEqual([]);
  });
});
