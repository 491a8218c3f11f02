import { MAX_JOURNAL_BODY_LENGTH, RECORD_TYPES } from '@portico/core';
import times from 'lodash/times';
import { describe, expect, it, vi } from 'vitest';

import { buildRecordOfEachType } from '../../../../api/test/recordBuilders';
import {
  completeBackfill,
  insertCheckIn,
  insertHabit,
  listMissedDates,
} from '../../../test/builders/habit';
import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { syncClients } from '../../../test/sync/createSyncClient';
import { deliverRequest, dropRequest } from '../../../test/sync/RequestInterceptor';
import { setUpClient, setUpClientPair } from '../../../test/sync/setUpClients';
import { listEntryBodies, listLiveRecords } from '../../../test/sync/storeContents';
import { isCheckInDone } from '../../db/checkInRepository';
import type { LocalStore } from '../../db/LocalStore';
import { deleteRecord, putRecords } from '../../db/recordRepository';
import type { SyncProgress } from './SyncEngine';

function insertRecordOfEachType(store: LocalStore): void {
  putRecords(store, buildRecordOfEachType(), 'pending');
}

describe('syncRecords', () => {
  it('transfers a record of every type', async () => {
    const { first, second } = await setUpClientPair();
    insertRecordOfEachType(first.store);

    await syncClients(first, second);

    const records = listLiveRecords(second.store);
    expect(records.map(({ type }) => type)).toEqual(RECORD_TYPES.toSorted());
    expect(records).toEqual(listLiveRecords(first.store));
  });

  it('transfers the deletion of a record of every type', async () => {
    const { first, second } = await setUpClientPair();
    insertRecordOfEachType(first.store);
    await syncClients(first, second);

    listLiveRecords(second.store).forEach(({ type, id }) => deleteRecord(second.store, type, id));
    await syncClients(first, second);

    expect(listLiveRecords(first.store)).toEqual([]);
  });

  it('replaces a later missed check-in with the done check-in of another device', async () => {
    const { first, second } = await setUpClientPair();
    const date = '2027-01-08';
    const habitId = insertHabit(first.store, { fromDate: date });
    await syncClients(first, second);
    insertCheckIn(first.store, habitId, date);
    completeBackfill(second.store, '2027-01-09');
    expect(listMissedDates(second.store)).toEqual([date]);

    await syncClients(second, first);

    for (const { store } of [first, second]) {
      expect(isCheckInDone(store, { habitId, date })).toBe(true);
      expect(listMissedDates(store)).toEqual([]);
    }
  });

  it('transfers 500 entries of 20,000 multi-byte characters', async () => {
    const { server, first, second } = await setUpClientPair();
    const body = '徳'.repeat(MAX_JOURNAL_BODY_LENGTH);
    times(500, () => insertJournalEntry(first.store, { body }));

    await syncClients(first, second);

    expect(listEntryBodies(second.store).filter((text) => text === body).length).toBe(500);
    expect(server.logLines.join()).not.toContain('"status":413');
  });

  it('reports progress after each batch and page', async () => {
    const { client } = await setUpClient();
    times(600, () => insertJournalEntry(client.store));
    const progressLog: SyncProgress[] = [];
    client.engine.progressStore.subscribe((progress) => progressLog.push(progress));

    await client.engine.syncRecords();

    expect(progressLog).toEqual([
      { phase: 'push', recordCount: 500 },
      { phase: 'push', recordCount: 600 },
      { phase: 'pull', recordCount: 250 },
      { phase: 'pull', recordCount: 500 },
      { phase: 'pull', recordCount: 600 },
      { phase: 'idle', recordCount: 0 },
    ]);
  });

  it('resumes an interrupted pull after its last committed page', async () => {
    const { first, second } = await setUpClientPair();
    times(300, () => insertJournalEntry(first.store));
    await first.engine.syncRecords();
    second.interceptor.handlerQueue = [deliverRequest, dropRequest];
    await expect(second.engine.syncRecords()).rejects.toThrow('Network Error');
    const previousPullCount = second.interceptor.countRequests('GET /sync');

    await second.engine.syncRecords();

    expect(listEntryBodies(second.store)).toHaveLength(300);
    expect(second.interceptor.countRequests('GET /sync')).toBe(previousPullCount + 1);
  });

  it('does not rewrite its own records when it pulls them', async () => {
    const { client } = await setUpClient();
    insertJournalEntry(client.store);
    const handleChange = vi.fn();
    client.store.subscribeToChanges(['journalEntry'], handleChange);

    await client.engine.syncRecords();

    expect(handleChange).not.toHaveBeenCalled();
  });

  it('shares one attempt between concurrent calls', async () => {
    const { client } = await setUpClient();
    insertJournalEntry(client.store);

    await Promise.all([client.engine.syncRecords(), client.engine.syncRecords()]);

    expect(client.interceptor.countRequests('POST /sync')).toBe(1);
  });
});
