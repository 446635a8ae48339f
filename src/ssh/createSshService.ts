import { checkKey } from './keys/checkKey';
import type { SshPlatform } from './platform';
import { loadRuntime, type SshRuntime } from './runtime';
import type { SshService } from './service';
import { Ssh2Transport } from './ssh2Transport';

/** Loads nothing until it is first used, so SSH stays off the launch path. */
export function createSshService(platform: SshPlatform): SshService {
  let loaded: SshRuntime | undefined;
  const runtime = (): SshRuntime => (loaded ??= loadRuntime(platform));

  return {
    createTransport: () => new Ssh2Transport(runtime()),
    checkKey: async (pasted, passphrase, options = {}) =>
      checkKey(runtime(), pasted, passphrase, options),
  };
}
