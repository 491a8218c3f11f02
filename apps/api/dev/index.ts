import path from 'node:path';

import { pino } from 'pino';

import { createApp } from '../src/app';
import { parseConfig } from '../src/config';
import { createDependencies } from '../src/dependencies';
import { startHttpServer } from '../src/http/httpServer';
import { runMain, waitForShutdownSignal } from '../src/lifecycle';
import { createDevApp } from './devApp';
import { buildLocalEnvironment } from './localEnvironment';
import { startSmtpInbox } from './smtpInbox';
import { seedTestAccount, TEST_ACCOUNT_EMAIL } from './testAccount';

runMain(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const {
    PORT = '3000',
    HOST,
    DEV_DATA_DIRECTORY = path.join(__dirname, '../.dev-data'),
  } = process.env;
  const inbox = await startSmtpInbox(({ recipient, code }) => {
    console.log(`Sign-in code for ${recipient}: ${code}`);
  });
  const config = parseConfig({ ...buildLocalEnvironment(DEV_DATA_DIRECTORY, inbox), PORT, HOST });
  const dependencies = createDependencies(config, pino({ level: 'warn' }));
  await seedTestAccount(dependencies);
  const server = await startHttpServer(createDevApp(createApp(dependencies), inbox).fetch, config);
  console.log(`API listening on ${server.url}`);
  console.log(`Test login: ${TEST_ACCOUNT_EMAIL} (every sign-in code is printed here)`);

  await shutdownSignal;
  await Promise.all([server.close(0), inbox.close()]);
  dependencies.database.$client.close();
});
