import fc from 'fast-check';
import difference from 'lodash/difference';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../../api/test/setUpTestServer';
import { runSimulation } from '../../../test/sync/runSimulation';
import { SimulatedServer } from '../../../test/sync/SimulatedServer';
import { buildStepsArbitrary } from '../../../test/sync/simulationSteps';
import {
  listEntryBodies,
  listLiveRecords,
  NO_UNSYNCED_RECORDS,
} from '../../../test/sync/storeContents';
import type { LocalStore } from '../../db/LocalStore';
import { countUnsyncedRecords } from '../../db/syncQueueRepository';

const { SYNC_SIMULATION_RUNS = '100', SYNC_SIMULATION_SEED = '1' } = process.env;
const PARAMETERS = { numRuns: Number(SYNC_SIMULATION_RUNS), seed: Number(SYNC_SIMULATION_SEED) };
const TIMEOUT_PER_RUN_MS = 3000;

async function setUpSimulatedServer(): Promise<SimulatedServer> {
  return new SimulatedServer((await setUpTestServer()).getDependencies());
}

function expectConvergence(stores: LocalStore[]): void {
  const [firstRecords, ...otherRecordLists] = stores.map(listLiveRecords);
  for (const records of otherRecordLists) {
    expect(records).toEqual(firstRecords);
  }
  for (const store of stores) {
    expect(countUnsyncedRecords(store)).toEqual(NO_UNSYNCED_RECORDS);
  }
}

describe('three-device simulation', { timeout: PARAMETERS.numRuns * TIMEOUT_PER_RUN_MS }, () => {
  it.each([{ hasRestores: false }, { hasRestores: true }])(
    'converges on every body that was not knowingly replaced or deleted, with %o',
    async (options) => {
      const server = await setUpSimulatedServer();

      await fc.assert(
        fc.asyncProperty(buildStepsArbitrary(options), async (steps) => {
          const { stores, expectedBodies } = await runSimulation(server, steps);

          expectConvergence(stores);
          expect(difference(expectedBodies, stores.flatMap(listEntryBodies))).toEqual([]);
        }),
        PARAMETERS,
      );
    },
  );
});
