import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { nodeSsh } from '../../dev/server/nodeSsh';
import { launchApp } from '../../test/support/app';
import { makeKey } from '../../test/support/keys';
import { startTestServer } from '../../test/support/sshServer';

it('keeps a password, a key and a passphrase out of everything but the secure store', async () => {
  const passphrase = randomUUID();
  const wrong = randomUUID();
  const key = makeKey('ed25519', { passphrase });
  const server = await startTestServer({ authorizedKey: key.public });
  const printed = ['log', 'info', 'warn', 'error', 'debug'].map(name =>
    jest.spyOn(console, name),
  );
  const app = launchApp(nodeSsh);
  const seen = [];
  const note = value =>
    seen.push(
      inspect(value, { depth: null, showHidden: true, maxStringLength: null }),
    );
  for (const store of Object.values(app)) store.state?.subscribe(note);
  app.prompts.state.subscribe(({ queue }) => queue[0]?.answer(true));

  try {
    const login = {
      address: '127.0.0.1',
      port: String(server.port),
      username: server.username,
    };
    const byKey = { ...login, authType: 'key', privateKey: key.private };
    await app
      .saveHost({ ...byKey, name: 'bad', passphrase: wrong })
      .catch(note);
    for (const fields of [
      { ...login, name: 'password', password: server.password },
      { ...byKey, name: 'key', passphrase },
      { ...login, name: 'refused', password: wrong },
    ]) {
      const host = await app.saveHost(fields);
      await app.sessions.connect(host.id).catch(note);
      await app.runs.tap(app.addButton('echo done', { pinnedHostId: host.id }));
    }
    expect((await app.entries()).map(entry => entry.status).sort()).toEqual([
      'failed',
      'success',
      'success',
    ]);
  } finally {
    app.quit();
    await server.stop();
  }

  const files = await Promise.all(
    ['', '-wal'].map(end => app.device.sql.readFile(`log-1.sqlite${end}`)),
  );
  note(printed.map(spy => spy.mock.calls));
  const everything = [
    ...seen,
    ...app.device.values.values(),
    ...files.map(bytes => Buffer.from(bytes).toString('latin1')),
  ].join();
  expect(everything).toContain('echo done');
  expect(everything).toMatch(/KeyError/);

  const stored = [...app.device.secrets.values()].flatMap(item =>
    Object.values(JSON.parse(item)),
  );
  expect(stored).toEqual(
    expect.arrayContaining([server.password, passphrase, wrong]),
  );
  const pieces = stored
    .flatMap(text => text.split('\n'))
    .filter(line => line.length > 16 && !line.startsWith('-----'));
  expect(pieces.filter(piece => everything.includes(piece))).toEqual([]);
});
