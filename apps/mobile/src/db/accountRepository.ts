import type { SessionEndReason } from '../api/ApiSession';
import { ERASURE_STAGE } from './accountErasureRepository';
import { defineDeviceValue, getDeviceValue, setDeviceValue } from './deviceValueRepository';
import { ACCOUNT, type Account } from './identityRepository';
import type { LocalStore } from './LocalStore';
import { IS_ONBOARDED } from './settingsRepository';
import { dequeueUnsyncedTombstones, markTombstonesUnsynced } from './syncQueueRepository';
import {
  HAS_SKIPPED_RECORDS,
  LAST_SYNCED_AT,
  queueFullSync,
  SYNC_CURSOR,
  SYNC_DEVICE_ID,
} from './syncRepository';

/** The account that the local records belong to. Unlike `ACCOUNT`, it outlasts a sign-out. */
export const DATA_OWNER = defineDeviceValue<Account | null>('dataOwner', null);

/** True after a session ended without the user signing out. */
export const IS_SESSION_EXPIRED = defineDeviceValue('isSessionExpired', false);

export interface OwnerConflict {
  /** `recreatedAccount`: the owner's account was deleted or lost, and its email has a new one. */
  kind: 'otherEmail' | 'recreatedAccount';
  ownerEmail: string;
}

/** Returns why the local records must not be uploaded to `account` unasked, or null if they may. */
export function findOwnerConflict(store: LocalStore, account: Account): OwnerConflict | null {
  const owner = getDeviceValue(store, DATA_OWNER);
  if (!owner || owner.userId === account.userId) {
    return null;
  }
  const kind = owner.email === account.email ? 'recreatedAccount' : 'otherEmail';
  return { kind, ownerEmail: owner.email };
}

function dequeueGuestTombstones(store: LocalStore): void {
  // An imported record has a baseUpdatedAt even on a device that has never synced.
  if (!getDeviceValue(store, DATA_OWNER)) {
    markTombstonesUnsynced(store);
  }
  const tombstoneCount = dequeueUnsyncedTombstones(store);
  // The pulls of an earlier session skipped these records while they were pending.
  if (tombstoneCount > 0 && getDeviceValue(store, SYNC_CURSOR) !== null) {
    setDeviceValue(store, HAS_SKIPPED_RECORDS, true);
  }
}

/** Assigns the local records to `account`. Throws if they belong to another email. */
export function saveSignIn(store: LocalStore, account: Account, deviceId: string): void {
  const conflict = findOwnerConflict(store, account);
  if (conflict?.kind === 'otherEmail') {
    throw new Error('The local records belong to another email and must be erased first');
  }
  store.runTransaction([], () => {
    dequeueGuestTombstones(store);
    if (conflict) {
      queueFullSync(store);
    }
    setDeviceValue(store, ACCOUNT, account);
    setDeviceValue(store, DATA_OWNER, account);
    setDeviceValue(store, SYNC_DEVICE_ID, deviceId);
    setDeviceValue(store, LAST_SYNCED_AT, null);
    setDeviceValue(store, IS_SESSION_EXPIRED, false);
    setDeviceValue(store, ERASURE_STAGE, null);
    setDeviceValue(store, IS_ONBOARDED, true);
  });
}

/** Returns to guest mode with all records kept. After a deletion, also marks them for erasure. */
export function saveSignOut(store: LocalStore, reason: SessionEndReason): void {
  const isExpired = reason === 'tokenRefused' || reason === 'tokenMissing';
  store.runTransaction([], () => {
    setDeviceValue(store, ACCOUNT, null);
    setDeviceValue(store, IS_SESSION_EXPIRED, isExpired);
    setDeviceValue(store, ERASURE_STAGE, reason === 'accountDeleted' ? 'deletionConfirmed' : null);
  });
}
