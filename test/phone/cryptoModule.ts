import crypto from 'node:crypto';

const FORMATS = ['der', 'pem'];
const ENCODINGS = ['pkcs1', 'pkcs8', 'spki', 'sec1'];
const PRIVATE_KEY = 2;

/** What precedes a raw X25519 key in DER (RFC 8410). */
const X25519_PREFIX = {
  pkcs8: '302e020100300506032b656e04220420',
  spki: '302a300506032b656e032100',
};

/** Node 20 has no ML-KEM, so its keys here are labels and its secret is zeros. */
const ML_KEM = 'ml-kem-768';

function x25519Der(raw, type) {
  const prefix = Buffer.from(X25519_PREFIX[type], 'hex');
  return { key: Buffer.concat([prefix, raw]), format: 'der', type };
}

/**
 * The native halves of quick-crypto and quick-base64, on Node's OpenSSL. Like
 * the real ones they take and give only the JavaScript side's ArrayBuffers.
 */
export function createCryptoModules(realm = globalThis) {
  const give = bytes => new realm.Uint8Array(Buffer.from(bytes)).buffer;
  function take(buffer) {
    if (buffer instanceof realm.ArrayBuffer) return Buffer.from(buffer);
    throw new TypeError('The value is not an ArrayBuffer');
  }

  function digester(start) {
    let hash;
    return {
      createHash: name => (hash = start(name)),
      createHmac: (name, key) => (hash = start(name, take(key))),
      update: data => hash.update(typeof data === 'string' ? data : take(data)),
      digest: () => give(hash.digest()),
      getSupportedHashAlgorithms: () => ['MD5', 'SHA1', 'SHA2-256', 'SHA2-512'],
    };
  }

  function signer() {
    const parts = [];
    let digest;
    return {
      init: name => (digest = name || null),
      update: data => parts.push(Buffer.from(take(data))),
      sign: ({ key }) => give(crypto.sign(digest, Buffer.concat(parts), key)),
      verify: ({ key }, signature) =>
        crypto.verify(digest, Buffer.concat(parts), key, take(signature)),
    };
  }

  function createCipher({ isCipher, cipherType, cipherKey, iv }) {
    const create = isCipher ? crypto.createCipheriv : crypto.createDecipheriv;
    const cipher = create(cipherType, take(cipherKey), take(iv));
    return {
      update: data => give(cipher.update(take(data))),
      final: () => give(cipher.final()),
      setAutoPadding: on => Boolean(cipher.setAutoPadding(on)),
      setAAD: data => Boolean(cipher.setAAD(take(data))),
      setAuthTag: tag => Boolean(cipher.setAuthTag(take(tag))),
      getAuthTag: () => give(cipher.getAuthTag()),
    };
  }

  const hybrids = {
    Hash: () => digester(crypto.createHash),
    Hmac: () => digester(crypto.createHmac),
    SignHandle: signer,
    VerifyHandle: signer,
    CipherFactory: () => ({ createCipher }),
    Cipher: () => ({
      getSupportedCiphers: () =>
        crypto.getCiphers().map(name => name.toUpperCase()),
      getCipherInfo: (name, keyLength, ivLength) =>
        crypto.getCipherInfo(name, { keyLength, ivLength }),
    }),
    Random: () => ({ randomFillSync: crypto.randomFillSync }),
    Utils: () => ({
      timingSafeEqual: (a, b) => crypto.timingSafeEqual(take(a), take(b)),
      stringToBuffer: (text, encoding) => give(Buffer.from(text, encoding)),
      bufferToString: (buffer, ...how) => take(buffer).toString(...how),
    }),

    KeyObjectHandle: () => ({
      init(kind, data, format, encoding, passphrase) {
        const key = take(data);
        const type = ENCODINGS[encoding];
        const create =
          kind === PRIVATE_KEY
            ? crypto.createPrivateKey
            : crypto.createPublicKey;
        this.key =
          String(key) === `${ML_KEM} ${type}`
            ? { asymmetricKeyType: ML_KEM, export: () => key }
            : create({
                key,
                type,
                format: FORMATS[format],
                passphrase: passphrase && take(passphrase),
              });
        return true;
      },
      getAsymmetricKeyType() {
        return this.key.asymmetricKeyType;
      },
      exportKey(format, encoding) {
        if (format !== undefined) {
          const type = ENCODINGS[encoding];
          return give(this.key.export({ format: FORMATS[format], type }));
        }
        const { d, x } = this.key.export({ format: 'jwk' });
        return give(Buffer.from(d ?? x, 'base64url'));
      },
    }),

    EdKeyPair() {
      let curve, pair;
      return {
        setCurve: name => (curve = name),
        generateKeyPairSync: () => (pair = crypto.generateKeyPairSync(curve)),
        getPublicKey: () =>
          give(pair.publicKey.export({ format: 'der', type: 'spki' })),
        getPrivateKey: () =>
          give(pair.privateKey.export({ format: 'der', type: 'pkcs8' })),
        diffieHellman: (ours, theirs) =>
          give(
            crypto.diffieHellman({
              privateKey: crypto.createPrivateKey(
                x25519Der(take(ours), 'pkcs8'),
              ),
              publicKey: crypto.createPublicKey(
                x25519Der(take(theirs), 'spki'),
              ),
            }),
          ),
      };
    },

    MlKemKeyPair() {
      let variant, made;
      return {
        setVariant: name => (variant = name.toLowerCase()),
        generateKeyPairSync: () => (made = variant),
        getPublicKey: () => give(`${made} spki`),
        getPrivateKey: () => give(`${made} pkcs8`),
        setPrivateKey: take,
        decapsulateSync: () => give(Buffer.alloc(32)),
      };
    },
  };

  return {
    nitro: { createHybridObject: name => hybrids[name]() },
    base64: {
      base64FromArrayBuffer: (buffer, urlSafe) =>
        take(buffer).toString(urlSafe ? 'base64url' : 'base64'),
      base64ToArrayBuffer: text => give(Buffer.from(text, 'base64')),
    },
  };
}
