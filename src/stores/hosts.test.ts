import { randomUUID } from 'node:crypto';
import {
  onFakeClock,
  pass,
  relaunch,
  startStory,
} from '../../test/support/story';
import { setRecordsAside } from '../db/records';
import { toHostForm } from '../model/hostForm';
import { createHostDrafter } from './hostDrafter';

onFakeClock();

describe('saving', () => {
  it('keeps the secret and the fingerprint when only the name changes', async () => {
    const app = await startStory();
    const secrets = new Map(app.device.secrets);
    const host = await app.saveHost({ name: 'nas', address: 'A' }, app.a.id);
    expect(host.hostKeyFingerprint).toBe(app.a.hostKeyFingerprint);
    expect(app.device.secrets).toEqual(secrets);
  });

  it.each([{ address: 'other' }, { port: '2222' }])(
    'clears the fingerprint on %o',
    async change => {
      const app = await startStory();
      expect(await app.saveHost(change, app.a.id)).toMatchObject({
        hostKeyType: null,
        hostKeyFingerprint: null,
      });
    },
  );

  it('replaces a secret, leaving nothing of the old one', async () => {
    const app = await startStory();
    const password = ` ${randomUUID()} `;
    const host = await app.saveHost({ password }, app.a.id);
    expect(await app.credentials.read(host)).toEqual({ secret: password });
    expect(app.device.secrets.size).toBe(2);
  });

  it.each(['isSecureStoreLocked', 'isDiskFull'])(
    'leaves the old host whole when %s',
    async fault => {
      const app = await startStory();
      const secrets = new Map(app.device.secrets);
      app.device[fault] = true;
      expect(
        await app.saveHost({ name: 'new', password: randomUUID() }, app.a.id),
      ).toBeNull();
      expect(app.notice()).toMatch(/not save/i);
      expect(app.host(app.a)).toEqual(app.a);
      expect(app.device.secrets).toEqual(secrets);
    },
  );
});

it('tests unsaved values, and keeps that trust for the same address and port only', async () => {
  const app = await startStory();
  const drafter = createHostDrafter(app.ssh, app.records, app.a.id);
  const form = { ...toHostForm(app.a), address: 'c' };
  const draft = await drafter.draft(form);
  await Promise.all([
    app.hosts.test(
      draft,
      key => drafter.trust(draft.host, key),
      new AbortController().signal,
    ),
    app.answer(true),
  ]);
  expect(app.ssh.authenticated).toMatchObject([{ address: 'c' }]);
  expect([app.ssh.executed, app.ssh.openLinks()]).toEqual([[], []]);
  expect(app.host(app.a)).toEqual(app.a);
  expect((await drafter.draft(form)).host.hostKeyFingerprint).toBe(
    app.ssh.host('c').fingerprint,
  );
  expect(
    (await drafter.draft({ ...form, port: '23' })).host.hostKeyFingerprint,
  ).toBeNull();
});

it('deletes a host with its secret, after naming the pinned buttons', async () => {
  const app = await startStory();
  await app.runs.tap(
    app.addButton('reboot', { label: 'Reboot', pinnedHostId: app.a.id }),
  );
  const [, warning] = await Promise.all([
    app.hosts.remove(app.a),
    app.answer(true),
  ]);
  expect(warning.message).toContain('Reboot');
  expect(app.saved()).toMatchObject({
    hosts: [app.b],
    buttons: [{ pinnedHostId: null, confirmBeforeRun: true }],
    settings: { activeHostId: null },
  });
  expect([...app.device.secrets.keys()]).toEqual([app.b.credentialRef]);
  expect(await app.entries()).toMatchObject([{ hostName: 'a' }]);
});

describe('at launch', () => {
  it('marks a host whose secret stayed on the old phone', async () => {
    const first = await startStory();
    first.device.secrets.delete(first.a.credentialRef);
    const app = relaunch(first);
    await pass();
    expect(app.credentials.state.getState().missingRefs).toEqual([
      first.a.credentialRef,
    ]);
  });

  it('marks nothing while the store is locked', async () => {
    const first = await startStory();
    first.device.isSecureStoreLocked = true;
    const app = relaunch(first);
    await pass();
    expect(app.credentials.state.getState().missingRefs).toEqual([]);
  });

  it('removes the secrets of an earlier install', async () => {
    const first = await startStory();
    first.device.values.clear();
    relaunch(first);
    await pass();
    expect(first.device.secrets.size).toBe(0);
  });

  it.each([
    ['damaged', text => text.slice(0, -20)],
    ['damaged', text => text.replace('"port":22', '"port":"x"')],
    ['newer', text => text.replace('"version":1', '"version":2')],
  ])('touches neither %s records nor their secrets', async (problem, spoil) => {
    const first = await startStory();
    const { values, secrets } = first.device;
    const spoilt = spoil(values.get('records'));
    values.set('records', spoilt);
    expect(() => relaunch(first)).toThrow(expect.objectContaining({ problem }));
    expect(values.get('records')).toBe(spoilt);

    setRecordsAside(first.services.keyValue);
    expect(relaunch(first).saved().hosts).toEqual([]);
    await pass();
    expect(JSON.parse(values.get('records.aside'))).toEqual([spoilt]);
    expect(secrets.size).toBe(2);
  });
});

it('stores trust from a test at once, for a saved address and port', async () => {
  const app = await startStory();
  const key = { keyType: 'ssh-rsa', fingerprint: 'SHA256:new' };
  createHostDrafter(app.ssh, app.records, app.a.id).trust(app.a, key);
  expect(app.host(app.a).hostKeyFingerprint).toBe(key.fingerprint);
});

it('sends a saved password to a new address only for the owner', async () => {
  const app = await startStory();
  app.device.authResult = 'cancelled';
  const draft = { host: { ...app.a, address: 'c' }, credential: null };
  await expect(
    app.hosts.test(draft, () => {}, new AbortController().signal),
  ).rejects.toMatchObject({ kind: 'cancelled' });
  expect(await app.saveHost({ address: 'c' }, app.a.id)).toBeNull();
  expect(app.ssh.connected).toEqual([]);
  expect(
    await app.saveHost({ address: 'c', password: randomUUID() }, app.a.id),
  ).not.toBeNull();
});
