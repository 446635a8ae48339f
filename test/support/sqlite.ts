import { randomUUID } from 'node:crypto';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import vm from 'node:vm';
import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { wrapWasmDatabase } from '../../dev/sql/wasmDatabase';
import type { SqlService } from '../../src/services/types';

interface TestSql extends SqlService {
  /** The bytes on disk now, or none. A journal is `<name>-wal`. */
  readFile(fileName: string): Promise<Uint8Array>;
  /** Closes the database of that name, if it is open, and replaces its file. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
}

let loading: Promise<Sqlite3Static> | undefined;

/** The package is an ES module, which Jest can load only through Node itself. */
function loadSqlite(): Promise<Sqlite3Static> {
  const root = dirname(require.resolve('@sqlite.org/sqlite-wasm/package.json'));
  const url = pathToFileURL(join(root, 'node.mjs')).href;
  return (loading ??= vm.runInThisContext(
    `import(${JSON.stringify(url)}).then(module => module.default())`,
    { importModuleDynamically: vm.constants.USE_MAIN_CONTEXT_DEFAULT_LOADER },
  ));
}

/** Reads through SQLite's file layer: its export would show only live pages. */
function readBytes({ capi, wasm }: Sqlite3Static, path: string): Uint8Array {
  const call = (method, ...args) => wasm.functionEntry(method)(...args);
  const scope = wasm.scopedAllocPush();
  try {
    const vfs = new capi.sqlite3_vfs(capi.sqlite3_vfs_find(null));
    const file = wasm.scopedAlloc(vfs.$szOsFile);
    const flags = capi.SQLITE_OPEN_READONLY | capi.SQLITE_OPEN_SUPER_JOURNAL;
    const name = wasm.scopedAllocCString(path);
    if (call(vfs.$xOpen, vfs.pointer, name, file, flags, 0) !== 0) {
      return new Uint8Array();
    }
    const io = new capi.sqlite3_io_methods(wasm.peekPtr(file));
    const sizeOut = wasm.scopedAlloc(8);
    call(io.$xFileSize, file, sizeOut);
    const size = Number(wasm.peek64(sizeOut));
    const bytes = wasm.scopedAlloc(size + 1);
    call(io.$xRead, file, bytes, size, 0n);
    call(io.$xClose, file);
    return new Uint8Array(wasm.heap8u().subarray(bytes, bytes + size));
  } finally {
    wasm.scopedAllocPop(scope);
  }
}

function writeBytes(
  { capi, wasm }: Sqlite3Static,
  path: string,
  bytes: Uint8Array,
): void {
  // By pointer, as the library does not know Jest's Uint8Array for its own.
  const pointer = wasm.alloc(bytes.length + 1);
  wasm.heap8u().set(bytes, pointer);
  capi.sqlite3_js_posix_create_file(path, pointer, bytes.length);
  wasm.dealloc(pointer);
}

/**
 * Real SQLite on a disk of its own, in memory. Opening a name again is a
 * relaunch: it finds the same data, and the earlier connection stops working.
 */
export function createTestSql(): TestSql {
  const disk = randomUUID();
  const pathOf = (fileName: string) => `/${disk}-${fileName}`;
  const connections = new Map<string, Database>();
  return {
    async open(fileName) {
      const { oo1 } = await loadSqlite();
      connections.get(fileName)?.close();
      const db = new oo1.DB(pathOf(fileName), 'c');
      connections.set(fileName, db);
      return wrapWasmDatabase(db);
    },
    async readFile(fileName) {
      return readBytes(await loadSqlite(), pathOf(fileName));
    },
    async writeFile(fileName, bytes) {
      const sqlite = await loadSqlite();
      connections.get(fileName)?.close();
      writeBytes(sqlite, pathOf(fileName), bytes);
    },
  };
}
