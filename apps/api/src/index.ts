import { pino } from 'pino';

import { purgeDeletedUsers } from './account/users';
import { createApp } from './app';
import { parseConfig } from './config';
import { createDependencies } from './dependencies';
import { startHttpServer } from './http/httpServer';
import { runMain, waitForShutdownSignal } from './lifecycle';

runMain(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const config = parseConfig(process.env);
  const logger = pino();
  const dependencies = createDependencies(config, logger);
  await purgeDeletedUsers(dependencies.database).catch((error: unknown) =>
    logger.error({ err: error }, 'Purging deleted accounts failed'),
  );
  const server = await startHttpServer(createApp(dependencies).fetch, config);
  logger.info({ url: server.url }, 'Server listening');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await server.close();
  dependencies.database.$client.close();
});
