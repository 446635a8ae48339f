import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { loopbackHost } from '../../../dev/demo/records';
import { startRekeyableServer } from '../../../dev/server/rekeyableServer';
import type { ShellServerOptions } from '../../../dev/server/shellServer';
import type { Host } from '../../../src/model/host';
import { fingerprintOf, makeKey } from '../../support/keys';
import { makeScratchFolder } from '../../support/sshServer';
import type { SeededHost } from './app';

export type Server = Awaited<ReturnType<typeof startServer>>;

/** An SSH server for one test. It takes both its password and its key. */
export async function startServer(options: Partial<ShellServerOptions> = {}) {
  const key = makeKey();
  let hostKey = makeKey();
  const login = {
    folder: makeScratchFolder(),
    username: 'ops',
    password: randomUUID(),
  };
  const { port, rekey, stop } = await startRekeyableServer({
    ...login,
    port: 0,
    hostKeys: [hostKey.private],
    authorizedKey: key.public,
    ...options,
  });
  const fingerprint = () => fingerprintOf(hostKey.public);

  /** A saved host for `openApp`, not yet trusted. Its id is its name. */
  const host = (name: string, changes: Partial<Host> = {}): SeededHost => ({
    ...loopbackHost({ ...login, name, port }),
    ...(changes.authType === 'key'
      ? { keyType: 'ed25519', credential: { secret: key.private } }
      : { credential: { secret: login.password } }),
    ...changes,
  });

  return {
    ...login,
    port,
    key,
    fingerprint,
    host,
    trustedHost: (name: string, changes: Partial<Host> = {}) =>
      host(name, {
        hostKeyType: 'ssh-ed25519',
        hostKeyFingerprint: fingerprint(),
        ...changes,
      }),
    /** Also drops its connections, as rebuilding a server would. */
    replaceHostKey() {
      hostKey = makeKey();
      return rekey(hostKey.private);
    },
    async stop() {
      await stop();
      rmSync(login.folder, { recursive: true, force: true });
    },
  };
}
