import path from 'node:path';

import { parseDatabasePath } from '../config';
import { runMain } from '../lifecycle';
import { backUpDatabase } from './backUpDatabase';
import { restoreDatabase } from './restoreDatabase';

runMain(() => {
  const [command, backupPath] = process.argv.slice(2);
  const databasePath = path.resolve(parseDatabasePath(process.env));

  if (command === 'backup' && backupPath) {
    backUpDatabase(databasePath, backupPath);
    console.log(`Backed up ${databasePath} to ${path.resolve(backupPath)}`);
  } else if (command === 'restore' && backupPath) {
    const archiveDirectory = restoreDatabase(databasePath, backupPath);
    console.log(`Restored ${databasePath} from ${path.resolve(backupPath)}`);
    if (archiveDirectory) {
      console.log(`Moved the previous database to ${archiveDirectory}`);
    }
  } else {
    throw new Error('Usage: npm run <backup|restore> -w apps/api -- <backup file>');
  }
});
