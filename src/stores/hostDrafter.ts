import { setHostKey } from '../model/edits';
import {
  type Endpoint,
  type Host,
  type HostKey,
  isSameEndpoint,
  withHostKey,
} from '../model/host';
import type { HostForm } from '../model/hostForm';
import { findHost, newId } from '../model/records';
import type { CheckedKey, KeyCheckOptions, SshService } from '../ssh/service';
import type { HostDraft } from './hosts';
import type { RecordsStore } from './records';

/** Turns one editor's form into drafts, and lives no longer than the editor. */
interface HostDrafter {
  /** Rejects with a `KeyError` if a pasted key cannot be used. */
  draft(form: HostForm, options?: KeyCheckOptions): Promise<HostDraft>;
  /** Notes trust given during a test. It holds for that address and port only. */
  trust(host: Host, key: HostKey): void;
}

type SecretFields = Pick<Host, 'keyType' | 'credentialRef' | 'hasPassphrase'>;

export function createHostDrafter(
  ssh: SshService,
  records: RecordsStore,
  id = newId(),
): HostDrafter {
  let trusted: Host | undefined;
  // Unlocking can take many seconds, so Test and then Save share one.
  let unlocked: { form: HostForm; key: CheckedKey } | undefined;

  async function unlock(
    form: HostForm,
    options?: KeyCheckOptions,
  ): Promise<CheckedKey> {
    const { privateKey, passphrase } = form;
    if (
      unlocked?.form.privateKey !== privateKey ||
      unlocked.form.passphrase !== passphrase
    ) {
      unlocked = {
        form,
        key: await ssh.checkKey(privateKey, passphrase, options),
      };
    }
    return unlocked.key;
  }

  async function draft(
    form: HostForm,
    options?: KeyCheckOptions,
  ): Promise<HostDraft> {
    const isKey = form.authType === 'key';
    const key = isKey && form.privateKey ? await unlock(form, options) : null;
    const password = !isKey && form.password ? { secret: form.password } : null;
    const credential = key?.credential ?? password;

    const saved = findHost(records.state.getState(), id);
    const secret: SecretFields =
      saved && !credential
        ? saved
        : {
            keyType: key?.keyType ?? null,
            credentialRef: newId(),
            hasPassphrase: key?.credential.passphrase !== undefined,
          };
    const endpoint: Endpoint = {
      address: form.address,
      port: Number(form.port),
    };
    const known = [saved, trusted].find(
      host => host?.hostKeyFingerprint && isSameEndpoint(host, endpoint),
    );
    const now = new Date().toISOString();
    return {
      credential,
      host: {
        ...secret,
        ...endpoint,
        id,
        name: form.name,
        username: form.username,
        authType: form.authType,
        hostKeyType: known?.hostKeyType ?? null,
        hostKeyFingerprint: known?.hostKeyFingerprint ?? null,
        createdAt: saved?.createdAt ?? now,
        updatedAt: now,
      },
    };
  }

  return {
    draft,
    trust(host, key) {
      const saved = findHost(records.state.getState(), id);
      if (saved && isSameEndpoint(saved, host))
        records.apply(setHostKey(id, key));
      else trusted = withHostKey(host, key);
    },
  };
}
