import { SshError, type SshErrorKind } from './errors';

const REASONS: Record<SshErrorKind, string> = {
  timeout: 'Connection timed out',
  auth: 'Authentication refused',
  unreachable: 'Host unreachable',
  hostkey: 'Host key mismatch',
  closed: 'Connection lost',
  refused: 'Command refused',
  cancelled: 'Cancelled',
};

const CHECK_ROUTE =
  'Check the address and port. On an iPhone, a server on your own network needs Local Network allowed in Settings.';

const FAILURES = {
  dialTimeout: ['timeout', CHECK_ROUTE],
  loginTimeout: [
    'timeout',
    'The port is open, but the login did not finish. Check that it is the SSH port, or raise the connection timeout.',
  ],
  noRoute: ['unreachable', CHECK_ROUTE],
  nameNotFound: [
    'unreachable',
    'The name was not found. Check its spelling, or use the IP address.',
  ],
  portClosed: [
    'unreachable',
    'The connection was refused. Check the port, and that the SSH server is running.',
  ],
  handshake: [
    'unreachable',
    'The SSH handshake was broken off. Check the port, and that the server has not blocked your address.',
  ],
  noAlgorithm: [
    'unreachable',
    'The server shares no encryption algorithm with this app. Update it, or allow AES and Curve25519 on it.',
  ],
  mismatch: [
    'hostkey',
    'If the server was rebuilt, use "Forget host key" in the host editor.',
  ],
  wrongPassword: ['auth', 'Check the username and password.'],
  wrongKey: [
    'auth',
    "Check the username, and that this key is in the account's authorized_keys.",
  ],
  passwordsOff: ['auth', 'Password login is off on this server. Use a key.'],
  keysOff: ['auth', 'Key login is off on this server. Use a password.'],
  secondFactor: [
    'auth',
    'The server wants a second factor, which this app cannot give. Use a login that needs only a key or a password.',
  ],
  passwordExpired: [
    'auth',
    'The password has expired. Change it from a terminal.',
  ],
  unreadableKey: [
    'auth',
    'The saved key cannot be read. Paste it again in the host editor.',
  ],
  turnedAway: ['auth', 'Check the username, and the password or key.'],
  linkLost: ['closed', 'Check your network, then connect again.'],
  noAnswer: [
    'closed',
    'The server stopped answering. Check your network, then connect again.',
  ],
  noChannel: [
    'closed',
    'The server would not keep a session open. Check that this account may run commands.',
  ],
  execRefused: ['refused', 'Check that this account may run commands.'],
  busy: ['refused', 'A command is already running.'],
  cancelled: ['cancelled', 'Nothing more was sent.'],
} satisfies Record<string, [SshErrorKind, nextStep: string]>;

export type Failure = keyof typeof FAILURES;

/** Messages are fixed text, so none can carry a secret or a server's words. */
export function sshError(failure: Failure, maybeSent = false): SshError {
  const [kind, nextStep] = FAILURES[failure];
  return new SshError(kind, `${REASONS[kind]}. ${nextStep}`, maybeSent);
}

export type Phase = 'dial' | 'handshake' | 'trust' | 'login' | 'ready';

/**
 * Why a link ended. The phone's socket errors carry only a message, which iOS
 * translates, so the phase decides and the text can only sharpen the advice.
 */
export function explainLoss(phase: Phase, message: string): Failure {
  if (message.startsWith('Handshake failed')) {
    return message.includes('no matching') ? 'noAlgorithm' : 'handshake';
  }
  switch (phase) {
    case 'dial':
      if (/ENOTFOUND|EAI_|resolve host|nodename/i.test(message)) {
        return 'nameNotFound';
      }
      if (/ECONNREFUSED|connection refused/i.test(message)) return 'portClosed';
      return /ETIMEDOUT|timed out|after \d+ms$/i.test(message)
        ? 'dialTimeout'
        : 'noRoute';
    case 'handshake':
      return 'handshake';
    case 'login':
      // At MaxAuthTries, OpenSSH hangs up in place of refusing.
      return /authentication fail/i.test(message) ? 'turnedAway' : 'linkLost';
    default:
      return 'linkLost';
  }
}
