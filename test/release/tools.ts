import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const BUILD_TIMEOUT_MS = 600_000;
export const ROCK = 'node_modules/rock/dist/src/bin.js';
/** The environment of a real build, without Jest's settings. */
export const BUILD_ENV = {
  ...process.env,
  NODE_ENV: undefined,
  JEST_WORKER_ID: undefined,
};

export const read = file => readFileSync(file, 'utf8');

export const filesUnder = folder =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));

/** Runs Node as a build would, and gives its output. */
export async function node(...args) {
  const { stdout } = await promisify(execFile)(process.execPath, args, {
    env: BUILD_ENV,
  });
  return stdout;
}

export const rock = (...args) => node(ROCK, ...args);
