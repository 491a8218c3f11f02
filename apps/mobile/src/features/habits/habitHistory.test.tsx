import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { resumeAppAt } from '../../../test/appState';
import { insertCheckIn, insertHabit, listMissedDates } from '../../../test/builders/habit';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { openTab, pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { setHabitPaused } from '../../db/habitRepository';

let device: TestDevice;
let habitId: string;

// A daily habit since 1 January that was missed only on 5 January. Today is 8 January.
beforeEach(() => {
  device = createTestDevice();
  habitId = insertHabit(device.store, { name: 'Walk', fromDate: '2027-01-01' });
  for (const day of [1, 2, 3, 4, 6, 7]) {
    insertCheckIn(device.store, habitId, `2027-01-0${day}`);
  }
});

async function openHabitHistory(): Promise<void> {
  await renderApp(device);
  await pressButton('All habits');
  await pressButton(/^Walk,/);
}

describe('habit history', () => {
  beforeEach(openHabitHistory);

  it('shows the streaks and the completion rate', () => {
    expect(screen.getByLabelText('Current streak: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best streak: 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Completion: 85%')).toBeOnTheScreen();
  });

  it('undoes a check-in from the calendar', async () => {
    await pressButton('Wednesday, January 6, 2027, Done');

    expect(screen.getByLabelText('Current streak: 1')).toBeOnTheScreen();
  });

  it('shows a missed date three days back as read-only', () => {
    const label = 'Tuesday, January 5, 2027, Missed';

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: label })).toBeNull();
  });

  it('shows no missed date before the habit was created', async () => {
    await pressButton('Previous month');

    expect(screen.getAllByLabelText(/December \d+, 2026, Not started/)).toHaveLength(31);
  });
});

describe('pausing a habit', () => {
  it('removes it from Today', async () => {
    await openHabitHistory();

    await pressButton('Pause habit');
    await restartApp(device);

    expect(screen.getByText(/^Nothing is planned for today/)).toBeOnTheScreen();
  });

  it('keeps the check-in of the same date in the streak', async () => {
    await openHabitHistory();
    await pressControl('checkbox', 'Walk, Today, Not done yet');

    await pressButton('Pause habit');

    expect(screen.getByLabelText('Current streak: 3')).toBeOnTheScreen();
  });

  it('marks no paused date as missed', async () => {
    await openHabitHistory();
    await pressButton('Pause habit');

    await resumeAppAt('2027-01-20T09:00Z');

    expect(listMissedDates(device.store)).toEqual(['2027-01-05']);
  });

  it('continues the streak after a resume', async () => {
    await openHabitHistory();
    await pressButton('Pause habit');
    await resumeAppAt('2027-01-20T09:00Z');

    await pressButton('Resume habit');
    await pressControl('checkbox', 'Walk, Today, Not done yet');

    expect(screen.getByLabelText('Current streak: 3')).toBeOnTheScreen();
  });

  it('refuses a resume while 20 habits are active', async () => {
    setHabitPaused(device.store, habitId, true);
    await openHabitHistory();
    times(20, () => insertHabit(device.store));

    await pressButton('Resume habit');

    expect(screen.getByText(/up to 20 active habits/)).toBeOnTheScreen();
    expect(screen.getByText('This habit is paused')).toBeOnTheScreen();
  });
});

describe('deleting a habit', () => {
  beforeEach(async () => {
    await openHabitHistory();
    await pressButton('Delete habit');
  });

  it('keeps the habit when the confirmation is cancelled', async () => {
    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Walk' })).toBeOnTheScreen();
  });

  it('returns to the list without the habit after the confirmation', async () => {
    await pressButton('Delete');

    expect(screen.getByText('Start with one small habit')).toBeOnTheScreen();
  });
});

describe('habits in the weekly review', () => {
  beforeEach(async () => {
    await renderApp(device);
    await openTab('Journal');
    await pressButton('Weekly review');
  });

  it('counts the done and the scheduled dates through today', () => {
    expect(screen.getByLabelText(/^Walk, 3 of 5, Monday: Done, Tuesday: Missed/)).toBeOnTheScreen();
  });

  it('omits a habit from the weeks before it was created', async () => {
    await pressButton('Previous week');
    await pressButton('Previous week');

    expect(screen.queryByLabelText(/^Walk,/)).toBeNull();
  });
});
