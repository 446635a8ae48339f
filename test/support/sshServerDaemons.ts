// Real OpenSSH and Dropbear. Each runs in its own mount and PID namespaces, so
// it sees only throwaway accounts, and all that it starts ends with it.
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { type KeyPair, makeKey } from './keys';
import { freePort, makeScratchFolder, type TestServer } from './sshServer';

interface DaemonOptions {
  /** The login shell's name; `sh` by default. */
  shell?: string;
  hostKeys?: KeyPair[];
  /** More lines for `authorized_keys`. */
  authorizedKeys?: string[];
  /** Lines of `sshd_config`, or Dropbear's flags. */
  settings?: string[];
  /** More PAM rules, for `UsePAM yes`. */
  pamRules?: string[];
}

const USERNAME = 'ops';
const USER_ID = 61_000;
const env = { PATH: `${process.env.PATH}:/usr/sbin:/sbin` };

// The shell stays as PID 1: it reaps orphans, and exits when its stdin closes.
const ENTER_NAMESPACE = `set -e
for name in passwd shadow group shells pam.d ssh; do
  mount --bind "etc/$name" "/etc/$name"
done
mount -t tmpfs tmpfs /var/log
mount -t tmpfs -o mode=755 tmpfs /run
mkdir -m 755 /run/sshd
"$@" &
exec 2>&-
cat`;

function find(program: string, debianPackage = program): string {
  const { stdout } = spawnSync('sh', ['-c', 'command -v "$0"', program], {
    env,
  });
  const path = String(stdout).trim();
  if (path) return path;
  throw new Error(`${program} was not found. Install ${debianPackage}.`);
}

function requireNamespaces() {
  if (spawnSync('unshare', ['--mount', '--pid', '--fork', 'true']).status === 0)
    return;
  throw new Error(
    'Real SSH servers run in private namespaces, which need Linux and root. Run the command again under: sudo env "PATH=$PATH"',
  );
}

function write(path: string, ...lines: string[]): string {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, `${lines.join('\n')}\n`);
  return path;
}

function writeSecret(path: string, ...lines: string[]): string {
  chmodSync(write(path, ...lines), 0o600);
  return path;
}

function writeAccounts(
  root: string,
  shell: string,
  password: string,
  authorizedKeys: string[],
) {
  const hash = execFileSync(find('openssl'), ['passwd', '-6', '-stdin'], {
    input: password,
    encoding: 'utf8',
  }).trim();
  const accounts = Object.entries({ root: 0, [USERNAME]: USER_ID });
  const home = (name: string) => join(root, 'home', name);

  write(
    join(root, 'etc/passwd'),
    ...accounts.map(
      ([name, id]) => `${name}:x:${id}:${id}::${home(name)}:${shell}`,
    ),
    `sshd:x:${USER_ID + 1}:${USER_ID + 1}::/run/sshd:/bin/false`,
  );
  write(
    join(root, 'etc/group'),
    ...accounts.map(([name, id]) => `${name}:x:${id}:`),
  );
  writeSecret(
    join(root, 'etc/shadow'),
    ...accounts.map(([name]) => `${name}:${hash}:1::::::`),
  );
  write(join(root, 'etc/shells'), shell);
  mkdirSync(join(root, 'etc/ssh'));
  for (const [name, id] of accounts) {
    write(join(home(name), '.ssh/authorized_keys'), ...authorizedKeys);
    execFileSync('chown', ['-R', `${id}:${id}`, home(name)]);
  }
}

async function startDaemon(
  options: DaemonOptions,
  readyLine: string,
  commandFor: (port: number, hostKeyFiles: string[], root: string) => string[],
): Promise<TestServer> {
  requireNamespaces();
  const shell = find(options.shell ?? 'sh');
  const { hostKeys = [makeKey()], authorizedKeys = [] } = options;
  const root = makeScratchFolder();
  const folder = join(root, 'scratch');
  mkdirSync(folder);
  chmodSync(root, 0o711);
  chmodSync(folder, 0o777);
  const [key, password, port] = [makeKey(), randomUUID(), await freePort()];
  writeAccounts(root, shell, password, [key.public, ...authorizedKeys]);
  write(
    join(root, 'etc/pam.d/sshd'),
    'auth required pam_unix.so nodelay',
    'account required pam_permit.so',
    'session required pam_permit.so',
    ...(options.pamRules ?? []),
  );
  const hostKeyFiles = hostKeys.map((pair, index) =>
    writeSecret(join(root, `host-key-${index}`), pair.private),
  );

  const command = [
    'sh',
    '-c',
    ENTER_NAMESPACE,
    'sh',
    ...commandFor(port, hostKeyFiles, root),
  ];
  const daemon = spawn(
    'unshare',
    ['--mount', '--propagation=private', '--pid', '--kill-child', ...command],
    { cwd: root, env, stdio: ['pipe', 'ignore', 'pipe'] },
  );
  const exited = once(daemon, 'exit');
  async function stop() {
    daemon.stdin.destroy();
    await exited;
    rmSync(root, { recursive: true, force: true });
  }

  let log = '';
  const isListening = await new Promise(resolve => {
    daemon.stderr.on('end', () => resolve(false));
    daemon.stderr.on('data', function read(text) {
      log += text;
      if (!log.includes(readyLine)) return;
      daemon.stderr.off('data', read);
      resolve(true);
    });
  });
  if (!isListening) {
    await stop();
    throw new Error(`The SSH server did not start:\n${log}`);
  }
  return { port, username: USERNAME, password, key, folder, stop };
}

/** `root` has the same password and key as the ordinary user. */
export async function startOpenSsh(
  options: DaemonOptions = {},
): Promise<TestServer> {
  const sshd = find('sshd', 'openssh-server');
  return startDaemon(
    options,
    'Server listening',
    (port, hostKeyFiles, root) => {
      // The first value that sshd reads for a setting is the one that counts.
      const config = write(
        join(root, 'sshd_config'),
        ...(options.settings ?? []),
        `ListenAddress 127.0.0.1:${port}`,
        ...hostKeyFiles.map(file => `HostKey ${file}`),
        'PermitRootLogin yes',
        'KbdInteractiveAuthentication no',
        'MaxStartups 100',
      );
      return [sshd, '-D', '-e', '-f', config];
    },
  );
}

export async function startDropbear(
  options: DaemonOptions = {},
): Promise<TestServer> {
  const dropbear = find('dropbear', 'dropbear-bin');
  const convert = find('dropbearconvert', 'dropbear-bin');
  return startDaemon(options, 'Not backgrounding', (port, hostKeyFiles) => {
    const keyFlags = hostKeyFiles.flatMap(file => {
      const converted = `${file}.dropbear`;
      execFileSync(convert, ['openssh', 'dropbear', file, converted], {
        stdio: 'pipe',
      });
      return ['-r', converted];
    });
    return [
      dropbear,
      '-F',
      '-E',
      '-p',
      `127.0.0.1:${port}`,
      ...keyFlags,
      ...(options.settings ?? []),
    ];
  });
}
