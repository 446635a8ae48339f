import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { WebSocket } from 'ws';
import { API } from '../api';
import { servePreview } from './webServer';

const login = {
  name: 'nas',
  port: 1,
  username: 'admin',
  password: crypto.randomUUID(),
};
const replaceHostKey = jest.fn();
const server = createServer();
let port;

beforeAll(async () => {
  const site = { serve: async (_path, _request, reply) => reply.end('page') };
  servePreview(server, site, [{ login, replaceHostKey }]);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  port = server.address().port;
});
afterEach(() => replaceHostKey.mockClear());
afterAll(() => once(server.close(), 'close'));

const pageAt = name => ({
  host: `${name}:${port}`,
  origin: `http://${name}:${port}`,
});

async function ask(method, path, headers = pageAt('127.0.0.1')) {
  const options = { host: '127.0.0.1', port, agent: false };
  const sent = request({ ...options, method, path, headers }).end();
  const [reply] = await once(sent, 'response');
  const body = await text(reply);
  return { status: reply.statusCode, headers: reply.headers, body };
}

const session = async () => JSON.parse((await ask('POST', API.session)).body);

async function openRelay(headers, token) {
  const url = `ws://127.0.0.1:${port}${API.relay}`;
  const socket = new WebSocket(url, token ?? [], { headers });
  await once(socket, 'open');
  socket.close();
  return 'opened';
}

it.each(['127.0.0.1', 'localhost'])('serves its own page at %s', async name => {
  const { body, headers } = await ask('POST', API.session, pageAt(name));
  const { token, demoLogins } = JSON.parse(body);
  expect(demoLogins).toEqual([login]);
  expect(headers['cache-control']).toBe('no-store');
  await expect(openRelay(pageAt(name), token)).resolves.toBe('opened');
  await ask('POST', `${API.replaceHostKey}?name=nas`, pageAt(name));
  expect(replaceHostKey).toHaveBeenCalledTimes(1);
});

describe.each([
  ['another site', () => ({ origin: 'https://other.example' })],
  ['another local port', () => ({ origin: `http://127.0.0.1:${port + 1}` })],
  ['a sandboxed page', () => ({ origin: 'null' })],
  ['a request with no Origin', () => ({})],
  ['a name pointed at loopback', () => pageAt('other.example')],
  ['a name that starts like ours', () => pageAt('localhost.other.example')],
])('%s', (_who, headers) => {
  it('gets no token or password', async () => {
    const { status, body } = await ask('POST', API.session, headers());
    expect(status).toBe(403);
    expect(body).not.toContain(login.password);
  });

  it('cannot replace a host key', async () => {
    await ask('POST', `${API.replaceHostKey}?name=nas`, headers());
    expect(replaceHostKey).not.toHaveBeenCalled();
  });

  it('cannot use the relay, even with the token', async () => {
    const { token } = await session();
    await expect(openRelay(headers(), token)).rejects.toThrow('403');
  });
});

it.each([undefined, 'short', '0'.repeat(64)])(
  'keeps the relay shut for the token %s',
  async token => {
    await expect(openRelay(pageAt('localhost'), token)).rejects.toThrow('403');
  },
);

it('puts no secret in a GET, which a script tag could make', async () => {
  expect((await ask('GET', API.session)).body).toBe('page');
});

it('serves no file under another name', async () => {
  expect((await ask('GET', '/', pageAt('other.example'))).status).toBe(403);
});

it('lets no other site frame, include or read its files', async () => {
  const { headers } = await ask('GET', '/');
  expect(headers).toMatchObject({
    'content-security-policy': "frame-ancestors 'none'",
    'cross-origin-resource-policy': 'same-origin',
    'x-content-type-options': 'nosniff',
  });
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});
