import type { Credential, HostKey } from '../model/host';
import { sshError } from './failures';
import { Link } from './link';
import { Login } from './login';
import { RemoteCommand } from './remoteCommand';
import type { SshRuntime } from './runtime';
import { SpareChannel } from './spareChannel';
import type {
  CancelOutcome,
  ExecResult,
  OutputListener,
  ServerInfo,
  SshTarget,
  SshTransport,
} from './transport';

/** Nobody waits on a keep-alive, so it can sit out a gap in coverage. */
const KEEP_ALIVE_REPLY_MS = 15_000;

/** A failed ping has closed the link, and that is how it is reported. */
function ignore(): void {}

export class Ssh2Transport implements SshTransport {
  private readonly link: Link;
  private readonly login: Login;
  private readonly spare: SpareChannel;
  private command: RemoteCommand | null = null;
  private linkCheck: Promise<void> | null = null;
  private keepAliveSec = 0;
  private keepAlive: ReturnType<typeof setInterval> | undefined;

  constructor(runtime: SshRuntime) {
    this.link = new Link(new runtime.Client());
    this.login = new Login(runtime, this.link);
    this.spare = new SpareChannel(this.link);
    this.link.onClose(() => this.setKeepAlive(0));
  }

  connect(
    target: SshTarget,
    credential: Credential,
    timeoutSec: number,
  ): Promise<HostKey> {
    return this.login.connect(target, credential, timeoutSec);
  }

  async authenticate(trustedFingerprint: string): Promise<ServerInfo> {
    await this.login.authenticate(trustedFingerprint);
    void this.spare.open();
    this.setKeepAlive(this.keepAliveSec);
    return { isWindows: this.link.server.isWindows };
  }

  setKeepAlive(intervalSec: number): void {
    this.keepAliveSec = intervalSec;
    clearInterval(this.keepAlive);
    if (intervalSec === 0 || !this.link.isReady()) return;
    this.keepAlive = setInterval(() => {
      this.link.ping(KEEP_ALIVE_REPLY_MS).catch(ignore);
    }, intervalSec * 1000);
  }

  warm(): void {
    // A stray touch must not put a running command on the short deadline.
    if (this.link.isReady() && !this.running()) void this.prepare();
  }

  async probe(): Promise<void> {
    if (!this.link.isReady()) throw sshError('linkLost');
    await this.link.ping();
  }

  async exec(
    text: string,
    onStdout: OutputListener,
    onStderr: OutputListener,
  ): Promise<ExecResult> {
    if (!this.link.isReady()) throw sshError('linkLost');
    if (this.running()) throw sshError('busy');
    const command = new RemoteCommand(this.link, onStdout, onStderr);
    this.command = command;
    void this.send(command, text);
    try {
      return await command.result;
    } finally {
      // No sooner, since some servers allow only one session at a time.
      void this.spare.open();
    }
  }

  async cancel(): Promise<CancelOutcome> {
    const outcome = this.running()?.cancel();
    if (!outcome) return 'notSent';
    // Or this command's exit could close the session under the next one.
    if (this.link.server.closesSpareOnExit) this.spare.holdUntil(outcome);
    return outcome;
  }

  disconnect(): void {
    this.link.close('cancelled');
  }

  onClosed(listener: () => void): void {
    this.link.onClose(failure => {
      if (this.link.phase === 'ready' && failure !== 'cancelled') listener();
    });
  }

  private running(): RemoteCommand | null {
    return this.command?.isSettled() ? null : this.command;
  }

  /** Opens a session and checks a quiet link, in one shared round trip. */
  private async prepare(): Promise<void> {
    if (this.link.isFresh()) return this.spare.open();
    this.linkCheck ??= this.link.ping().then(() => {
      this.linkCheck = null;
    }, ignore);
    await Promise.all([this.linkCheck, this.spare.open()]);
  }

  private async send(command: RemoteCommand, text: string): Promise<void> {
    await this.prepare();
    // A refusal may date from before the server had freed the last session.
    if (!this.spare.isOpen()) await this.spare.open();
    if (command.isSettled()) return;
    const channel = this.spare.take();
    if (channel) command.send(channel, text);
    // Sessions that outlive their commands use a connection up.
    else this.link.close('noChannel');
  }
}
