/* eslint-disable @typescript-eslint/no-require-imports --
   An import would run at launch, and import() would split the bundle. */
import type * as Sha2 from '@noble/hashes/sha2.js';
import type { SshPlatform } from './platform';
import type { Client, ParsedKey } from './ssh2Types';

export interface SshRuntime extends ReturnType<SshPlatform> {
  Client: new () => Client;
  keyParser: {
    parseKey(text: string, passphrase?: string): ParsedKey | Error;
  };
  bcrypt: {
    hash(password: Uint8Array, salt: Uint8Array, out: Uint8Array): void;
  };
  sha2: typeof Sha2;
}

export function loadRuntime(platform: SshPlatform): SshRuntime {
  const { crypto, dial } = platform();
  // ssh2 asks which algorithms there are while it loads, so this comes first.
  Object.assign(require('ssh2/lib/platform.js') as object, { crypto });
  return {
    crypto,
    dial,
    Client: require('ssh2/lib/client.js') as SshRuntime['Client'],
    keyParser:
      require('ssh2/lib/protocol/keyParser.js') as SshRuntime['keyParser'],
    bcrypt: require('bcrypt-pbkdf') as SshRuntime['bcrypt'],
    sha2: require('@noble/hashes/sha2.js') as SshRuntime['sha2'],
  };
}
