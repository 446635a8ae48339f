import crypto from 'node:crypto';
import { connect, type Socket } from 'node:net';
import { createSshService } from '../../src/ssh/createSshService';
import type { SshCrypto } from '../../src/ssh/platform';
import type { SshService } from '../../src/ssh/service';

interface NodePlatform {
  crypto: SshCrypto;
  dial: (address: string, port: number, timeoutMs: number) => Socket;
}

/** Node can abandon a dial at any time, so the client's own timeout is enough. */
export function nodePlatform(): NodePlatform {
  return {
    crypto,
    dial: (host, port) => connect({ host, port, noDelay: true }),
  };
}

export const nodeSsh: SshService = createSshService(nodePlatform);
