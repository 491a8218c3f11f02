import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

const DEBIAN_PACKAGES = 'festival festvox-us-slt-hts festlex-cmu festlex-poslex espeak-ng ffmpeg';

interface CommandOutput {
  stdout: string;
  stderr: string;
}

export async function runCommand(command: string, args: string[]): Promise<CommandOutput> {
  try {
    return await execFileAsync(command, args);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
      throw new Error(`${command} is not on PATH. Required Debian packages: ${DEBIAN_PACKAGES}`, {
        cause: error,
      });
    }
    throw error;
  }
}
