export type SshErrorKind =
  | 'timeout'
  | 'auth'
  | 'unreachable'
  | 'hostkey'
  /** The link was lost, or is of no more use. */
  | 'closed'
  /** The server declined to run the command. */
  | 'refused'
  | 'cancelled';

/** Its message is for the user, names a next step, and holds no secret. */
export class SshError extends Error {
  readonly kind: SshErrorKind;
  /** Whether an exec request may have left. If so, it is never retried. */
  readonly maybeSent: boolean;

  constructor(kind: SshErrorKind, message: string, maybeSent = false) {
    super(message);
    this.name = 'SshError';
    this.kind = kind;
    this.maybeSent = maybeSent;
  }
}

/** A pasted key that cannot be used, and the form field to blame. */
export class KeyError extends Error {
  readonly field: 'privateKey' | 'passphrase';

  constructor(field: KeyError['field'], message: string) {
    super(message);
    this.name = 'KeyError';
    this.field = field;
  }
}
