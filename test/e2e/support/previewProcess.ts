import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { makeScratchFolder } from '../../support/sshServer';

/** A preview of its own: a free port, fresh demo servers, and no rebuilds. */
export async function startPreview(env: NodeJS.ProcessEnv = {}) {
  const state = makeScratchFolder();
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/main.ts', '--no-watch'],
    {
      cwd: path.resolve(__dirname, '../../..'),
      env: { ...process.env, PORT: '0', PREVIEW_STATE: state, ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  async function stop() {
    child.kill();
    await exited;
    rmSync(state, { recursive: true, force: true });
  }

  for await (const line of createInterface(child.stdout)) {
    const url = /http:\S+/.exec(line)?.[0];
    if (url) return { url, stop };
  }
  await stop();
  throw new Error('The preview did not start. Its own error is above.');
}
