import { MS_PER_DAY, type SessionResponse } from '@portico/core';
import axios, {
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { eq } from 'drizzle-orm';

import { getOrCreateUserId } from '../../../api/src/account/users';
import { createApp } from '../../../api/src/app';
import { replaceDatabaseId } from '../../../api/src/db/database';
import { records } from '../../../api/src/db/schema';
import { createDependencies, type Dependencies } from '../../../api/src/dependencies';
import { settleRequest } from './RequestInterceptor';

/** The real API on an in-memory database, called without sockets so that a run takes milliseconds. */
export class SimulatedServer {
  private now = Date.now();
  private readonly dependencies: Dependencies;
  private app: ReturnType<typeof createApp>;

  constructor({ config, logger }: Dependencies) {
    const silentLogger = logger.child({}, { level: 'silent' });
    this.dependencies = {
      ...createDependencies({ ...config, DATABASE_PATH: ':memory:' }, silentLogger),
      getTime: () => this.now,
    };
    this.app = createApp(this.dependencies);
  }

  createHttpClient(): AxiosInstance {
    return axios.create({ adapter: (config) => this.handleRequest(config) });
  }

  createSession(email: string): SessionResponse {
    const { database, sessionStore } = this.dependencies;
    return sessionStore.createSession(getOrCreateUserId(database, email, this.now), this.now);
  }

  expireAccessTokens(): void {
    this.now += MS_PER_DAY;
  }

  /** Returns a function that restores the records of `email` under a new database id. */
  backUpRecords(email: string): () => void {
    const { database } = this.dependencies;
    const isOwned = eq(records.userId, getOrCreateUserId(database, email, this.now));
    const rows = database.select().from(records).where(isOwned).all();
    return () => {
      database.delete(records).where(isOwned).run();
      rows.forEach((row) => database.insert(records).values(row).run());
      this.app = createApp({ ...this.dependencies, databaseId: replaceDatabaseId(database) });
    };
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const response = await this.app.request(axios.getUri(config), {
      method: config.method,
      headers: config.headers.toJSON(true),
      body: config.data as string | undefined,
    });
    return settleRequest(config, response.status, await response.text());
  }
}
