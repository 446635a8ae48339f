import type { Credential, HostKey } from '../../src/model/host';
import { Deferred } from '../../src/ssh/deferred';
import { type Failure, sshError } from '../../src/ssh/failures';
import type { SshService } from '../../src/ssh/service';
import type {
  CancelOutcome,
  ExecResult,
  OutputListener,
  SshTarget,
  SshTransport,
} from '../../src/ssh/transport';
import { nodeSsh } from '../../dev/server/nodeSsh';

type Text = string | Uint8Array;

interface ScriptedReply extends Partial<ExecResult> {
  /** In order; bare text is stdout. */
  chunks?: (Text | { stderr: Text })[];
  /** From the output to the exit. */
  delayMs?: number;
  /** Runs until it is cancelled, or the test calls `finish`. */
  neverEnds?: boolean;
}

/** Read at each use, so a test may change it at any time. */
interface ScriptedHost extends HostKey {
  /** Such as `portClosed` or `nameNotFound`. */
  connectFailure?: Failure;
  /** Such as `wrongPassword`. */
  authFailure?: Failure;
  /** If set, any other secret is refused. */
  secret?: string;
  /** Past the connection timeout (try Infinity), connecting times out. */
  connectDelayMs?: number;
  authDelayMs?: number;
  cancelDelayMs?: number;
  cancelOutcome?: CancelOutcome;
  isWindows?: boolean;
  refusesExec?: boolean;
  /** By the command line as it is sent. */
  replies?: Record<string, ScriptedReply>;
  /** For any other command; by default, exit 0 and no output. */
  reply?: ScriptedReply;
}

/** A command that reached its server. */
interface ScriptedRun {
  address: string;
  command: string;
  cancelled: boolean;
  stdout(text: Text): void;
  stderr(text: Text): void;
  finish(result?: Partial<ExecResult>): void;
}

interface ScriptedSsh extends SshService {
  /** Changes and returns an address's script. Every address answers by default. */
  host(address: string, changes?: Partial<ScriptedHost>): ScriptedHost;
  connected: SshTarget[];
  /** Every time that a secret left, accepted or not. */
  authenticated: { address: string; credential: Credential }[];
  executed: ScriptedRun[];
  /** The links that are not closed, to one address or to all. */
  openLinks(address?: string): ScriptedTransport[];
  /** The link is lost, and the client learns of it at once. */
  dropLink(address: string): void;
  /** The link dies unnoticed, until the next `exec` or `probe`. */
  killLinkSilently(address: string): void;
}

const toBytes = (text: Text): Uint8Array => new Uint8Array(Buffer.from(text));

class ScriptedTransport implements SshTransport {
  address = '';
  keepAliveSec = 0;
  warmed = 0;
  probed = 0;
  isDead = false;
  failure: Failure | null = null;
  private readonly ssh: ScriptedSsh;
  private shown: { key: HostKey; credential: Credential } | null = null;
  private isAuthenticated = false;
  private running: { run: ScriptedRun; fail(why: Failure): void } | null = null;
  private readonly closeListeners: ((failure: Failure) => void)[] = [];

  constructor(ssh: ScriptedSsh) {
    this.ssh = ssh;
  }

  private get script(): ScriptedHost {
    return this.ssh.host(this.address);
  }

  async connect(target: SshTarget, credential: Credential, timeoutSec: number) {
    if (this.failure) throw sshError(this.failure);
    this.address = target.address;
    this.ssh.connected.push(target);
    const { connectDelayMs = 0, connectFailure } = this.script;
    const limitMs = timeoutSec * 1000;
    await this.wait(Math.min(connectDelayMs, limitMs));
    this.failIf(connectDelayMs >= limitMs ? 'dialTimeout' : connectFailure);
    const { keyType, fingerprint } = this.script;
    this.shown = { key: { keyType, fingerprint }, credential };
    return this.shown.key;
  }

  async authenticate(trustedFingerprint: string) {
    const { address, shown } = this;
    this.failIf(shown?.key.fingerprint !== trustedFingerprint && 'mismatch');
    this.failIf(this.isDead && 'linkLost');
    const { credential } = shown!;
    this.ssh.authenticated.push({ address, credential });
    await this.wait(this.script.authDelayMs);
    const { authFailure, secret = credential.secret } = this.script;
    this.failIf(
      authFailure ?? (secret !== credential.secret && 'wrongPassword'),
    );
    this.isAuthenticated = true;
    return { isWindows: this.script.isWindows ?? false };
  }

  setKeepAlive(intervalSec: number) {
    this.keepAliveSec = intervalSec;
  }

  warm() {
    this.warmed += 1;
  }

  async probe() {
    this.requireReady();
    this.probed += 1;
    await this.wait();
    this.failIf(this.isDead && 'noAnswer');
  }

  async exec(
    command: string,
    onStdout: OutputListener,
    onStderr: OutputListener,
  ) {
    this.requireReady();
    if (this.running) throw sshError('busy');
    const ending = new Deferred<ExecResult>();
    const isHeard = () => this.running?.run === run && !this.isDead;
    const run: ScriptedRun = {
      address: this.address,
      command,
      cancelled: false,
      stdout: text => void (isHeard() && onStdout(toBytes(text))),
      stderr: text => void (isHeard() && onStderr(toBytes(text))),
      finish: ({
        signal = null,
        exitCode = signal ? null : 0,
        leftJobAttached = false,
      } = {}) => {
        if (!isHeard()) return;
        this.running = null;
        ending.resolve({ exitCode, signal, leftJobAttached });
      },
    };
    this.running = {
      run,
      fail: why => {
        this.running = null;
        ending.reject(sshError(why, this.ssh.executed.includes(run)));
      },
    };
    void this.wait().then(() => this.send(run));
    return ending.promise;
  }

  async cancel(): Promise<CancelOutcome> {
    const run = this.running?.run;
    this.running?.fail('cancelled');
    if (!run || !this.ssh.executed.includes(run)) return 'notSent';
    run.cancelled = true;
    await this.wait(this.script.cancelDelayMs);
    if (this.isDead || this.failure) return 'noExitSeen';
    return this.script.cancelOutcome ?? 'ended';
  }

  disconnect() {
    this.close('cancelled');
  }

  onClosed(listener: () => void) {
    this.closeListeners.push(failure => {
      if (this.isAuthenticated && failure !== 'cancelled') listener();
    });
  }

  close(failure: Failure) {
    if (this.failure) return;
    this.failure = failure;
    this.running?.fail(failure);
    this.closeListeners.forEach(listener => listener(failure));
  }

  private async send(run: ScriptedRun) {
    if (this.running?.run !== run) return;
    if (this.isDead) return this.close('noAnswer');
    this.ssh.executed.push(run);
    if (this.script.refusesExec) return this.running.fail('execRefused');
    const reply = this.script.replies?.[run.command] ?? this.script.reply ?? {};
    for (const chunk of reply.chunks ?? []) {
      if (typeof chunk === 'object' && 'stderr' in chunk)
        run.stderr(chunk.stderr);
      else run.stdout(chunk);
    }
    if (reply.neverEnds) return;
    await this.wait(reply.delayMs);
    run.finish(reply);
  }

  /** Sets a timer only for a scripted delay, and ends early on a close. */
  private async wait(ms = 0) {
    if (ms === 0 || this.failure) return;
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, ms);
      this.closeListeners.push(() => resolve(clearTimeout(timer)));
    });
  }

  /** Also throws if the link has closed for another reason. */
  private failIf(failure: Failure | false | undefined) {
    if (failure) this.close(failure);
    if (this.failure) throw sshError(this.failure);
  }

  private requireReady() {
    if (this.failure || !this.isAuthenticated) throw sshError('linkLost');
  }
}

/** An SshService with no network. Keys are checked by the real code. */
export function createScriptedSsh(): ScriptedSsh {
  const hosts = new Map<string, ScriptedHost>();
  const transports: ScriptedTransport[] = [];
  const ssh: ScriptedSsh = {
    connected: [],
    authenticated: [],
    executed: [],
    checkKey: (...args) => nodeSsh.checkKey(...args),
    createTransport() {
      const transport = new ScriptedTransport(ssh);
      transports.push(transport);
      return transport;
    },
    host(address, changes) {
      const digest = Buffer.alloc(32, address).toString('base64').slice(0, 43);
      const host = hosts.get(address) ?? {
        keyType: 'ssh-ed25519',
        fingerprint: `SHA256:${digest}`,
      };
      hosts.set(address, host);
      return Object.assign(host, changes);
    },
    openLinks: address =>
      transports.filter(
        link =>
          link.address &&
          !link.failure &&
          link.address === (address ?? link.address),
      ),
    dropLink: address =>
      ssh.openLinks(address).forEach(link => link.close('linkLost')),
    killLinkSilently: address =>
      ssh.openLinks(address).forEach(link => (link.isDead = true)),
  };
  return ssh;
}
