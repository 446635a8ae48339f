import {
  type Credential,
  type Host,
  type HostKey,
  withHostKey,
} from '../model/host';
import type { Services } from '../services/types';
import { SshError } from '../ssh/errors';
import type { ServerInfo, SshTransport } from '../ssh/transport';
import { cancelled, isKind } from './failures';
import type { Prompts } from './prompts';
import type { RecordsStore } from './records';

export const OFFLINE = 'No network connection';

export interface Link extends ServerInfo {
  transport: SshTransport;
}

interface Request {
  host: Host;
  readCredential: () => Promise<Credential>;
  onTrust: (key: HostKey) => void;
  /** Aborting withdraws any prompt and closes the link, now or later. */
  signal: AbortSignal;
}

export type Handshake = (request: Request) => Promise<Link>;

/** Connects, settles the host key with the user, and only then logs in. */
export function createHandshake(
  { ssh, online }: Services,
  records: RecordsStore,
  prompts: Prompts,
): Handshake {
  return async function handshake(request): Promise<Link> {
    const { host, signal } = request;
    if (!online.current()) throw new SshError('unreachable', OFFLINE);
    const credential = await request.readCredential();
    if (signal.aborted) throw cancelled();

    const transport = ssh.createTransport();
    signal.addEventListener('abort', () => transport.disconnect());
    let trusted: HostKey | undefined;
    try {
      const { connectTimeoutSec } = records.state.getState().settings;
      const offered = await transport.connect(
        host,
        credential,
        connectTimeoutSec,
      );
      if (host.hostKeyFingerprint === null) {
        const isTrusted = await prompts.ask(
          { kind: 'trust', host, offered },
          signal,
        );
        if (!isTrusted || signal.aborted) throw cancelled();
        trusted = offered;
        request.onTrust(offered);
      } else if (host.hostKeyFingerprint !== offered.fingerprint) {
        // This only tells the user: `authenticate` is what refuses.
        void prompts.ask({ kind: 'mismatch', host, offered });
      }
      const expected = host.hostKeyFingerprint ?? offered.fingerprint;
      return { ...(await transport.authenticate(expected)), transport };
    } catch (error) {
      transport.disconnect();
      if (!trusted || !isKind(error, 'closed')) throw error;
      // Servers hang up on a client that takes minutes to read a fingerprint.
      return handshake({ ...request, host: withHostKey(host, trusted) });
    }
  };
}
