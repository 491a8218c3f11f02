import { randomUUID } from 'node:crypto';

import times from 'lodash/times';
import { assert, vi } from 'vitest';

import { hasApiErrorCode, isConnectionError } from '../../src/api/ApiError';
import { getDeviceValue } from '../../src/db/deviceValueRepository';
import { ACCOUNT } from '../../src/db/identityRepository';
import type { LocalStore } from '../../src/db/LocalStore';
import { createSyncClient, type SyncClient, syncClients } from './createSyncClient';
import {
  deliverRequest,
  dropRequest,
  dropResponse,
  type RequestHandler,
  runBeforeResponse,
} from './RequestInterceptor';
import type { SimulatedServer } from './SimulatedServer';
import { SimulatedUser } from './SimulatedUser';
import { DEVICE_COUNT, type RequestOutcome, type Step } from './simulationSteps';

const START_TIME = Date.parse('2027-01-08T09:00:00Z');

const HANDLERS_BY_OUTCOME = {
  delivered: deliverRequest,
  requestLost: dropRequest,
  responseLost: dropResponse,
};

interface Device extends SyncClient {
  installId: string;
  clockOffsetMs: number;
}

interface SimulationResult {
  stores: LocalStore[];
  expectedBodies: string[];
}

/** Runs `steps` on devices that start as guests, then syncs them all without faults. */
export async function runSimulation(
  server: SimulatedServer,
  steps: Step[],
): Promise<SimulationResult> {
  const email = `${randomUUID()}@example.com`;
  const user = new SimulatedUser();
  const devices = times(DEVICE_COUNT, (): Device => {
    const client = createSyncClient(server.createHttpClient());
    return { ...client, installId: randomUUID(), clockOffsetMs: 0 };
  });
  let restoreBackup = server.backUpRecords(email);

  async function ensureSession({ store, accountService }: Device): Promise<void> {
    if (!getDeviceValue(store, ACCOUNT)) {
      const tokens = server.createSession(email);
      const account = { userId: tokens.userId, email };
      await accountService.completeSignIn({ account, tokens, conflict: null });
    }
  }

  function toRequestHandler(device: Device, outcome: RequestOutcome): RequestHandler {
    if (outcome === 'serverRestored') {
      return runBeforeResponse(restoreBackup);
    }
    return typeof outcome === 'string'
      ? HANDLERS_BY_OUTCOME[outcome]
      : runBeforeResponse(() => user.applyEdit(device.store, device.installId, outcome));
  }

  async function attemptSync(device: Device, outcomes: RequestOutcome[]): Promise<void> {
    await ensureSession(device);
    device.interceptor.handlerQueue = outcomes.map((outcome) => toRequestHandler(device, outcome));
    try {
      await device.engine.syncRecords();
    } catch (error) {
      // A second restore during one attempt fails that attempt, which the app then repeats.
      if (!isConnectionError(error) && !hasApiErrorCode(error, 'cursor_invalid')) {
        throw error;
      }
    }
    device.interceptor.handlerQueue = [];
  }

  async function runAction(device: Device, action: Step['action']): Promise<void> {
    switch (action.kind) {
      case 'edit':
        return user.applyEdit(device.store, device.installId, action);
      case 'sync':
        return attemptSync(device, action.requestOutcomes);
      case 'skewClock':
        device.clockOffsetMs = action.offsetMs;
        return;
      case 'signOut':
        return device.accountService.signOut();
      case 'expireTokens':
        return server.expireAccessTokens();
      case 'backUpServer':
        restoreBackup = server.backUpRecords(email);
        return;
      case 'restoreServer':
        return restoreBackup();
    }
  }

  let now = START_TIME;
  for (const { deviceIndex, elapsedMs, action } of steps) {
    const device = devices[deviceIndex];
    assert(device);
    now += elapsedMs;
    vi.setSystemTime(now + device.clockOffsetMs);
    await runAction(device, action);
  }
  await Promise.all(devices.map(ensureSession));
  await syncClients(...devices);
  vi.useRealTimers();
  return {
    stores: devices.map(({ store }) => store),
    expectedBodies: [...user.expectedBodies],
  };
}
