import {
  MAX_PULL_BYTE_COUNT,
  MAX_PULL_RECORD_COUNT,
  type StoredRecord,
  type SyncRecord,
} from '@portico/core';
import { and, eq, gt, lte, max, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { records } from '../db/schema';

interface RecordPage {
  /** The comma-separated JSON of the records, in UTF-8. */
  recordsJson: Buffer;
  /** The sequence of the last record, or the requested sequence if the page is empty. */
  endSequence: number;
}

/** Every method is scoped to `userId`, so equal record ids in two accounts never collide. */
export interface RecordStore {
  findRecord: (userId: string, key: Pick<SyncRecord, 'type' | 'id'>) => StoredRecord | undefined;
  writeRecord: (userId: string, sequence: number, stored: StoredRecord) => void;
  /** Returns 0 for a user without records. */
  getLastSequence: (userId: string) => number;
  readPage: (userId: string, afterSequence: number, limit: number) => RecordPage;
}

export function createRecordStore(database: Database): RecordStore {
  const isOwned = eq(records.userId, sql.placeholder('userId'));
  const isAfterCursor = and(isOwned, gt(records.sequence, sql.placeholder('afterSequence')));

  const recordQuery = database
    .select()
    .from(records)
    .where(
      and(
        isOwned,
        eq(records.type, sql.placeholder('type')),
        eq(records.id, sql.placeholder('id')),
      ),
    )
    .prepare();

  const upsertQuery = database
    .insert(records)
    .values({
      userId: sql.placeholder('userId'),
      type: sql.placeholder('type'),
      id: sql.placeholder('id'),
      sequence: sql.placeholder('sequence'),
      deviceId: sql.placeholder('deviceId'),
      replacedVersions: sql.placeholder('replacedVersions'),
      json: sql.placeholder('json'),
    })
    .onConflictDoUpdate({
      target: [records.userId, records.type, records.id],
      set: {
        sequence: sql`excluded.sequence`,
        deviceId: sql`excluded.device_id`,
        replacedVersions: sql`excluded.replaced_versions`,
        json: sql`excluded.json`,
      },
    })
    .prepare();

  const lastSequenceQuery = database
    .select({ sequence: max(records.sequence) })
    .from(records)
    .where(isOwned)
    .prepare();

  // octet_length reads only the row header, so sizing a page does not load records beyond it.
  const sizesQuery = database
    .select({ sequence: records.sequence, byteCount: sql<number>`octet_length(${records.json})` })
    .from(records)
    .where(isAfterCursor)
    .orderBy(records.sequence)
    // SQLite prepares a statement again on every run if its limit is a parameter.
    .limit(MAX_PULL_RECORD_COUNT)
    .prepare();

  // As one blob, a page goes from SQLite to the socket without being decoded and encoded again.
  // The order within a page is unspecified: a client commits each page as a whole.
  const pageQuery = database
    .select({ json: sql<Buffer | null>`cast(group_concat(${records.json}) as blob)` })
    .from(records)
    .where(and(isAfterCursor, lte(records.sequence, sql.placeholder('endSequence'))))
    .prepare();

  return {
    findRecord(userId, { type, id }) {
      const row = recordQuery.get({ userId, type, id });
      if (!row) {
        return undefined;
      }
      const { json, deviceId, replacedVersions } = row;
      return { record: JSON.parse(json) as SyncRecord, deviceId, replacedVersions };
    },

    writeRecord(userId, sequence, { record, deviceId, replacedVersions = [] }) {
      const { type, id } = record;
      const json = JSON.stringify(record);
      upsertQuery.run({ userId, type, id, sequence, deviceId, replacedVersions, json });
    },

    getLastSequence(userId) {
      return lastSequenceQuery.get({ userId })?.sequence ?? 0;
    },

    readPage(userId, afterSequence, limit) {
      let endSequence = afterSequence;
      let pageByteCount = 0;
      const sizes = sizesQuery.all({ userId, afterSequence }).slice(0, limit);
      // The schemas keep one record far below the byte limit, so a page always advances.
      for (const { sequence, byteCount } of sizes) {
        pageByteCount += byteCount;
        if (pageByteCount > MAX_PULL_BYTE_COUNT) {
          break;
        }
        endSequence = sequence;
      }
      const page = pageQuery.get({ userId, afterSequence, endSequence });
      return { recordsJson: page?.json ?? Buffer.alloc(0), endSequence };
    },
  };
}
