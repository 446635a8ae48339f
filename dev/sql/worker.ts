import initSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import type { SqlDatabase } from '../../src/services/types';
import type { SqlReply, SqlRequest } from './messages';
import { wrapWasmDatabase } from './wasmDatabase';

const RELEASE_WAIT_MS = 10_000;
/** Room for one more database, its journal and temporary files. */
const SPARE_FILES = 4;

/** After a reload, the last page's worker can hold its files a little longer. */
async function waitUntilFree(entry: FileSystemHandle): Promise<void> {
  if (entry instanceof FileSystemDirectoryHandle) {
    for await (const child of entry.values()) await waitUntilFree(child);
    return;
  }
  // TypeScript's DOM library leaves out what only workers have.
  const file = entry as FileSystemHandle & {
    createSyncAccessHandle(): Promise<{ close(): void }>;
  };
  const deadline = Date.now() + RELEASE_WAIT_MS;
  for (;;) {
    try {
      return (await file.createSyncAccessHandle()).close();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise(resolve => setTimeout(resolve, 25));
    }
  }
}

async function openPool(directory: string): Promise<SAHPoolUtil> {
  // The library also tries its other OPFS driver, and warns when it cannot.
  const warn = (...parts: unknown[]): void => {
    if (!String(parts[0]).includes('install OPFS')) console.warn(...parts);
  };
  Object.assign(globalThis, { sqlite3ApiConfig: { warn } });
  const sqlite = await initSqlite();
  // A pool that fails to open deletes its folder, so it must not meet a lock.
  const root = await navigator.storage.getDirectory();
  await waitUntilFree(
    await root.getDirectoryHandle(directory, { create: true }),
  );
  return sqlite.installOpfsSAHPoolVfs({ directory });
}

const opening = openPool(self.name);
const databases = new Map<string, SqlDatabase>();

async function carryOut(request: SqlRequest): Promise<unknown> {
  const pool = await opening;
  if (request.type === 'erase') return pool.wipeFiles();

  let db = databases.get(request.file);
  if (!db) {
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILES);
    db = wrapWasmDatabase(new pool.OpfsSAHPoolDb(`/${request.file}`));
    databases.set(request.file, db);
  }
  if (request.type === 'query') return db.query(...request.statement);
  if (request.type === 'transaction') return db.transaction(request.statements);
}

let queue: Promise<unknown> = opening.catch(() => {});
self.onmessage = ({ data }: MessageEvent<SqlRequest>) => {
  queue = queue
    .then(() => carryOut(data))
    .then(
      (value): SqlReply => ({ value }),
      (error: Error): SqlReply => ({ error: error.message }),
    )
    .then(reply => self.postMessage(reply));
};
