/* eslint-disable @typescript-eslint/no-require-imports --
   The crypto and socket libraries load at first use, not at launch. */
import { createSshService } from '../../ssh/createSshService';
import type { SshService } from '../../ssh/service';
import type * as Crypto from './crypto';
import type * as Socket from './socket';

export const ssh: SshService = createSshService(() => {
  const { installCrypto } = require('./crypto') as typeof Crypto;
  const { dial } = require('./socket') as typeof Socket;
  return { crypto: installCrypto(), dial };
});
