import { Buffer as PackagedBuffer } from 'buffer';
import QuickCrypto, { install } from 'react-native-quick-crypto';
import type { SshCrypto } from '../../ssh/platform';

/** ssh2 calls Node's undocumented `utf8Slice`, `latin1Write` and their kin. */
function addNodeMethods(prototype: object): void {
  for (const encoding of ['utf8', 'latin1', 'hex', 'base64'] as const) {
    Object.assign(prototype, {
      [`${encoding}Slice`](this: PackagedBuffer, start?: number, end?: number) {
        return this.toString(encoding, start, end);
      },
      [`${encoding}Write`](
        this: PackagedBuffer,
        text: string,
        offset = 0,
        length = this.length - offset,
      ) {
        return this.write(text, offset, length, encoding);
      },
    });
  }
}

function generateMlKemKeys(): object {
  const pair = new QuickCrypto.MlKem('ML-KEM-768');
  pair.generateKeyPairSync();
  return {
    publicKey: QuickCrypto.createPublicKey({
      key: pair.getPublicKey(),
      format: 'der',
      type: 'spki',
    }),
    privateKey: QuickCrypto.createPrivateKey({
      key: pair.getPrivateKey(),
      format: 'der',
      type: 'pkcs8',
    }),
  };
}

// Where quick-crypto differs from Node, ssh2 silently offers fewer algorithms.
const asInNode = {
  getCiphers: (): string[] =>
    QuickCrypto.getCiphers().map(name => name.toLowerCase()),

  getHashes: (): string[] =>
    QuickCrypto.getHashes().map(name =>
      name.toLowerCase().replace('sha2-', 'sha'),
    ),

  generateKeyPairSync: (type: 'x25519' | 'ml-kem-768'): object =>
    type === 'ml-kem-768'
      ? generateMlKemKeys()
      : QuickCrypto.generateKeyPairSync(type),

  decapsulate: (
    ...args: Parameters<typeof QuickCrypto.decapsulate>
  ): Uint8Array =>
    QuickCrypto.Buffer.from(QuickCrypto.decapsulate(...args) as ArrayBuffer),
};

/** Also sets up the globals that ssh2 expects: `Buffer` and `process.nextTick`. */
export function installCrypto(): SshCrypto {
  install();
  addNodeMethods(QuickCrypto.Buffer.prototype);
  // Streams and ssh2's ASN.1 reader make their buffers with this one.
  addNodeMethods(PackagedBuffer.prototype as object);
  return { ...QuickCrypto, ...asInNode };
}
