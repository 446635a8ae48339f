import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { installDevice, PLATFORMS } from '../../../test/phone/device';

describe.each(PLATFORMS)('the socket on %s', os => {
  let tcp, emit, server, port;

  beforeEach(async () => {
    ({ tcp, emit } = installDevice(os));
    server = createServer(peer => peer.on('error', () => {}));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    port = server.address().port;
  });

  afterEach(() => {
    server.close();
    expect(tcp.crashes).toEqual([]);
    expect(tcp.sockets.size).toBe(0);
  });

  function dial(timeoutMs = 10_000) {
    const socket = require('./socket').dial('127.0.0.1', port, timeoutMs);
    const seen = { text: '', errors: [] };
    socket.on('data', bytes => (seen.text += bytes));
    socket.on('error', error => seen.errors.push(error.message));
    const closed = new Promise(done => socket.on('close', () => done(seen)));
    return { socket, closed };
  }

  async function connect() {
    const accepted = once(server, 'connection');
    const dialled = dial();
    await once(dialled.socket, 'connect');
    return { ...dialled, peer: (await accepted)[0] };
  }

  test('connects with a timeout and no delay', async () => {
    const { socket, closed } = dial(9500);
    expect(socket.connecting).toBe(true);
    await once(socket, 'connect');

    expect(socket.connecting).toBe(false);
    expect(tcp.dials).toMatchObject([{ connectTimeout: 10_000 }]);
    expect(tcp.noDelay).toEqual([true]);
    socket.destroy();
    await closed;
  });

  test('joins the writes of one tick, and sends all before ending', async () => {
    const { socket, closed, peer } = await connect();
    ['a', 'b', 'c'].forEach(piece => socket.write(Buffer.from(piece)));
    await new Promise(resolve => setImmediate(resolve));
    socket.write(Buffer.from('d'));
    socket.end();

    expect(await text(peer)).toBe('abcd');
    expect(tcp.writes.map(String)).toEqual(['abc', 'd']);
    expect((await closed).errors).toEqual([]);
  });

  test('delivers the last bytes when the server hangs up', async () => {
    const { closed, peer } = await connect();
    peer.end('goodbye');

    expect(await closed).toEqual({ text: 'goodbye', errors: [] });
  });

  test('writes nothing once the server has hung up', async () => {
    const { socket, closed } = await connect();
    socket.write(Buffer.from('late'));
    emit('end', { id: 0 });
    await closed;

    expect(tcp.writes).toEqual([]);
  });

  test('a dial abandoned as it connects stays abandoned', async () => {
    const { socket, closed } = dial();
    socket.destroy();
    emit('connect', { id: 0, connection: {} });
    await closed;

    expect(tcp.noDelay).toEqual([]);
  });

  test('a refused dial is one error, with its message', async () => {
    await once(server.close(), 'close');

    expect((await dial().closed).errors).toEqual([
      expect.stringContaining('ECONNREFUSED'),
    ]);
  });

  test('a reset shows by the next write', async () => {
    const { socket, closed, peer } = await connect();
    const reset = once(tcp.sockets.get(0), 'error');
    peer.resetAndDestroy();
    await reset;
    socket.write(Buffer.from('ping'));

    expect((await closed).errors).toHaveLength(1);
  });
});
