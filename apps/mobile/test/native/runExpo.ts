import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = path.join(__dirname, '../..');
export const RELEASE_API_URL = 'https://api.portico.example';

/** Runs the Expo CLI as for a release build, without network access. */
export async function runExpo(cliArguments: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: MOBILE_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: RELEASE_API_URL,
    },
  });
}
