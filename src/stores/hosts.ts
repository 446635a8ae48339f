import {
  changeSettings,
  putHost,
  removeHost,
  setHostKey,
} from '../model/edits';
import {
  type Credential,
  type Host,
  type HostKey,
  isSameAddress,
  isSameLogin,
} from '../model/host';
import { activeHost, findHost } from '../model/records';
import type { Credentials } from './credentials';
import { cancelled } from './failures';
import type { Handshake } from './handshake';
import type { Lock } from './lock';
import type { Notices } from './notices';
import type { Prompts } from './prompts';
import type { RecordsStore } from './records';
import type { Runs } from './run/runs';
import type { Sessions } from './sessions';

/** A host as the editor would save it. A null credential keeps the stored one. */
export interface HostDraft {
  host: Host;
  credential: Credential | null;
}

export interface Hosts {
  /** False, with the stored host untouched, if it was declined or failed. */
  save(draft: HostDraft): Promise<boolean>;
  /** Logs in and out again. Runs no command and stores nothing. */
  test(
    draft: HostDraft,
    onTrust: (key: HostKey) => void,
    signal: AbortSignal,
  ): Promise<void>;
  remove(host: Host): Promise<boolean>;
  forgetKey(host: Host): Promise<boolean>;
  activate(host: Host): Promise<void>;
  connect(host: Host): void;
  disconnect(host: Host): Promise<void>;
}

interface Parts {
  records: RecordsStore;
  notices: Notices;
  prompts: Prompts;
  credentials: Credentials;
  handshake: Handshake;
  lock: Lock;
  sessions: Sessions;
  runs: Runs;
}

function describeDeletion(host: Host, pinnedLabels: string[]): string {
  const loss = `Its saved ${host.authType} is deleted too. Its runs stay in the log.`;
  return pinnedLabels.length === 0
    ? loss
    : `${loss}\n\nButtons pinned to it will run on the active host instead, so “Confirm before run” is turned on for them:\n•\u00A0${pinnedLabels.join('\n•\u00A0')}`;
}

export function createHosts(parts: Parts): Hosts {
  const { records, notices, prompts, credentials, sessions, runs } = parts;

  // Or whoever holds the phone could have a saved password sent to them.
  async function mayUseSecret({
    host,
    credential,
  }: HostDraft): Promise<boolean> {
    const old = findHost(records.state.getState(), host.id);
    const isKeptPassword = !credential && host.authType === 'password';
    if (!isKeptPassword || !old || isSameAddress(old, host)) return true;
    if (
      await parts.lock.confirmOwner(
        `Use the saved password for ${host.address}`,
      )
    )
      return true;
    notices.show('Enter the password again to use it at a new address.');
    return false;
  }

  async function save({ host, credential }: HostDraft): Promise<boolean> {
    const old = findHost(records.state.getState(), host.id);
    if (old && !isSameLogin(old, host)) {
      if (!(await mayUseSecret({ host, credential }))) return false;
      if (!(await runs.makeWay(old, 'Stop and save'))) return false;
    }
    if (!credential) return records.apply(putHost(host));

    // A new secret has a new ref, so the old one lasts until the host is saved.
    try {
      await credentials.write(host.credentialRef, credential);
    } catch {
      notices.show(
        `Not saved: the secure store did not take the ${host.authType}. Unlock your device and try again.`,
      );
      return false;
    }
    const isSaved = records.apply(putHost(host));
    const unused = isSaved ? old : host;
    if (unused) await credentials.discard(unused.credentialRef);
    return isSaved;
  }

  async function remove(host: Host): Promise<boolean> {
    const pinnedLabels = records.state
      .getState()
      .buttons.filter(button => button.pinnedHostId === host.id)
      .map(button => button.label);
    const isRemoved =
      (await prompts.warn({
        title: `Delete ${host.name}?`,
        message: describeDeletion(host, pinnedLabels),
        action: 'Delete',
      })) &&
      (await runs.makeWay(host, 'Stop and delete')) &&
      records.apply(removeHost(host.id));
    if (isRemoved) void credentials.discard(host.credentialRef);
    return isRemoved;
  }

  async function forgetKey(host: Host): Promise<boolean> {
    return (
      (await prompts.warn({
        title: 'Forget the host key?',
        message: `The next connection to ${host.name} will ask you to trust whichever key it is shown. Do this only if you know why the key changed.`,
        action: 'Forget',
      })) &&
      (await runs.makeWay(host, 'Stop and forget')) &&
      records.apply(setHostKey(host.id, null))
    );
  }

  return {
    save,
    async test({ host, credential }, onTrust, signal) {
      if (!(await mayUseSecret({ host, credential }))) throw cancelled();
      const link = await parts.handshake({
        host,
        readCredential: async () => credential ?? credentials.read(host),
        onTrust,
        signal,
      });
      link.transport.disconnect();
    },
    remove,
    forgetKey,
    async activate(host) {
      const old = activeHost(records.state.getState());
      if (old?.id === host.id) return;
      if (old && !(await runs.makeWay(old, 'Stop and switch'))) return;
      records.apply(changeSettings({ activeHostId: host.id }));
    },
    connect(host) {
      // The session's state carries any failure to the screen.
      sessions.connect(host.id).catch(() => {});
    },
    async disconnect(host) {
      if (await runs.makeWay(host, 'Disconnect')) sessions.disconnect(host.id);
    },
  };
}
