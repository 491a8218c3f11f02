import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** The text of each JSON file, keyed by its POSIX path relative to the data directory. */
export type DataFiles = ReadonlyMap<string, string>;

const DATA_DIRECTORY = fileURLToPath(new URL('../../data', import.meta.url));

export function readDataFiles(): DataFiles {
  return new Map(
    readdirSync(DATA_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.json'))
      .map((file) => [
        file.replaceAll(path.sep, '/'),
        readFileSync(path.join(DATA_DIRECTORY, file), 'utf8'),
      ]),
  );
}
