import type { Watched } from '../../src/services/types';
import type { SshError } from '../../src/ssh/errors';
import { sshError } from '../../src/ssh/failures';
import type { SshService } from '../../src/ssh/service';
import type {
  CancelOutcome,
  ExecResult,
  OutputListener,
  SshTransport,
} from '../../src/ssh/transport';
import { Channel, type DialRelay } from './channel';
import { STDERR } from './protocol';

interface RunningCommand {
  stdout: OutputListener;
  stderr: OutputListener;
  result: Promise<ExecResult>;
}

async function cancel(
  channel: Channel,
  { result }: RunningCommand,
): Promise<CancelOutcome> {
  const outcome = await channel.call('cancel').catch(() => null);
  if (outcome !== null && outcome !== 'notSent') return outcome;
  // The command may have ended while the call was on its way, so that the real
  // client had nothing left to cancel. Its ending then tells what happened.
  return result.then(
    () => 'ended',
    (error: SshError) => (error.maybeSent ? 'noExitSeen' : 'notSent'),
  );
}

function createTransport(
  dial: DialRelay,
  online: Watched<boolean>,
): SshTransport {
  const closedListeners: (() => void)[] = [];
  let running: RunningCommand | null = null;
  let loggedIn = false;
  let ended = false;

  const channel = new Channel(dial, {
    onOutput: (stream, bytes) =>
      running?.[stream === STDERR ? 'stderr' : 'stdout'](bytes),
    onEnd() {
      ended = true;
      stopWatching();
      if (loggedIn) closedListeners.splice(0).forEach(listener => listener());
    },
  });
  const stopWatching = online.subscribe(isOnline => {
    if (!isOnline) channel.close(sshError(loggedIn ? 'linkLost' : 'noRoute'));
  });

  return {
    connect(...args) {
      const hostKey = channel.call('connect', ...args);
      if (!online.current()) channel.close(sshError('noRoute'));
      return hostKey;
    },
    async authenticate(fingerprint) {
      const server = await channel.call('authenticate', fingerprint);
      loggedIn = true;
      return server;
    },
    setKeepAlive: intervalSec => channel.tell('setKeepAlive', intervalSec),
    warm: () => channel.tell('warm'),
    probe: () => channel.call('probe'),
    async exec(command, stdout, stderr) {
      // Passed to a socket that is about to close, it would count as maybe sent.
      if (ended) throw sshError('linkLost');
      if (running) throw sshError('busy');
      running = { stdout, stderr, result: channel.call('exec', command) };
      try {
        return await running.result;
      } finally {
        running = null;
      }
    },
    cancel: async () => (running ? cancel(channel, running) : 'notSent'),
    disconnect() {
      ended = true;
      closedListeners.length = 0;
      // Only the real client knows whether a command has left, so it answers.
      if (running) channel.tell('disconnect');
      else channel.close(sshError('cancelled'));
    },
    onClosed: listener => void closedListeners.push(listener),
  };
}

/** The real SSH client, reached in the dev process, since a page has no TCP. */
export function createRelaySsh(
  dial: DialRelay,
  online: Watched<boolean>,
): SshService {
  return {
    createTransport: () => createTransport(dial, online),
    async checkKey(pasted, passphrase, { onProgress, signal } = {}) {
      if (signal?.aborted) throw sshError('cancelled');
      const channel = new Channel(dial, { onProgress });
      const close = (): void => channel.close(sshError('cancelled'));
      signal?.addEventListener('abort', close);
      try {
        return await channel.call('checkKey', pasted, passphrase);
      } finally {
        signal?.removeEventListener('abort', close);
        close();
      }
    },
  };
}
