import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { openBook, selectContentsEntry } from '../../../test/bookReader';
import { insertEntriesForPoints } from '../../../test/builders/citadel';
import { getEpisode, insertEpisodeProgress } from '../../../test/builders/episode';
import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { flushUpdates } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { openTab, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { markItemFinished } from '../../db/completionRepository';
import { toggleExerciseDone } from '../../db/exerciseRepository';
import { saveRecord } from '../../db/recordRepository';

const BANNER_NAME = /^Your citadel,/;

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function openCitadel(): Promise<void> {
  await renderApp(device);
  await openTab('Library');
  await pressButton(BANNER_NAME);
}

describe('citadel banner', () => {
  it('acceptance: goes from level 1 to level 2 when a book is finished at 95 points', async () => {
    insertEntriesForPoints(device.store, 95);
    await renderApp(device);
    await openTab('Library');
    expect(screen.getByLabelText(BANNER_NAME)).toHaveTextContent(/^Level 1.*95 points/);

    await openBook(2);
    await selectContentsEntry('End of Book 2');
    await pressButton('Mark book finished');
    await pressButton('Back');

    expect(screen.getByLabelText(BANNER_NAME)).toHaveTextContent(/^Level 2.*145 points/);
  });
});

describe('citadel screen', () => {
  it.each([1100, 1235])('shows level 12 with a full bar at %i points', async (points) => {
    insertEntriesForPoints(device.store, points);

    await openCitadel();

    expect(screen.getByText('Level 12')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
  });

  it('attributes 10 points to three entries on one date', async () => {
    times(3, () => insertJournalEntry(device.store));

    await openCitadel();

    expect(screen.getByLabelText(/^Journal entries,.*, 10 points$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('3 journal entries, 10 points')).toBeOnTheScreen();
  });
});

describe('citadel history', () => {
  it('links to the teachings when empty', async () => {
    await openCitadel();

    await pressButton('Try an exercise');

    expect(screen.getByRole('heading', { name: 'Teachings' })).toBeOnTheScreen();
  });

  it('lists a reading session with its section', async () => {
    saveRecord(device.store, 'bookProgress', '2', { bookId: 2, lastSectionId: '2.11' });

    await openCitadel();

    expect(screen.getByLabelText(/^Reading, Book 2, section 11/)).toBeOnTheScreen();
  });

  it('lists a listening session with its episode title', async () => {
    const episode = getEpisode(1);
    insertEpisodeProgress(device.store, episode.id, 120);

    await openCitadel();

    expect(screen.getByLabelText(`Listening, ${episode.title}, 0 points`)).toBeOnTheScreen();
  });

  it('lists an exercise with its principle', async () => {
    toggleExerciseDone(device.store, { principleId: 'amor_fati', exerciseId: 'amor_fati-1' });

    await openCitadel();

    expect(screen.getByLabelText('Did an exercise, Amor Fati, 10 points')).toBeOnTheScreen();
  });

  it('lists a completion whose content id is unknown', async () => {
    markItemFinished(device.store, { kind: 'episode', id: 'episode-99' });

    await openCitadel();

    expect(screen.getByLabelText('Finished an episode, 30 points')).toBeOnTheScreen();
  });

  it('loads the second page at the end of the first', async () => {
    insertEntriesForPoints(device.store, 75);
    await openCitadel();

    fireEvent.scroll(screen.getByTestId('citadel-history'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 800 },
        contentSize: { width: 390, height: 1400 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await flushUpdates();

    expect(screen.getByText('Thursday, December 24, 2026')).toBeOnTheScreen();
  });
});
