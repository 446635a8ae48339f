import { keyError, type KeyProblem } from './problems';
import { toBase64, toBytes } from './wire';

export interface Pem {
  /** The word before `PRIVATE KEY`, such as `OPENSSH`; empty for PKCS#8. */
  kind: string;
  /** The cipher and IV of an encrypted PKCS#1 key. */
  dekInfo?: string;
  bytes: Uint8Array;
}

// These match tidied text, where a run of dashes or of spaces is one character.
const BEGIN = /- ?BEGIN (?:([A-Z0-9]+) )?PRIVATE KEY ?-/g;
const END = /- ?END (?:[A-Z0-9]+ )?PRIVATE KEY/;
const ENCRYPTION_HEADERS =
  /^Proc-Type:4,ENCRYPTEDDEK-Info:(DES[\w-]*,[\dA-F]{16}|[\w-]+,[\dA-F]{32})/i;
const BASE64 = /^[A-Za-z\d+/]+={0,2}$/;

const LOOKALIKES: [RegExp, KeyProblem][] = [
  [/PuTTY-User-Key-File/, 'putty'],
  [/BEGIN PGP/, 'pgp'],
  [/BEGIN SSH2 ENCRYPTED/, 'sshCom'],
  [END, 'cutOff'],
  [/PUBLIC KEY ?-|(ssh|ecdsa)-[\w@.-]{1,50} AAAA/, 'publicKey'],
  [/BEGIN CERTIFICATE/, 'certificate'],
];

/** Undoes what mail, notes, chat and JSON do to text on its way to a phone. */
function tidy(pasted: string): string {
  return pasted
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\\[rn]/g, ' ')
    .replace(/[\s>]+/g, ' ')
    .replace(/[-\u2010-\u2015\u2212]+/g, '-');
}

/** Finds the one private key in pasted text, or says what is there instead. */
export function findPem(pasted: string): Pem {
  const text = tidy(pasted);
  const [begin, another] = Array.from(text.matchAll(BEGIN));
  if (!begin) {
    const lookalike = LOOKALIKES.find(([pattern]) => pattern.test(text));
    throw keyError(lookalike?.[1] ?? 'notAKey');
  }
  if (another) throw keyError('several');

  const rest = text.slice(begin.index + begin[0].length);
  const end = rest.search(END);
  if (end < 0) throw keyError('cutOff');
  const body = rest.slice(0, end).replace(/ /g, '');
  const base64 = body.replace(ENCRYPTION_HEADERS, '');
  if (!BASE64.test(base64)) throw keyError('damaged');
  return {
    kind: begin[1] ?? '',
    dekInfo: ENCRYPTION_HEADERS.exec(body)?.[1],
    bytes: toBytes(base64, 'base64'),
  };
}

export function writePem({ kind, dekInfo, bytes }: Pem): string {
  const label = `${kind} PRIVATE KEY`.trim();
  const headers = dekInfo
    ? `Proc-Type: 4,ENCRYPTED\nDEK-Info: ${dekInfo}\n\n`
    : '';
  const lines = toBase64(bytes).replace(/.{1,64}/g, '$&\n');
  return `-----BEGIN ${label}-----\n${headers}${lines}-----END ${label}-----\n`;
}
