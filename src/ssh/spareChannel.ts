import type { Link } from './link';
import type { Channel } from './ssh2Types';

/** A session opened before the tap. It runs nothing until it is taken. */
export class SpareChannel {
  private readonly link: Link;
  private channel: Channel | null = null;
  private heldUntil: Promise<unknown> | null = null;
  private opening: Promise<void> | null = null;

  constructor(link: Link) {
    this.link = link;
  }

  /** Resolves when the server has answered, even with a no, or is gone. */
  async open(): Promise<void> {
    if (this.heldUntil) await this.heldUntil;
    if (this.isOpen()) return;
    this.opening ??= this.link
      .request<void>(reply =>
        this.link.client.openSession((_refusal, channel) => {
          this.channel = channel ?? null;
          this.opening = null;
          reply();
        }),
      )
      .catch(() => {});
    await this.opening;
  }

  /** Opens no session before this has happened. */
  holdUntil(event: Promise<unknown>): void {
    this.heldUntil = event;
  }

  isOpen(): boolean {
    return this.channel?.incoming.state === 'open';
  }

  /** Null if the server refused the session, or has closed it since. */
  take(): Channel | null {
    const channel = this.isOpen() ? this.channel : null;
    this.channel = null;
    return channel;
  }
}
