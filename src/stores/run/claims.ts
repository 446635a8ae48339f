import { type Host, isSameLogin } from '../../model/host';
import { findHost, type Records } from '../../model/records';

interface Claim {
  /** Aborts on Stop, or when the host is no longer the one that was shown. */
  signal: AbortSignal;
  /** Frees the host for another tap. */
  release(): void;
  /** Releases, and marks that the run needs its connection no more. */
  finish(): void;
}

/** Holds each host to one run at a time. */
export interface Claims {
  /** Null if the host is busy. */
  take(host: Host): Claim | null;
  isHeld(hostId: string): boolean;
  /** Keeps the host busy until its run has finished, not merely ended. */
  extend(hostId: string): void;
  /** Resolves when the run has finished with its connection. */
  abort(hostId: string): Promise<void>;
  /** Aborts the runs whose host was deleted or now means another login. */
  abortOutdated(records: Records): void;
}

interface Held {
  host: Host;
  controller: AbortController;
  finished: Promise<void>;
  isExtended: boolean;
}

export function createClaims(): Claims {
  const held = new Map<string, Held>();

  function take(host: Host): Claim | null {
    if (held.has(host.id)) return null;
    const controller = new AbortController();
    let markFinished: () => void;
    const finished = new Promise<void>(resolve => (markFinished = resolve));
    const claim = { host, controller, finished, isExtended: false };
    held.set(host.id, claim);

    function release(): void {
      if (held.get(host.id) === claim) held.delete(host.id);
    }

    return {
      signal: controller.signal,
      release() {
        if (!claim.isExtended) release();
      },
      finish() {
        release();
        markFinished();
      },
    };
  }

  return {
    take,
    isHeld: hostId => held.has(hostId),
    extend(hostId) {
      const claim = held.get(hostId);
      if (claim) claim.isExtended = true;
    },
    async abort(hostId) {
      const claim = held.get(hostId);
      claim?.controller.abort();
      await claim?.finished;
    },
    abortOutdated(records) {
      for (const { host, controller } of held.values()) {
        const now = findHost(records, host.id);
        if (!now || !isSameLogin(now, host)) controller.abort();
      }
    },
  };
}
