/** A Duplex stream, of which only what this layer calls is typed. */
export interface SshSocket {
  /** True until the `connect` event. */
  readonly connecting: boolean;
  on(event: 'data' | 'close', listener: () => void): unknown;
  destroy(): unknown;
}

interface PrivateKey {
  readonly asymmetricKeyType?: string;
  export(options: { type: 'pkcs1' | 'pkcs8'; format: 'der' }): Uint8Array;
}

interface PublicKey {
  export(options: { type: 'spki'; format: 'der' }): Uint8Array;
}

interface Decipher {
  setAutoPadding(on: boolean): unknown;
  /** Only GCM has one. */
  setAuthTag?(tag: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/**
 * A module shaped like `node:crypto`. ssh2 gets all of it; these are the calls
 * that this layer makes itself.
 */
export interface SshCrypto {
  createPrivateKey(input: {
    key: string;
    format: 'pem';
    passphrase?: string;
  }): PrivateKey;
  createPublicKey(privatePem: string): PublicKey;
  createDecipheriv(cipher: string, key: Uint8Array, iv: Uint8Array): Decipher;
}

/** Called once, at first use. A global `Buffer` must exist when it returns. */
export type SshPlatform = () => {
  crypto: SshCrypto;
  dial: (address: string, port: number, timeoutMs: number) => SshSocket;
};
