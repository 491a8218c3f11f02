import type { PullResponse, SyncRecord } from '@portico/core';
import { createStore } from 'zustand/vanilla';

import { hasApiErrorCode } from '../../api/ApiError';
import type { ApiSession } from '../../api/ApiSession';
import { pullPage } from '../../api/syncApi';
import { getDeviceValue, setDeviceValue } from '../../db/deviceValueRepository';
import type { LocalStore } from '../../db/LocalStore';
import { readPushBatch } from '../../db/syncQueueRepository';
import {
  applyConflictWinners,
  applyPulledPage,
  applyPushResults,
  applySkippedRecords,
  HAS_SKIPPED_RECORDS,
  LAST_SYNCED_AT,
  type LostConflict,
  queueFullSync,
  SYNC_CURSOR,
  SYNC_DEVICE_ID,
} from '../../db/syncRepository';
import { logWarning } from '../../logger';
import type { AccountService } from '../account/AccountService';
import { sendPushBatch } from './sendPushBatch';

export interface SyncProgress {
  phase: 'idle' | 'push' | 'pull';
  /** The number of records transferred in this phase. */
  recordCount: number;
}

const IDLE_PROGRESS: SyncProgress = { phase: 'idle', recordCount: 0 };

function toRecordKey({ type, id }: SyncRecord): string {
  return `${type}:${id}`;
}

/**
 * Exchanges records with the server. Each batch and page is one transaction, so a sync can stop
 * at any request, and the JS thread is free between them. `SyncScheduler` decides when it runs.
 */
export class SyncEngine {
  readonly progressStore = createStore<SyncProgress>(() => IDLE_PROGRESS);
  private activeSync: Promise<number> | null = null;

  constructor(
    private readonly store: LocalStore,
    private readonly accountService: AccountService,
  ) {}

  /** Makes one attempt and resolves with its completion time. Concurrent calls share it. */
  syncRecords(): Promise<number> {
    this.activeSync ??= this.runSync().finally(() => {
      this.activeSync = null;
      this.progressStore.setState(IDLE_PROGRESS);
    });
    return this.activeSync;
  }

  private async runSync(): Promise<number> {
    const session = this.accountService.getSession();
    await this.accountService.resolveDeletionRequest();
    try {
      await this.exchangeRecords(session);
    } catch (error) {
      if (!hasApiErrorCode(error, 'cursor_invalid')) {
        throw error;
      }
      queueFullSync(this.store);
      await this.exchangeRecords(session);
    }
    const syncedAt = Date.now();
    setDeviceValue(this.store, LAST_SYNCED_AT, syncedAt);
    return syncedAt;
  }

  private async exchangeRecords(session: ApiSession): Promise<void> {
    // Only a cursor reveals that a restore lost acknowledged records, so every push carries one.
    if (getDeviceValue(this.store, SYNC_CURSOR) === null) {
      await this.pullChanges(session);
    }
    const lostConflicts = await this.pushChanges(session);
    await this.pullChanges(session, lostConflicts);
    // Losing text is replaced only once its conflict copy is pulled, so a restore cannot erase it.
    applyConflictWinners(this.store, lostConflicts);
    if (getDeviceValue(this.store, HAS_SKIPPED_RECORDS)) {
      await this.pullSkippedRecords(session);
    }
  }

  /** Makes one pass over the queue, so a record that changes continually cannot delay the pull. */
  private async pushChanges(session: ApiSession): Promise<LostConflict[]> {
    const { store } = this;
    const path = getDeviceValue(store, LAST_SYNCED_AT) === null ? '/auth/guest-merge' : '/sync';
    const deviceId = getDeviceValue(store, SYNC_DEVICE_ID);
    const cursor = getDeviceValue(store, SYNC_CURSOR);
    const lostConflicts: LostConflict[] = [];
    let recordCount = 0;
    let batch = readPushBatch(store);
    while (batch) {
      const { records, lastRowId } = batch;
      const results = await sendPushBatch(session, path, { deviceId, cursor, records });
      lostConflicts.push(...applyPushResults(store, records, results));
      const invalidResults = results.filter(({ status }) => status === 'invalid');
      if (invalidResults.length > 0) {
        logWarning('Rejected records were removed from the sync queue', invalidResults);
      }
      recordCount += records.length;
      this.progressStore.setState({ phase: 'push', recordCount });
      batch = readPushBatch(store, lastRowId);
    }
    return lostConflicts;
  }

  /** A pull skips pending records, so it updates the winners of `lostConflicts` instead. */
  private async pullChanges(
    session: ApiSession,
    lostConflicts: LostConflict[] = [],
  ): Promise<void> {
    const conflictsByKey = new Map(
      lostConflicts.map((conflict) => [toRecordKey(conflict.winner), conflict]),
    );
    let recordCount = 0;
    let hasMore = true;
    while (hasMore) {
      const page = await pullPage(session, getDeviceValue(this.store, SYNC_CURSOR));
      applyPulledPage(this.store, page);
      for (const record of page.records) {
        const conflict = conflictsByKey.get(toRecordKey(record));
        if (conflict) {
          conflict.winner = record;
        }
      }
      recordCount += page.records.length;
      this.progressStore.setState({ phase: 'pull', recordCount });
      hasMore = page.hasMore;
    }
  }

  /** Reads the account from the start. Resetting the stored cursor instead could hide a restore. */
  private async pullSkippedRecords(session: ApiSession): Promise<void> {
    let page: PullResponse | undefined;
    do {
      page = await pullPage(session, page?.cursor ?? null);
      applySkippedRecords(this.store, page.records);
    } while (page.hasMore);
    setDeviceValue(this.store, HAS_SKIPPED_RECORDS, false);
  }
}
