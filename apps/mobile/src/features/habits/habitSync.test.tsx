import { deriveCheckInId, type HabitData, type SyncRecord } from '@portico/core';
import { act, screen } from '@testing-library/react-native';

import { buildHabit, insertHabit } from '../../../test/builders/habit';
import { flushUpdates } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { getHabit } from '../../db/habitRepository';
import * as openLocalStoreModule from '../../db/openLocalStore';
import { putRecords } from '../../db/recordRepository';

let device: TestDevice;
let habitId: string;

beforeEach(async () => {
  device = createTestDevice();
  habitId = insertHabit(device.store, { followUpTime: '21:00' });
  // The app shares `device.store`, so it observes the writes of `applyPulledRecord`.
  jest.spyOn(openLocalStoreModule, 'openLocalStore').mockReturnValueOnce(device.store);
  await renderApp(device);
});

async function applyPulledRecord(record: Pick<SyncRecord, 'type' | 'id' | 'data'>): Promise<void> {
  const version = { updatedAt: Date.now(), baseUpdatedAt: null, deleted: record.data === null };
  act(() => putRecords(device.store, [{ ...record, ...version } as SyncRecord], 'synced'));
  await flushUpdates();
}

function applyPulledHabit(data: HabitData | null): Promise<void> {
  return applyPulledRecord({ type: 'habit', id: habitId, data });
}

describe('a check-in from another device', () => {
  beforeEach(() =>
    applyPulledRecord({
      type: 'checkIn',
      id: deriveCheckInId(habitId, '2027-01-08'),
      data: { habitId, date: '2027-01-08', state: 'done' },
    }),
  );

  it('appears on Today', () => {
    expect(screen.getByRole('checkbox', { name: 'Evening review' })).toBeChecked();
  });

  it('cancels the follow-up of its date only', async () => {
    const pendingIds = await device.notificationScheduler.listPendingIds();

    expect(pendingIds).not.toContain(`followUp:${habitId}:2027-01-08`);
    expect(pendingIds).toContain(`followUp:${habitId}:2027-01-09`);
  });
});

describe('a change from another device while the editor is open', () => {
  beforeEach(async () => {
    await pressButton('All habits');
    await pressButton(/^Evening review,/);
    await pressButton('Edit');
  });

  it('is kept in the fields that were not edited here', async () => {
    await enterText('Name', 'Night review');
    await applyPulledHabit(buildHabit({ days: [1, 3], followUpTime: '22:00' }));

    await pressButton('Save');

    expect(getHabit(device.store, habitId)).toMatchObject({
      name: 'Night review',
      days: [1, 3],
      followUpTime: '22:00',
    });
  });

  it('does not replace the days that were edited here', async () => {
    await pressControl('radio', 'Weekends');
    await applyPulledHabit(buildHabit({ days: [1, 3, 5] }));

    await pressButton('Save');

    expect(getHabit(device.store, habitId)?.days).toEqual([0, 6]);
  });

  it('does not disable the confirmation before discarding', async () => {
    await enterText('Name', 'Night review');
    await applyPulledHabit(buildHabit({ days: [1, 3] }));

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('does not clear the form when it is a deletion', async () => {
    await applyPulledHabit(null);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evening review');
  });
});
