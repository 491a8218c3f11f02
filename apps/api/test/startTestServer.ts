import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { pino } from 'pino';

import { buildLocalEnvironment } from '../dev/localEnvironment';
import { type SmtpInbox, startSmtpInbox } from '../dev/smtpInbox';
import { createApp } from '../src/app';
import { backUpDatabase } from '../src/backup/backUpDatabase';
import { restoreDatabase } from '../src/backup/restoreDatabase';
import { type Environment, parseConfig } from '../src/config';
import { createDependencies, type Dependencies } from '../src/dependencies';
import { startHttpServer } from '../src/http/httpServer';
import { type ApiClient, createApiClient } from './apiClient';

export interface TestServer extends ApiClient {
  /** The base URL. It stays the same across a reset or a restore. */
  url: string;
  inbox: SmtpInbox;
  logLines: string[];
  getDependencies: () => Dependencies;
  /** Moves the server's clock, which is otherwise stopped. */
  advanceClock: (durationMs: number) => void;
  /** While false, the SMTP server refuses every email. */
  setSmtpAvailable: (isAvailable: boolean) => void;
  /** Replaces the database with an empty one, without accounts or sessions. */
  resetDatabase: () => void;
  /** Returns the path to pass to `restoreDatabase`. */
  backUpDatabase: () => string;
  restoreDatabase: (backupPath: string) => void;
  close: () => Promise<void>;
}

/** Starts the API in this process, with real HTTP, SMTP and a temporary SQLite file. */
export async function startTestServer(environment: Environment = {}): Promise<TestServer> {
  let now = Date.now();
  let isSmtpAvailable = true;
  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const directory = mkdtempSync(path.join(tmpdir(), 'portico-api-'));
  const inbox = await startSmtpInbox(() => {
    if (!isSmtpAvailable) {
      throw new Error('Service unavailable');
    }
  });
  const config = parseConfig({ ...buildLocalEnvironment(directory, inbox), ...environment });

  function createTestDependencies(): Dependencies {
    return { ...createDependencies(config, logger), getTime: () => now };
  }

  let dependencies = createTestDependencies();
  let app = createApp(dependencies);
  const server = await startHttpServer((request, bindings) => app.fetch(request, bindings), config);

  function restartApp(replaceDatabaseFile: () => void): void {
    dependencies.database.$client.close();
    replaceDatabaseFile();
    dependencies = createTestDependencies();
    app = createApp(dependencies);
  }

  return {
    ...createApiClient(server.url, inbox),
    url: server.url,
    inbox,
    logLines,
    getDependencies: () => dependencies,
    advanceClock(durationMs) {
      now += durationMs;
    },
    setSmtpAvailable(isAvailable) {
      isSmtpAvailable = isAvailable;
    },
    resetDatabase() {
      restartApp(() => rmSync(config.DATABASE_PATH));
    },
    backUpDatabase() {
      const backupPath = path.join(directory, `backup-${randomUUID()}.sqlite`);
      backUpDatabase(config.DATABASE_PATH, backupPath);
      return backupPath;
    },
    restoreDatabase(backupPath) {
      restartApp(() => restoreDatabase(config.DATABASE_PATH, backupPath));
    },
    async close() {
      await Promise.all([server.close(0), inbox.close()]);
      dependencies.database.$client.close();
      rmSync(directory, { recursive: true });
    },
  };
}
