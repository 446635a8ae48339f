import { randomBytes } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import type { DemoLogin } from '../api';
import { startRekeyableServer } from '../server/rekeyableServer';
import { generateEd25519Key } from '../server/shellServer';

export interface DemoServer {
  login: DemoLogin;
  replaceHostKey(): Promise<void>;
  stop(): Promise<void>;
}

async function startDemoServer(
  stateFolder: string,
  name: string,
  username: string,
): Promise<DemoServer> {
  const pathOf = (file: string): string => path.join(stateFolder, name, file);
  const recall = (file: string): string | null =>
    existsSync(pathOf(file)) ? readFileSync(pathOf(file), 'utf8') : null;
  function keep(file: string, value: string): string {
    writeFileSync(pathOf(file), value, { mode: 0o600 });
    return value;
  }
  const newHostKey = (): string =>
    keep('host-key', generateEd25519Key().private);

  const folder = pathOf('home');
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  cpSync(path.join(__dirname, 'scripts'), folder, { recursive: true });
  const password =
    recall('password') || keep('password', randomBytes(18).toString('hex'));
  const hostKeys = [recall('host-key') || newHostKey()];
  const options = { folder, username, password, hostKeys };

  // The last port keeps an open page working. If it has been taken since, the
  // page follows the server to its new one at the next load.
  const server = await startRekeyableServer({
    ...options,
    port: Number(recall('port')),
  }).catch(() => startRekeyableServer({ ...options, port: 0 }));
  keep('port', `${server.port}`);

  return {
    login: { name, port: server.port, username, password },
    replaceHostKey: () => server.rekey(newHostKey()),
    stop: () => server.stop(),
  };
}

export async function startDemoServers(
  stateFolder: string,
): Promise<DemoServer[]> {
  return [
    await startDemoServer(stateFolder, 'homelab', 'pi'),
    await startDemoServer(stateFolder, 'nas', 'admin'),
  ];
}
