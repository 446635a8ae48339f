import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import type { Readable, Writable } from 'node:stream';
import type * as Ssh2 from 'ssh2';

// The unpatched ssh2, installed under another name that has no types.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { Server, utils } = require('ssh2-server') as typeof Ssh2;

export interface ShellServerOptions {
  /** Where commands start, and their `$HOME`. */
  folder: string;
  /** 0 takes any free port. */
  port: number;
  /** Private keys, in OpenSSH or PKCS#1 form. */
  hostKeys: string[];
  username: string;
  password?: string;
  /** A line of `authorized_keys`. */
  authorizedKey?: string;
  /** The version string, after `SSH-2.0-`. */
  ident?: string;
  algorithms?: Ssh2.Algorithms;
  /** Sees each connection last, so it can add listeners or replace them. */
  onConnection?: (connection: Ssh2.Connection) => void;
}

export interface ShellServer {
  port: number;
  /** Ends every connection, and every process that a command started. */
  stop(): Promise<void>;
}

/** ssh2 drops a key's leading zero byte, so one in 256 has to be made again. */
export function generateEd25519Key(): Ssh2.utils.KeyPairReturn {
  const pair = utils.generateKeyPairSync('ed25519');
  return 'type' in utils.parseKey(pair.private) ? pair : generateEd25519Key();
}

function isAllowed(
  login: Ssh2.AuthContext,
  { username, password, authorizedKey }: ShellServerOptions,
): boolean {
  if (login.username !== username) return false;
  if (login.method === 'password') return login.password === password;
  if (login.method !== 'publickey' || !authorizedKey) return false;
  const key = utils.parseKey(authorizedKey);
  if (!('type' in key) || !key.getPublicSSH().equals(login.key.data)) {
    return false;
  }
  // With no signature, the client is only asking whether the key would do.
  if (!login.signature || !login.blob) return true;
  return key.verify(login.blob, login.signature, login.hashAlgo) === true;
}

/** Returns whether the group still had a process. */
function signalGroup(group: number, signal: string | 0): boolean {
  try {
    return process.kill(-group, signal);
  } catch {
    return false;
  }
}

function runCommand(
  session: Ssh2.Session,
  channel: Ssh2.ServerChannel,
  command: string,
  folder: string,
  groups: Set<number>,
): void {
  const child = spawn('/bin/sh', ['-c', command], {
    cwd: folder,
    env: { PATH: process.env.PATH, LANG: process.env.LANG, HOME: folder },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  child.on('error', () => channel.end());
  const group = child.pid;
  if (group === undefined) return;
  groups.add(group);

  // When the window reopens, ssh2 wakes only one of the two streams, and sends
  // stdout's last held chunk again. So write one at a time, and clear it.
  let written = Promise.resolve();
  function forward(source: Readable, sink: Writable): void {
    source.on('data', (chunk: Buffer) => {
      source.pause();
      written = written.then(async () => {
        await new Promise(resolve => sink.write(chunk, resolve));
        Object.assign(channel, { _chunk: undefined, _chunkcb: undefined });
        source.resume();
      });
    });
    session.on('close', () => source.destroy());
  }
  forward(child.stdout, channel);
  forward(child.stderr, channel.stderr);

  // As in OpenSSH, the status goes at once, and the close after the output.
  child.on('exit', (code, signal) => {
    try {
      if (signal) channel.exit(signal);
      else channel.exit(code ?? 0);
    } catch {
      // SSH has no name for this signal.
      channel.exit(255);
    }
  });
  child.on('close', () => {
    if (!signalGroup(group, 0)) groups.delete(group);
    void written.then(() => channel.end());
  });

  // ssh2 ignores requests once stdin is closed, and has no setting for it.
  session.on('eof', () => Object.assign(session, { _ending: false }));
  session.on('signal', (_accept, _reject, { name }) => {
    signalGroup(group, `SIG${name}`);
  });
}

/** An SSH server on loopback that runs real commands as the current user. */
export async function startShellServer(
  options: ShellServerOptions,
): Promise<ShellServer> {
  const { folder, hostKeys, ident, algorithms } = options;
  const sockets = new Set<Socket>();
  const groups = new Set<number>();
  const methods: Ssh2.AuthenticationType[] = [];
  if (options.password !== undefined) methods.push('password');
  if (options.authorizedKey !== undefined) methods.push('publickey');

  const ssh = new Server({ hostKeys, ident, algorithms }, connection => {
    // A client that vanishes is no fault of the server's.
    connection.on('error', () => {});
    connection.on('authentication', login => {
      if (isAllowed(login, options)) login.accept();
      else login.reject(methods);
    });
    connection.on('session', acceptSession => {
      const session = acceptSession();
      session.on('exec', (accept, reject, { command }) => {
        if (command.includes('\0')) reject();
        else runCommand(session, accept(), command, folder, groups);
      });
    });
    options.onConnection?.(connection);
  });

  const listener = createServer({ noDelay: true }, socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    ssh.injectSocket(socket);
  });
  await once(listener.listen(options.port, '127.0.0.1'), 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    async stop() {
      const closed = new Promise(resolve => listener.close(resolve));
      sockets.forEach(socket => socket.destroy());
      groups.forEach(group => signalGroup(group, 'SIGKILL'));
      groups.clear();
      await closed;
    },
  };
}
