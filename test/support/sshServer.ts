import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  type ShellServerOptions,
  startShellServer,
} from '../../dev/server/shellServer';
import { type KeyPair, makeKey } from './keys';

/** A server on 127.0.0.1 with a login made for it. */
export interface TestServer {
  port: number;
  username: string;
  password: string;
  key: KeyPair;
  /** A scratch folder that both the test and its commands can write to. */
  folder: string;
  /** Ends all that it started, and deletes its files. */
  stop(): Promise<void>;
}

export function makeScratchFolder(): string {
  return realpathSync(mkdtempSync(join(tmpdir(), 'thumbshell-')));
}

/** A port on loopback that was free a moment ago. */
export async function freePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** The in-process server, which needs Node alone. */
export async function startTestServer(
  options: Partial<ShellServerOptions> = {},
): Promise<TestServer> {
  const key = makeKey();
  const login = {
    folder: makeScratchFolder(),
    username: 'ops',
    password: randomUUID(),
  };
  const server = await startShellServer({
    ...login,
    port: 0,
    hostKeys: [makeKey().private],
    authorizedKey: key.public,
    ...options,
  });
  return {
    ...login,
    key,
    port: server.port,
    async stop() {
      await server.stop();
      rmSync(login.folder, { recursive: true, force: true });
    },
  };
}
