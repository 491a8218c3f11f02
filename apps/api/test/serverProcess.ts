import { execFile, spawn } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Environment } from '../src/config';

const API_DIRECTORY = path.join(__dirname, '..');
const NODE_ARGUMENTS = ['--max-semi-space-size=16', '--require', 'tsx/cjs'];

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves with the exit code, which is null if the signal terminated the process. */
  stopProcess: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Starts an entry point as `npm start` does. Rejects with its stderr if it exits instead. */
export function startServerProcess(
  environment: Environment,
  entryPath = 'src/index.ts',
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, entryPath], {
    cwd: API_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve));
  let stderr = '';
  child.stderr.on('data', (chunk: Buffer) => (stderr += chunk.toString()));

  function stopProcess(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    function handleOutput(chunk: Buffer): void {
      const url = /http:\/\/127\.0\.0\.1:\d+/.exec(chunk.toString())?.[0];
      if (url && child.pid) {
        child.stdout.off('data', handleOutput).resume();
        resolve({ url, pid: child.pid, stopProcess });
      }
    }
    child.stdout.on('data', handleOutput);
    child.on('close', (code) => reject(new Error(`Exit code ${code}: ${stderr}`)));
  });
}

export async function runBackupCommand(
  command: 'backup' | 'restore',
  backupPath: string,
  environment: Environment,
): Promise<void> {
  const commandArguments = [...NODE_ARGUMENTS, 'src/backup/cli.ts', command, backupPath];
  await promisify(execFile)(process.execPath, commandArguments, {
    cwd: API_DIRECTORY,
    env: { ...process.env, ...environment },
  });
}
