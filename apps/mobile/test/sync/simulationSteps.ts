import { deriveDailyEntryId, deriveImportedEntryId, MS_PER_DAY } from '@portico/core';
import fc from 'fast-check';

export const DEVICE_COUNT = 3;

/** Every device can create these entries independently. Few ids make conflicts frequent. */
export const SHARED_ENTRY_IDS = [
  deriveDailyEntryId('morning', '2027-01-08'),
  deriveImportedEntryId('source', 0),
];

/** `entryIndex` selects from the shared ids and the device's entries, conflict copies included. */
export interface EditAction {
  kind: 'edit';
  operation: 'create' | 'write' | 'delete' | 'openEditor' | 'saveEditor' | 'toggleQuote';
  entryIndex: number;
}

/** An `EditAction` or a restore happens while the response is in flight. */
export type RequestOutcome =
  'delivered' | 'requestLost' | 'responseLost' | 'serverRestored' | EditAction;

type Action =
  | EditAction
  | { kind: 'sync'; requestOutcomes: RequestOutcome[] }
  | { kind: 'skewClock'; offsetMs: number }
  | { kind: 'signOut' | 'expireTokens' | 'backUpServer' | 'restoreServer' };

export interface Step {
  deviceIndex: number;
  elapsedMs: number;
  action: Action;
}

const editAction = fc.record<EditAction>({
  kind: fc.constant('edit'),
  operation: fc.oneof(
    fc.constant('write'),
    fc.constantFrom('create', 'delete', 'openEditor', 'saveEditor', 'toggleQuote'),
  ),
  entryIndex: fc.nat(7),
});

const deviceAction = fc.oneof(
  fc.record({
    kind: fc.constant('skewClock'),
    offsetMs: fc.constantFrom(0, 1, -1, -5000, 5000, -400 * MS_PER_DAY, 400 * MS_PER_DAY),
  }),
  fc.record({ kind: fc.constantFrom('signOut', 'expireTokens') }),
);

const restoreAction = fc.record({ kind: fc.constantFrom('backUpServer', 'restoreServer') });

export function buildStepsArbitrary({
  hasRestores,
}: {
  hasRestores: boolean;
}): fc.Arbitrary<Step[]> {
  const restoreWeight = hasRestores ? 1 : 0;
  const requestOutcome = fc.oneof(
    fc.constant('delivered'),
    fc.constantFrom('requestLost', 'responseLost'),
    editAction,
    { arbitrary: fc.constant('serverRestored'), weight: restoreWeight },
  );
  const syncAction = fc.record({
    kind: fc.constant('sync'),
    requestOutcomes: fc.array(requestOutcome, { maxLength: 3 }),
  });
  const step = fc.record<Step>({
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    // An elapsed time of 0 gives two devices the same `updatedAt`.
    elapsedMs: fc.constantFrom(1000, 0, 1),
    action: fc.oneof(
      { arbitrary: editAction, weight: 5 },
      { arbitrary: syncAction, weight: 5 },
      { arbitrary: deviceAction, weight: 2 },
      { arbitrary: restoreAction, weight: restoreWeight },
    ),
  });
  return fc.array(step, { maxLength: 60, size: 'max' });
}
