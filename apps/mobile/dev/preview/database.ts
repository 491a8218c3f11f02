import { drizzle } from 'drizzle-orm/sql-js';
import type { SqlJsStatic } from 'fts5-sql-bundle';
import { get, set } from 'idb-keyval';
import debounce from 'lodash/debounce';

import type { Database } from '../../src/db/database';

const STORAGE_KEY = 'portico.db';

// Defined by sql-wasm.js, which `npm run dev` copies to public/. Metro cannot bundle that file for
// phones, because it requires Node modules.
declare const initSqlJs: () => Promise<SqlJsStatic>;

function loadScript(url: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    document.head.append(
      Object.assign(document.createElement('script'), {
        src: url,
        onload: resolve,
        onerror: reject,
      }),
    );
  });
}

/** Opens an in-memory SQLite with FTS5, and copies it to IndexedDB after each commit. */
export async function openPreviewDatabase(): Promise<Database> {
  await loadScript('/sql-wasm.js');
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database((await get<Uint8Array>(STORAGE_KEY)) ?? []);
  const scheduleSnapshot = debounce(() => set(STORAGE_KEY, connection.export()));

  function logQuery(query: string): void {
    if (query === 'commit') {
      void scheduleSnapshot();
    }
  }

  return drizzle(connection, { logger: { logQuery } });
}
