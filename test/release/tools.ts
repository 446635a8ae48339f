import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const BUILD_TIMEOUT_MS = 600_000;

export const read = file => readFileSync(file, 'utf8');

export const filesUnder = folder =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));

/** Runs Node as a build would, without Jest's settings, and gives its output. */
export async function node(...args) {
  const { NODE_ENV, JEST_WORKER_ID, ...env } = process.env;
  const { stdout } = await promisify(execFile)(process.execPath, args, { env });
  return stdout;
}

export const rock = (...args) =>
  node('node_modules/rock/dist/src/bin.js', ...args);
