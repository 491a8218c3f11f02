import { act, screen } from '@testing-library/react-native';

import { insertHabit } from '../../../test/builders/habit';
import { flushUpdates } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { enterText, pressButton } from '../../../test/interactions';
import { notificationSystem } from '../../../test/mocks/expoNotifications';
import { renderApp } from '../../../test/renderApp';
import { listDoneCheckIns } from '../../db/checkInRepository';
import { setDeviceValue } from '../../db/deviceValueRepository';
import { listJournalDrafts } from '../../db/journalDraftRepository';
import { updateSettings } from '../../db/settingsRepository';
import { createExpoNotificationScheduler } from '../../platform/notificationScheduler';
import { APP_LOCK_PREFERENCE } from '../appLock/appLockPreference';

jest.mock('expo-notifications', () =>
  jest.requireActual<object>('../../../test/mocks/expoNotifications'),
);

let device: TestDevice;
let habitReminderId: string;

function launchApp(): Promise<void> {
  return renderApp({ ...device, notificationScheduler: createExpoNotificationScheduler() });
}

beforeEach(async () => {
  device = createTestDevice();
  updateSettings(device.store, { morningTime: '07:00', eveningTime: '21:00' });
  habitReminderId = `habit:${insertHabit(device.store, { reminderTime: '22:00' })}:2027-01-08`;
  await launchApp();
});

async function respondWhileRunning(id: string, action?: string): Promise<void> {
  act(() => notificationSystem.respondToNotification(id, action));
  await flushUpdates();
}

async function respondWhileTerminated(id: string, action?: string): Promise<void> {
  screen.unmount();
  notificationSystem.respondToNotification(id, action);
  await launchApp();
}

function listDoneDates(): string[] {
  return listDoneCheckIns(device.store, '2027-01-01', '2027-01-31').map(({ date }) => date);
}

describe.each([
  ['running', respondWhileRunning],
  ['terminated', respondWhileTerminated],
])('notification response with the app %s', (_appState, respondToNotification) => {
  it.each([
    ['morning', 'Morning'],
    ['evening', 'Evening'],
  ])('opens the %s editor', async (id, expectedType) => {
    await respondToNotification(id);

    expect(screen.getByRole('radio', { name: expectedType })).toBeChecked();
  });

  it('opens the evening editor of the previous date at 00:10', async () => {
    jest.setSystemTime(new Date('2027-01-09T00:10Z'));

    await respondToNotification('evening');

    expect(screen.getByText('Friday, January 8, 2027')).toBeVisible();
  });

  it('opens Habits for a habit reminder', async () => {
    await respondToNotification(habitReminderId);

    expect(screen.getByRole('button', { name: 'New habit' })).toBeVisible();
  });

  it('records the previous date for Done at 00:10', async () => {
    jest.setSystemTime(new Date('2027-01-09T00:10Z'));

    await respondToNotification(habitReminderId, 'done');

    expect(listDoneDates()).toEqual(['2027-01-08']);
  });

  it('refuses Done three days later with a message', async () => {
    jest.setSystemTime(new Date('2027-01-11T09:00Z'));

    await respondToNotification(habitReminderId, 'done');

    expect(listDoneDates()).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(/out of date/);
  });
});

describe('notification response', () => {
  it('is not handled again at the next launch', async () => {
    await respondWhileRunning('evening');

    screen.unmount();
    await launchApp();

    expect(screen.getByTestId('daily-quote')).toBeVisible();
  });

  it('keeps the draft of the editor that it replaces', async () => {
    await pressButton('Reflect');
    await enterText('Your entry', 'Unfinished');

    await respondWhileRunning('evening');

    expect(listJournalDrafts(device.store)).toMatchObject([
      { values: { type: 'morning', body: 'Unfinished' } },
    ]);
  });

  it('does not bypass the app lock', async () => {
    setDeviceValue(device.store, APP_LOCK_PREFERENCE, { isEnabled: true, timeoutMinutes: 1 });
    device.deviceSecurity.outcome = 'failed';

    await respondWhileTerminated('evening');

    expect(screen.getByText('Portico is locked')).toBeVisible();
    expect(screen.queryByLabelText('Your entry')).toBeNull();
  });
});
