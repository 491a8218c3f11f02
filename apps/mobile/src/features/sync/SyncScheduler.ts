import { RECORD_TYPES, type RecordType } from '@portico/core';
import {
  focusManager,
  onlineManager,
  type QueryClient,
  QueryObserver,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import difference from 'lodash/difference';
import throttle from 'lodash/throttle';

import { ApiError } from '../../api/ApiError';
import { SessionEndedError } from '../../api/ApiSession';
import type { LocalStore } from '../../db/LocalStore';
import { countUnsyncedRecords } from '../../db/syncQueueRepository';
import { logWarning } from '../../logger';
import type { SyncEngine } from './SyncEngine';

const INITIAL_BACKOFF_DELAY_MS = 2000;
const MAX_BACKOFF_DELAY_MS = 5 * 60_000;
const EDIT_DELAY_MS = 1000;
const POSITION_DELAY_MS = 30_000;

/** These change every few seconds while the user reads or listens. */
const POSITION_TYPES: RecordType[] = ['bookProgress', 'episodeProgress'];

function logUnexpectedError(error: unknown): never {
  if (!(error instanceof ApiError || error instanceof SessionEndedError)) {
    logWarning('Sync failed', error);
  }
  throw error;
}

/** Runs the sync as a query, which pauses while offline and retries without limit. */
export class SyncScheduler {
  /** An observer with these options sees the state of the sync, and never starts one. */
  readonly queryOptions: QueryObserverOptions<number>;
  private readonly observer: QueryObserver<number>;
  private isQueueCheckDeferred = false;

  constructor(
    private readonly store: LocalStore,
    private readonly engine: Pick<SyncEngine, 'syncRecords'>,
    private readonly queryClient: QueryClient,
  ) {
    this.queryOptions = {
      queryKey: ['sync'],
      queryFn: () => engine.syncRecords().catch(logUnexpectedError),
      enabled: false,
      gcTime: Infinity,
      networkMode: 'online',
      retry: true,
      retryDelay: (retryCount) =>
        Math.min(INITIAL_BACKOFF_DELAY_MS * 2 ** retryCount, MAX_BACKOFF_DELAY_MS),
    };
    this.observer = new QueryObserver(queryClient, this.queryOptions);
  }

  /** Syncs now, after changes, on foreground and on reconnect. Returns a function that stops it. */
  startScheduling(): () => void {
    const syncChanges = (): void => this.syncPendingChanges();
    const scheduleEditSync = throttle(syncChanges, EDIT_DELAY_MS, { leading: false });
    const schedulePositionSync = throttle(syncChanges, POSITION_DELAY_MS, { leading: false });
    const unsubscribers = [
      this.store.subscribeToChanges(difference(RECORD_TYPES, POSITION_TYPES), scheduleEditSync),
      this.store.subscribeToChanges(POSITION_TYPES, schedulePositionSync),
      // Timers stop in the background, so pending changes are sent without their delay.
      focusManager.subscribe((isFocused) => (isFocused ? this.restartSync() : syncChanges())),
      onlineManager.subscribe((isOnline) => {
        if (isOnline) {
          this.restartSync();
        }
      }),
      this.observer.subscribe(({ fetchStatus }) => {
        if (fetchStatus === 'idle' && this.isQueueCheckDeferred) {
          scheduleEditSync();
        }
      }),
    ];
    this.restartSync();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      scheduleEditSync.cancel();
      schedulePositionSync.cancel();
      void this.queryClient.resetQueries({ queryKey: this.queryOptions.queryKey });
    };
  }

  /** Syncs without waiting for a backoff delay. Settles with the outcome of that one attempt. */
  syncNow(): Promise<number> {
    this.restartSync();
    return this.engine.syncRecords();
  }

  /** Cancels only the backoff: the new fetch shares an attempt that is already running. */
  restartSync(): void {
    void this.queryClient.cancelQueries({ queryKey: this.queryOptions.queryKey });
    void this.observer.refetch();
    // A shared attempt can be past its push.
    this.isQueueCheckDeferred = true;
  }

  /** Does nothing for pulled changes, and does not interrupt a running sync or its backoff. */
  private syncPendingChanges(): void {
    this.isQueueCheckDeferred = this.observer.getCurrentResult().fetchStatus !== 'idle';
    if (!this.isQueueCheckDeferred && countUnsyncedRecords(this.store).pendingCount > 0) {
      void this.observer.refetch();
    }
  }
}
