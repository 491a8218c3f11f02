import { ApiError } from '../http/apiError';

/** A sequence has a meaning only for one user of one database. */
interface CursorScope {
  databaseId: string;
  userId: string;
}

export function formatCursor({ databaseId, userId }: CursorScope, sequence: number): string {
  return `${databaseId}.${userId}.${sequence}`;
}

/** Returns the sequence of `cursor`. One beyond `lastSequence` means that writes were lost. */
export function parseCursor(cursor: string, scope: CursorScope, lastSequence: number): number {
  const sequence = Number(cursor.slice(cursor.lastIndexOf('.') + 1));
  const isInRange = sequence >= 0 && sequence <= lastSequence;
  if (!isInRange || cursor !== formatCursor(scope, sequence)) {
    throw new ApiError('cursor_invalid', 'The cursor does not belong to this account and database');
  }
  return sequence;
}
