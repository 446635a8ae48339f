// What the contract and interop tests share. It closes all that a test opened.
import { setTimeout as sleep } from 'node:timers/promises';
import { nodeSsh } from '../../dev/server/nodeSsh';
import type { Credential } from '../../src/model/host';
import type { SshService } from '../../src/ssh/service';
import type { SshTarget, SshTransport } from '../../src/ssh/transport';
import { type ProxyOptions, startProxy } from '../support/proxy';
import type { TestServer } from '../support/sshServer';

const cleanUps: (() => unknown)[] = [];

afterEach(async () => {
  jest.useRealTimers();
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

/** Stops a server or a proxy when the test ends. */
export async function forThisTest<T extends { stop(): unknown }>(
  starting: Promise<T>,
) {
  const started = await starting;
  cleanUps.push(() => started.stop());
  return started;
}

/** The same server, reached through a proxy. */
export async function behindProxy(server: TestServer, options?: ProxyOptions) {
  const proxy = await forThisTest(startProxy(server.port, options));
  return { ...server, port: proxy.port, links: proxy.links };
}

interface LoginOptions extends Partial<SshTarget> {
  credential?: Credential;
  timeoutSec?: number;
  ssh?: SshService;
}

type Login = Pick<TestServer, 'port' | 'username' | 'password'> &
  Partial<TestServer>;

export function dial(server: Login, options: LoginOptions = {}) {
  const { credential, timeoutSec = 20, ssh = nodeSsh, ...changes } = options;
  const target: SshTarget = {
    address: '127.0.0.1',
    port: server.port,
    username: server.username,
    authType: 'password',
    hostKeyType: null,
    ...changes,
  };
  const secret =
    target.authType === 'key' ? server.key!.private : server.password;
  const transport = ssh.createTransport();
  const closed = jest.fn();
  transport.onClosed(closed);
  cleanUps.push(() => transport.disconnect());
  const hostKey = transport.connect(
    target,
    credential ?? { secret },
    timeoutSec,
  );
  return { transport, closed, hostKey };
}

export async function logIn(server: Login, options?: LoginOptions) {
  const { transport, closed, hostKey } = dial(server, options);
  const info = await transport.authenticate((await hostKey).fingerprint);
  return { transport, closed, info };
}

export async function until(condition: () => unknown) {
  for (let tries = 0; !(await condition()); tries++) {
    if (tries === 1000) throw new Error(`Still false: ${condition}`);
    await sleep(10);
  }
}

export function start(transport: SshTransport, command: string) {
  const out: Uint8Array[] = [];
  const err: Uint8Array[] = [];
  const result = transport.exec(
    command,
    bytes => out.push(bytes),
    bytes => err.push(bytes),
  );
  // A test may look at the result only after it has been rejected.
  result.catch(() => {});
  return {
    result,
    stdout: () => Buffer.concat(out).toString(),
    stderr: () => Buffer.concat(err).toString(),
  };
}

/** Resolves once the command has printed something. */
export async function startAndHear(transport: SshTransport, command: string) {
  const running = start(transport, command);
  await until(running.stdout);
  return running;
}

export async function run(transport: SshTransport, command: string) {
  const { result, stdout, stderr } = start(transport, command);
  return { ...(await result), stdout: stdout(), stderr: stderr() };
}

/** Holds the thread, as a phone does when it pauses the app. */
export function pauseJavaScript(ms: number) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);
}

/** Moves the wall clock alone, so that a link seems to have been quiet. */
export function shiftClock(ms: number) {
  const now = Date.now;
  Date.now = () => now() + ms;
  cleanUps.push(() => (Date.now = now));
}
