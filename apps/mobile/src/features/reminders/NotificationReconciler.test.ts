import { InMemoryNotificationScheduler } from '../../../dev/preview/InMemoryNotificationScheduler';
import { buildHabit, insertCheckIn, insertHabit } from '../../../test/builders/habit';
import { flushUpdates } from '../../../test/clock';
import { createTestStore } from '../../../test/database';
import type { LocalStore } from '../../db/LocalStore';
import { saveRecord } from '../../db/recordRepository';
import { createI18n } from '../../i18n/createI18n';
import { NotificationReconciler } from './NotificationReconciler';

let store: LocalStore;
let scheduler: InMemoryNotificationScheduler;
let reconciler: NotificationReconciler;
let habitId: string;

async function reconcileAt(isoTime: string): Promise<void> {
  jest.setSystemTime(new Date(isoTime));
  reconciler.reconcileNotifications();
  await flushUpdates();
}

function isFollowUpPending(): boolean {
  return scheduler.pendingNotifications.has(`followUp:${habitId}:2027-01-08`);
}

beforeEach(async () => {
  store = createTestStore();
  scheduler = new InMemoryNotificationScheduler('granted');
  reconciler = new NotificationReconciler(store, scheduler, createI18n('en'));
  habitId = insertHabit(store, { followUpTime: '21:00' });
  await reconcileAt('2027-01-08T09:00Z');
});

describe('a 21:00 follow-up that the system has not delivered', () => {
  it('stays pending at 21:05', async () => {
    await reconcileAt('2027-01-08T21:05Z');

    expect(isFollowUpPending()).toBe(true);
  });

  it('is cancelled by a check-in at 21:05', async () => {
    insertCheckIn(store, habitId, '2027-01-08');

    await reconcileAt('2027-01-08T21:05Z');

    expect(isFollowUpPending()).toBe(false);
  });

  it('is cancelled when its time changes to one that has passed', async () => {
    saveRecord(store, 'habit', habitId, buildHabit({ followUpTime: '08:00' }));

    await reconcileAt('2027-01-08T09:05Z');

    expect(isFollowUpPending()).toBe(false);
  });

  it('is cancelled in a time zone where 21:00 has passed', async () => {
    setTimeZone('Asia/Tokyo');

    await reconcileAt('2027-01-08T22:00+09:00');

    expect(isFollowUpPending()).toBe(false);
  });
});

describe('an unchanged plan', () => {
  it('is not scheduled again', async () => {
    const scheduleSpy = jest.spyOn(scheduler, 'scheduleNotification');

    await reconcileAt('2027-01-08T09:05Z');

    expect(scheduleSpy).not.toHaveBeenCalled();
  });
});
