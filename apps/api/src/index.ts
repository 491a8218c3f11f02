import { pino } from 'pino';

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
  const server = await startHttpServer(createApp(dependencies).fetch, config);
  logger.info({ url: server.url }, 'Server listening');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await server.close();
  dependencies.database.$client.close();
});
