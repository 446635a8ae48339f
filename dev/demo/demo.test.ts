import { rmSync } from 'node:fs';
import { loadRecords, saveRecords } from '../../src/db/records';
import { dial, forThisTest, logIn, run } from '../../test/contract/harness';
import { makeScratchFolder } from '../../test/support/sshServer';
import { installDemo } from './install';
import { startDemoServers } from './servers';

const state = makeScratchFolder();
afterAll(() => rmSync(state, { recursive: true }));

async function startHomelab() {
  const servers = await startDemoServers(state);
  return (await Promise.all(servers.map(forThisTest)))[0];
}

describe('a demo server', () => {
  it('keeps its login and its replaced host key over a restart', async () => {
    const first = await startHomelab();
    const original = await dial(first.login).hostKey;
    await first.replaceHostKey();
    const replaced = await dial(first.login).hostKey;
    expect(replaced).not.toEqual(original);
    await first.stop();

    const { login } = await startHomelab();
    expect(login).toEqual(first.login);
    await expect(dial(login).hostKey).resolves.toEqual(replaced);
  });

  it('moves when its port is taken, and still runs its scripts', async () => {
    const taken = (await startHomelab()).login.port;
    const { login } = await startHomelab();
    expect(login.port).not.toBe(taken);
    const { transport } = await logIn(login);
    expect((await run(transport, './certs.sh')).stderr).toContain('expired');
  });
});

describe('installing the demo', () => {
  const password = crypto.randomUUID();

  /** Returns the secrets of a new tab. */
  function visit(keyValue, port) {
    const secrets = new Map();
    const login = { name: 'nas', port, username: 'admin', password };
    installDemo(keyValue, secrets, [login]);
    return [...secrets.values()];
  }

  function afterEditingHost(changes) {
    const keyValue = new Map();
    visit(keyValue, 4000);
    const records = loadRecords(keyValue);
    const hosts = [{ ...records.hosts[0], ...changes }];
    saveRecords(keyValue, { ...records, hosts, buttons: [] });
    return keyValue;
  }

  it('seeds once, then follows the server and keeps the edits', () => {
    const edits = { name: 'attic', hostKeyFingerprint: 'SHA256:trusted' };
    const keyValue = afterEditingHost(edits);
    visit(keyValue, 4001);
    expect(visit(keyValue, 4002)).toEqual([`{"secret":"${password}"}`]);
    expect(loadRecords(keyValue)).toMatchObject({
      hosts: [{ ...edits, port: 4002 }],
      buttons: [],
    });
  });

  it('leaves alone a host that now points elsewhere', () => {
    const keyValue = afterEditingHost({ port: 2222 });
    expect(visit(keyValue, 4001)).toEqual([]);
    expect(loadRecords(keyValue).hosts[0].port).toBe(2222);
  });

  it('does not overwrite damaged records', () => {
    const keyValue = new Map([['records', '{']]);
    visit(keyValue, 4000);
    expect([...keyValue]).toEqual([['records', '{']]);
  });
});
