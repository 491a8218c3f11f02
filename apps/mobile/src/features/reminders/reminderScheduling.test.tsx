import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FAKE_PUSH_TOKEN } from '../../../dev/FakePushGateway';
import { resumeAppAt, setAppState } from '../../../test/appState';
import { insertHabit } from '../../../test/builders/habit';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { notificationSystem } from '../../../test/mocks/expoNotifications';
import { renderApp, restartApp } from '../../../test/renderApp';
import { getDeviceValue } from '../../db/deviceValueRepository';
import { listHabits } from '../../db/habitRepository';
import { updateSettings } from '../../db/settingsRepository';
import type { AppDependencies } from '../../platform/dependencies';
import { createExpoNotificationScheduler } from '../../platform/notificationScheduler';
import { PUSH_TOKEN } from './hooks/usePushRegistration';

jest.mock('expo-notifications', () =>
  jest.requireActual<object>('../../../test/mocks/expoNotifications'),
);

let device: AppDependencies & Pick<TestDevice, 'store'>;

beforeEach(() => {
  device = { ...createTestDevice(), notificationScheduler: createExpoNotificationScheduler() };
});

function listPendingTimes(): string[] {
  return [...notificationSystem.pendingRequests.values()]
    .filter(({ fireTime }) => Number.isFinite(fireTime))
    .map(({ fireTime }) => new Date(fireTime).toISOString().slice(0, 16))
    .sort();
}

function listTitlesDeliveredBy(isoTime: string): unknown[] {
  jest.setSystemTime(new Date(isoTime));
  return notificationSystem.listDelivered().map(({ content }) => content.title);
}

function toggleCheckIn(): Promise<void> {
  return pressControl('checkbox', /Evening review/);
}

describe('follow-up at 21:00', () => {
  beforeEach(async () => {
    insertHabit(device.store, { name: 'Evening review', followUpTime: '21:00' });
    await renderApp(device);
  });

  it('acceptance: arrives at 21:00 without a check-in', () => {
    expect(listTitlesDeliveredBy('2027-01-08T20:59Z')).toEqual([]);
    expect(listTitlesDeliveredBy('2027-01-08T21:00Z')).toEqual(['Evening review']);
  });

  it('acceptance: does not arrive after a check-in', async () => {
    await toggleCheckIn();

    expect(listTitlesDeliveredBy('2027-01-08T23:59Z')).toEqual([]);
  });

  it('stays pending for the next date after a check-in', async () => {
    await toggleCheckIn();

    expect(listPendingTimes()[0]).toBe('2027-01-09T21:00');
  });

  it('is restored when the check-in is undone', async () => {
    await toggleCheckIn();
    await toggleCheckIn();

    expect(listPendingTimes()[0]).toBe('2027-01-08T21:00');
  });

  it('is dismissed by a check-in after delivery', async () => {
    await resumeAppAt('2027-01-08T21:05Z');

    await toggleCheckIn();

    expect(notificationSystem.listDelivered()).toEqual([]);
  });

  it('has no duplicate after five launches', async () => {
    const expectedTimes = [...new Set(listPendingTimes())];

    for (let launchCount = 1; launchCount < 5; launchCount += 1) {
      await restartApp(device);
    }

    expect(listPendingTimes()).toEqual(expectedTimes);
  });

  it('keeps its wall-clock time after a time zone change', async () => {
    setTimeZone('America/Sao_Paulo');

    await resumeAppAt('2027-01-08T12:00Z');

    expect(listPendingTimes()[0]).toBe('2027-01-09T00:00');
  });

  it('follows a time zone change during use when the app enters the background', async () => {
    setTimeZone('America/Sao_Paulo');

    await setAppState('background');

    expect(listPendingTimes()[0]).toBe('2027-01-09T00:00');
  });

  it.each([
    ['paused', ['Pause habit']],
    ['deleted', ['Delete habit', 'Delete']],
  ])('is cancelled for every date when the habit is %s', async (_description, labels) => {
    for (const label of ['All habits', /^Evening review,/, ...labels]) {
      await pressButton(label);
    }

    expect(listPendingTimes()).toEqual([]);
  });

  it('is localized again after a language change', async () => {
    await pressButton('Settings');
    await pressButton(/^Language/);
    await pressControl('radio', 'Español');

    jest.setSystemTime(new Date('2027-01-08T21:00Z'));

    expect(notificationSystem.listDelivered()[0]?.content.body).toMatch(/^Aún no lo has marcado/);
  });
});

describe('20 daily habits with two times each', () => {
  beforeEach(async () => {
    updateSettings(device.store, { morningTime: '07:00', eveningTime: '22:00' });
    for (let minute = 10; minute < 30; minute += 1) {
      insertHabit(device.store, { reminderTime: `08:${minute}`, followUpTime: `20:${minute}` });
    }
    await renderApp(device);
  });

  it('stay within the pending limit of the platform', () => {
    expect(notificationSystem.pendingRequests.size).toBe(Platform.OS === 'ios' ? 60 : 300);
  });

  it('have all 40 notifications of the next 24 hours', () => {
    expect(listTitlesDeliveredBy('2027-01-09T09:00Z')).toEqual(Array(40).fill('Evening review'));
  });

  it('end with a notification that asks to open the app', () => {
    const requests = [...notificationSystem.pendingRequests.values()].filter(({ fireTime }) =>
      Number.isFinite(fireTime),
    );

    expect(
      requests.sort((first, second) => second.fireTime - first.fireTime)[0]?.request.content.body,
    ).toMatch(/^Open Portico/);
  });
});

describe('denied permission', () => {
  beforeEach(async () => {
    notificationSystem.permission = { granted: false, canAskAgain: false };
    await renderApp(device);
    await pressButton('All habits');
    await pressButton('New habit');
    await enterText('Name', 'Walk');
    await pressControl('switch', 'Reminder');
    await pressButton('Save');
  });

  async function grantInSystemSettings(): Promise<void> {
    notificationSystem.permission = { granted: true, canAskAgain: true };
    await resumeAppAt('2027-01-08T09:05Z');
  }

  it('acceptance: saves the habit and shows the banner', () => {
    expect(listHabits(device.store)).toMatchObject([
      { name: 'Walk', reminderTime: expect.any(String) as string },
    ]);
    expect(screen.getByText('Notifications are off')).toBeVisible();
  });

  it('shows the banner in Settings', async () => {
    await pressButton('Back');

    await pressButton('Settings');

    expect(screen.getByText('Notifications are off')).toBeVisible();
  });

  it('schedules nothing', () => {
    expect(listPendingTimes()).toEqual([]);
  });

  it('links the banner to the system settings', async () => {
    await pressButton('Open system settings');

    expect(device.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('clears the banner once permission is granted', async () => {
    await grantInSystemSettings();

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('schedules the saved reminder once permission is granted', async () => {
    await grantInSystemSettings();

    expect(listTitlesDeliveredBy('2027-01-09T09:05Z')).toEqual(['Walk']);
  });

  it('stores the push token once permission is granted', async () => {
    await grantInSystemSettings();

    expect(getDeviceValue(device.store, PUSH_TOKEN)).toBe(FAKE_PUSH_TOKEN);
  });
});

describe('exact alarm settings', () => {
  it('schedules the reminders again on return to the app', async () => {
    device.systemSettings.hasExactAlarmSettings = true;
    updateSettings(device.store, { morningTime: '07:00' });
    await renderApp(device);
    await pressButton('Settings');
    await pressButton('On-time reminders');
    await setAppState('background');
    const scheduleSpy = jest.spyOn(device.notificationScheduler, 'scheduleNotification');

    await setAppState('active');

    expect(scheduleSpy).toHaveBeenCalledWith(expect.objectContaining({ id: 'morning' }));
  });
});

describe('onboarding', () => {
  it('schedules the daily reminders after the permission prompt', async () => {
    notificationSystem.permission = { granted: false, canAskAgain: true };
    await renderApp({
      ...createTestDevice({ isOnboarded: false }),
      notificationScheduler: device.notificationScheduler,
    });

    for (const label of ['Continue', 'Continue', 'Allow notifications']) {
      await pressButton(label);
    }

    expect([...notificationSystem.pendingRequests.keys()]).toEqual(['morning', 'evening']);
  });
});
