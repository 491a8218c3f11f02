import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { InMemoryNotificationScheduler } from '../../../dev/preview/InMemoryNotificationScheduler';
import { insertCheckIn, insertHabit } from '../../../test/builders/habit';
import { flushUpdates } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { failInsertsInto } from '../../../test/database';
import { TIME_PICKER_LABEL } from '../../../test/fakes/FakeTimePicker';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { listHabits } from '../../db/habitRepository';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function openHabitList(): Promise<void> {
  await renderApp(device);
  await pressButton('All habits');
}

async function startNewHabit(name: string): Promise<void> {
  await openHabitList();
  await pressButton('New habit');
  await enterText('Name', name);
}

async function enableTime(switchLabel: 'Reminder' | 'Follow-up', time: string): Promise<void> {
  await pressControl('switch', switchLabel);
  await pressButton(new RegExp(`^${switchLabel} time,`));
  await enterText(TIME_PICKER_LABEL, time);
}

describe('saving a habit', () => {
  it('stores every field', async () => {
    await startNewHabit(' Walk ');
    await pressControl('radio', 'Weekends');
    await pressControl('checkbox', 'Wednesday');
    await enableTime('Reminder', '07:15');
    await enableTime('Follow-up', '19:45');

    await pressButton('Save');

    expect(listHabits(device.store)).toMatchObject([
      { name: 'Walk', days: [0, 3, 6], reminderTime: '07:15', followUpTime: '19:45' },
    ]);
  });

  it('adds a starter routine to the list', async () => {
    await openHabitList();
    await pressButton('Go without one comfort');

    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: 'Go without one comfort, Mon, Wed, Fri, No streak yet' }),
    ).toBeOnTheScreen();
  });

  it('shows the reminder time in 12-hour form on a 12-hour device', async () => {
    device.deviceLocale = { ...device.deviceLocale, uses24HourClock: false };
    await startNewHabit('Walk');
    await enableTime('Reminder', '19:15');

    await pressButton('Save');

    expect(screen.getByText('Every day · 7:15 PM')).toBeOnTheScreen();
  });

  it('creates one habit on a double tap', async () => {
    await startNewHabit('Walk');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(screen.getAllByRole('button', { name: /^Walk,/ })).toHaveLength(1);
  });

  it('keeps a streak of 6 when Monday, Wednesday and Friday change to daily', async () => {
    const habitId = insertHabit(device.store, { fromDate: '2026-12-25', days: [1, 3, 5] });
    for (const date of [
      '2026-12-25',
      '2026-12-28',
      '2026-12-30',
      '2027-01-01',
      '2027-01-04',
      '2027-01-06',
    ]) {
      insertCheckIn(device.store, habitId, date);
    }
    await openHabitList();
    await pressButton(/^Evening review,/);
    await pressButton('Edit');

    await pressControl('radio', 'Every day');
    await pressButton('Save');
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: 'Evening review, Every day, 6-day streak' }),
    ).toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  beforeEach(async () => {
    device.notificationScheduler = new InMemoryNotificationScheduler('requestable');
    await startNewHabit('Walk');
  });

  it.each(['Reminder', 'Follow-up'])(
    'is requested after saving with %s on',
    async (switchLabel) => {
      await pressControl('switch', switchLabel);

      await pressButton('Save');

      await expect(device.notificationScheduler.getPermission()).resolves.toBe('granted');
    },
  );

  it('is not requested after saving without a time', async () => {
    await pressButton('Save');

    await expect(device.notificationScheduler.getPermission()).resolves.toBe('requestable');
  });
});

describe('a refused save', () => {
  function expectFormKept(name: string, message: string | RegExp): void {
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
    expect(listHabits(device.store).map((habit) => habit.name)).not.toContain(name.trim());
  }

  it.each([
    ['blank', '   ', 'Give your habit a name.'],
    ['61-character', 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ])('reports a %s name and keeps the form', async (_description, name, expectedMessage) => {
    await startNewHabit(name);

    await pressButton('Save');

    expectFormKept(name, expectedMessage);
  });

  it('reports an empty selection of days and keeps the form', async () => {
    await startNewHabit('Walk');
    await pressControl('radio', 'Weekends');
    await pressControl('checkbox', 'Saturday');
    await pressControl('checkbox', 'Sunday');

    await pressButton('Save');

    expectFormKept('Walk', 'Choose at least one day.');
  });

  it('reports a follow-up that is not after its reminder and keeps the form', async () => {
    await startNewHabit('Walk');
    await enableTime('Reminder', '21:00');
    await enableTime('Follow-up', '21:00');

    await pressButton('Save');

    expectFormKept('Walk', 'Choose a follow-up time after your reminder.');
  });

  it('clears the follow-up error when the reminder is turned off', async () => {
    await startNewHabit('Walk');
    await enableTime('Reminder', '21:00');
    await enableTime('Follow-up', '21:00');
    await pressButton('Save');

    await pressControl('switch', 'Reminder');

    expect(screen.queryByText('Choose a follow-up time after your reminder.')).toBeNull();
  });

  it('reports a 21st active habit and keeps the form', async () => {
    times(20, () => insertHabit(device.store));
    await startNewHabit('Walk');

    await pressButton('Save');

    expectFormKept('Walk', 'You can have up to 20 active habits. Pause or delete one first.');
  });

  it('reports a failed write and keeps the form', async () => {
    silenceWarnings();
    await startNewHabit('Walk');
    failInsertsInto(device.store, 'habits');

    await pressButton('Save');

    expectFormKept('Walk', /couldn’t be saved/);
  });

  it.each([
    ['es', 'Agregar hábito', 'Guardar', 'Ponle un nombre a tu hábito.'],
    ['pt', 'Criar hábito', 'Salvar', 'Dê um nome ao seu hábito.'],
  ] as const)(
    'is reported in language %s',
    async (language, addLabel, saveLabel, expectedMessage) => {
      await renderApp(createTestDevice({ language }));
      await pressButton(addLabel);

      await pressButton(saveLabel);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});

describe('Back in the editor', () => {
  it('closes an unchanged form without a question', async () => {
    await startNewHabit('');

    await pressButton('Back');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('keeps the typed name when the discard is cancelled', async () => {
    await startNewHabit('Walk');

    await pressButton('Back');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Walk');
  });

  it('closes without saving when the discard is confirmed', async () => {
    await startNewHabit('Walk');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('Start with one small habit')).toBeOnTheScreen();
  });
});
