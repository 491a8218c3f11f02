import { screen } from '@testing-library/react-native';

import { resumeAppAt } from '../../../test/appState';
import { insertCheckIn, insertHabit, listMissedDates } from '../../../test/builders/habit';
import { advanceTime } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { failInsertsInto } from '../../../test/database';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { listDoneCheckIns } from '../../db/checkInRepository';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function openHabitList(): Promise<void> {
  await renderApp(device);
  await pressButton('All habits');
}

describe('check-in toggle on Today', () => {
  beforeEach(async () => {
    insertHabit(device.store, { name: 'Walk' });
    insertHabit(device.store, { name: 'Swim', days: [6] });
    await renderApp(device);
  });

  it('is absent for a habit that is not scheduled today', () => {
    expect(screen.queryByRole('checkbox', { name: 'Swim' })).toBeNull();
  });

  it('stays checked after a restart', async () => {
    await pressControl('checkbox', 'Walk');

    await restartApp(device);

    expect(screen.getByRole('checkbox', { name: 'Walk' })).toBeChecked();
  });

  it('plays haptic feedback', async () => {
    await pressControl('checkbox', 'Walk');

    expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('undoes the check-in on a second press', async () => {
    await pressControl('checkbox', 'Walk');

    await pressControl('checkbox', 'Walk');

    expect(screen.getByRole('checkbox', { name: 'Walk' })).not.toBeChecked();
  });

  it('is unchecked on the next date', async () => {
    await pressControl('checkbox', 'Walk');

    await resumeAppAt('2027-01-09T09:00Z');

    expect(screen.getByRole('checkbox', { name: 'Walk' })).not.toBeChecked();
  });

  it('reports a failed write', async () => {
    silenceWarnings();
    failInsertsInto(device.store, 'check_ins');

    await pressControl('checkbox', 'Walk');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Walk' })).not.toBeChecked();
  });
});

describe('check-in window', () => {
  it('restores the streak when yesterday is checked in', async () => {
    insertCheckIn(
      device.store,
      insertHabit(device.store, { fromDate: '2027-01-06' }),
      '2027-01-06',
    );
    await openHabitList();

    await pressControl('checkbox', 'Evening review, Thursday, January 7, Missed');

    expect(screen.getByRole('button', { name: /2-day streak/ })).toBeOnTheScreen();
  });

  it('disables a date before the habit existed', async () => {
    insertHabit(device.store, { fromDate: '2027-01-08' });

    await openHabitList();

    expect(screen.getByRole('checkbox', { name: /January 7, Not started/ })).toBeDisabled();
  });

  it('accepts 27, 28 and 29 March at 00:30 in Madrid after the 23-hour day', async () => {
    setTimeZone('Europe/Madrid');
    jest.setSystemTime(new Date('2027-03-29T00:30+02:00'));
    insertHabit(device.store, { fromDate: '2027-03-01' });
    await openHabitList();

    for (const label of [/Saturday, March 27/, /Sunday, March 28/, /, Today,/]) {
      await pressControl('checkbox', label);
    }

    const checkIns = listDoneCheckIns(device.store, '2027-03-01', '2027-03-31');
    expect(checkIns.map(({ date }) => date)).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
  });
});

describe('missed check-in', () => {
  beforeEach(async () => {
    insertHabit(device.store, { fromDate: '2027-01-07' });
    await openHabitList();
  });

  it('is written at launch', () => {
    expect(listMissedDates(device.store)).toEqual(['2027-01-07']);
  });

  it('is written on return to the foreground', async () => {
    await resumeAppAt('2027-01-09T09:00Z');

    expect(listMissedDates(device.store)).toEqual(['2027-01-07', '2027-01-08']);
  });

  it('is replaced by a late check-in', async () => {
    await pressControl('checkbox', /January 7, Missed/);

    expect(listMissedDates(device.store)).toEqual([]);
  });

  it('is written again after an undo', async () => {
    await pressControl('checkbox', /January 7, Missed/);

    await pressControl('checkbox', /January 7, Done/);
    await advanceTime(1000);

    expect(listMissedDates(device.store)).toEqual(['2027-01-07']);
  });

  it('is absent for today after the device date moves forward and back', async () => {
    await resumeAppAt('2027-01-12T09:00Z');

    await resumeAppAt('2027-01-08T09:05Z');

    expect(listMissedDates(device.store)).toEqual(['2027-01-07']);
    expect(screen.getByRole('checkbox', { name: /Today, Not done yet/ })).toBeEnabled();
  });
});
