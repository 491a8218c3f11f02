import { cpSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

const { values: options } = parseArgs({
  options: {
    localhost: { type: 'boolean', default: false },
    'dev-client': { type: 'boolean', default: false },
    'api-port': { type: 'string', default: '3000' },
    'metro-port': { type: 'string', default: '8081' },
  },
});

const devProjectDirectory = path.join(__dirname, '../apps/mobile/dev');

for (const fileName of ['sql-wasm.js', 'sql-wasm.wasm']) {
  cpSync(
    require.resolve(`fts5-sql-bundle/dist/${fileName}`),
    path.join(devProjectDirectory, 'public', fileName),
  );
}

const phoneApp = options['dev-client'] ? 'the development build' : 'Expo Go';
const phoneInstructions = options.localhost
  ? 'unreachable with --localhost'
  : `join this network and scan the QR code below to open ${phoneApp}`;

console.log(`
Portico is starting. Ctrl-C stops the API and Metro.

  Phone    ${phoneInstructions}
  Preview  http://localhost:${options['metro-port']}
  API      http://localhost:${options['api-port']}
`);

const metroFlags = [
  `--port ${options['metro-port']}`,
  options.localhost ? '--localhost' : '--lan',
  options['dev-client'] ? '--dev-client' : '--go',
];

const { result } = concurrently(
  [
    {
      command: 'tsx apps/api/dev/index.ts',
      env: { PORT: options['api-port'], HOST: options.localhost ? '127.0.0.1' : '0.0.0.0' },
    },
    {
      command: `expo start ${metroFlags.join(' ')}`,
      cwd: devProjectDirectory,
      env: { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEV_API_PORT: options['api-port'] },
    },
  ],
  // Raw mode leaves the terminal to Metro, which needs it for the QR code and its key commands.
  { raw: true, killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
