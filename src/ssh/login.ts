import type { Credential, HostKey } from '../model/host';
import { type AuthPlan, planAuth } from './authPlan';
import { type Countdown, startCountdown } from './countdown';
import { Deferred } from './deferred';
import { sshError } from './failures';
import { describeHostKey, hostKeyAlgorithms } from './hostKey';
import type { Link } from './link';
import type { SshRuntime } from './runtime';
import type { AuthAttempt } from './ssh2Types';
import type { SshTarget } from './transport';

/** Takes a link from dialling to logged in, with a halt at the host key. */
export class Login {
  private readonly runtime: SshRuntime;
  private readonly link: Link;
  private plan: AuthPlan | null = null;
  private offer: { key: HostKey; accept(): void } | null = null;
  private keyShown: Deferred<HostKey> | null = null;
  private loggedIn: Deferred<void> | null = null;
  private deadline: Countdown | null = null;
  private msLeft = 0;

  constructor(runtime: SshRuntime, link: Link) {
    this.runtime = runtime;
    this.link = link;
    link.client.on('change password', () => link.close('passwordExpired'));
    link.client.on('ready', () => {
      // A server cannot skip the trust prompt by announcing success.
      if (link.phase !== 'login') return link.close('handshake');
      link.phase = 'ready';
      this.finish();
      this.loggedIn?.resolve();
    });
    link.onClose(failure => {
      this.finish();
      (this.loggedIn ?? this.keyShown)?.reject(sshError(failure));
    });
  }

  async connect(
    target: SshTarget,
    credential: Credential,
    timeoutSec: number,
  ): Promise<HostKey> {
    const { link, runtime } = this;
    if (link.failure || this.keyShown) {
      throw sshError(link.failure ?? 'linkLost');
    }
    this.keyShown = new Deferred();
    this.msLeft = link.firstReplyMs = timeoutSec * 1000;
    this.plan = planAuth(runtime, target, credential, link.close.bind(link));
    try {
      if (this.plan) this.dial(target);
      else link.close('unreadableKey');
    } catch {
      link.close('noRoute');
    }
    return this.keyShown.promise;
  }

  async authenticate(trustedFingerprint: string): Promise<void> {
    const { link, offer } = this;
    if (offer?.key.fingerprint !== trustedFingerprint) link.close('mismatch');
    if (link.failure || !offer) throw sshError(link.failure ?? 'mismatch');
    if (!this.loggedIn) {
      this.loggedIn = new Deferred();
      link.phase = 'login';
      this.runDeadline();
      try {
        offer.accept();
      } catch {
        link.close('handshake');
      }
    }
    return this.loggedIn.promise;
  }

  private dial({ address, port, username, hostKeyType }: SshTarget): void {
    const sock = this.runtime.dial(address, port, this.msLeft);
    this.link.attach(sock);
    this.runDeadline();
    this.link.client.connect({
      sock,
      username,
      // ssh2's own timer would run on while the user reads the fingerprint.
      readyTimeout: 0,
      algorithms: { serverHostKey: hostKeyAlgorithms(hostKeyType) },
      hostVerifier: (blob, verify) => {
        this.onHostKey(describeHostKey(this.runtime, blob), () => verify(true));
      },
      pipelineAuth: knowsAlgorithms => this.canPipeline(knowsAlgorithms),
      authHandler: (methodsLeft, partialSuccess) =>
        this.nextAttempt(methodsLeft, partialSuccess),
    });
  }

  private onHostKey(key: HostKey, accept: () => void): void {
    if (this.offer) {
      // A long connection exchanges keys again, and must stay with this host.
      if (key.fingerprint === this.offer.key.fingerprint && this.loggedIn) {
        accept();
      } else {
        this.link.close('mismatch');
      }
      return;
    }
    this.offer = { key, accept };
    this.link.phase = 'trust';
    this.msLeft = this.deadline?.stop() ?? 0;
    this.keyShown?.resolve(key);
  }

  /** An RSA key can sign only once the server has listed its hashes (RFC 8308). */
  private canPipeline(knowsAlgorithms: boolean): boolean {
    const first = this.plan?.first;
    const isRsa = first?.type === 'publickey' && first.key.type === 'ssh-rsa';
    return this.link.server.takesPipelining && (knowsAlgorithms || !isRsa);
  }

  private nextAttempt(
    methodsLeft: string[] | null,
    partialSuccess: boolean | null,
  ): AuthAttempt | undefined {
    if (this.link.phase !== 'login' || !this.plan) return undefined;
    if (methodsLeft === null) return this.plan.first;
    const next = partialSuccess
      ? 'secondFactor'
      : this.plan.afterRefusal(methodsLeft);
    if (typeof next !== 'string') return next;
    this.link.close(next);
    return undefined;
  }

  private runDeadline(): void {
    const { link } = this;
    this.deadline = startCountdown(this.msLeft, () =>
      link.close(link.phase === 'dial' ? 'dialTimeout' : 'loginTimeout'),
    );
  }

  private finish(): void {
    this.deadline?.stop();
    this.plan = null;
  }
}
