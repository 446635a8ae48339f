// What this layer uses of ssh2, with the additions in patches/.
import type { Buffer } from 'buffer';
import type { SshSocket } from './platform';
import type { OutputListener } from './transport';

export interface ParsedKey {
  type: string;
  isPrivateKey(): boolean;
  sign(data: Uint8Array, hash?: string): Uint8Array | Error;
  verify(
    data: Uint8Array,
    signature: Uint8Array,
    hash?: string,
  ): boolean | Error;
}

export type PromptListener = (
  name: string,
  instructions: string,
  language: string,
  prompts: { echo: boolean }[],
  answer: (responses: string[]) => void,
) => void;

export type AuthAttempt = { username: string } & (
  | { type: 'password'; password: string }
  | { type: 'publickey'; key: ParsedKey }
  | { type: 'keyboard-interactive'; prompt: PromptListener }
);

export interface Channel {
  readonly incoming: { state: 'open' | 'eof' | 'closed' };
  readonly stderr: { on(event: 'data', listener: OutputListener): void };
  on(event: 'data', listener: OutputListener): void;
  on(
    event: 'exit',
    listener: (code: number | null, signal?: string) => void,
  ): void;
  on(event: 'close', listener: () => void): void;
  eof(): void;
  signal(name: 'TERM'): void;
  close(): void;
}

interface ClientConfig {
  sock: SshSocket;
  username: string;
  readyTimeout: number;
  algorithms: { serverHostKey: string[] };
  /** Whatever it returns, a promise included, is taken as the verdict. */
  hostVerifier(blob: Buffer, verify: (trusted: boolean) => void): undefined;
  /** `methodsLeft` is null at first. Returning nothing sends nothing. */
  authHandler(
    methodsLeft: string[] | null,
    partialSuccess: boolean | null,
  ): AuthAttempt | undefined;
  pipelineAuth(knowsSignatureAlgorithms: boolean): boolean;
}

export interface Client {
  connect(config: ClientConfig): void;
  on(event: 'connect' | 'ready' | 'end' | 'close', listener: () => void): void;
  on(event: 'ident', listener: (ident: string) => void): void;
  on(event: 'change password', listener: () => void): void;
  on(event: 'error', listener: (error: Error) => void): void;
  ping(onReply: () => void): void;
  openSession(onReply: (error?: Error, channel?: Channel) => void): void;
  execOn(
    channel: Channel,
    command: string,
    onReply: (error?: Error) => void,
  ): void;
  end(): void;
}
