import { createCryptoModules } from '../../../test/phone/cryptoModule';

const { nitro, base64 } = createCryptoModules();
const NodeBuffer = Buffer;
let crypto, PhoneBuffer;

beforeAll(() => {
  require('react-native').NativeModules.QuickBase64 = base64;
  jest.doMock('react-native-nitro-modules', () => ({ NitroModules: nitro }));
  // A phone has only the package of this name.
  jest.doMock('buffer', () => jest.requireActual('buffer/'));
  crypto = require('./crypto').installCrypto();
  PhoneBuffer = global.Buffer;
  global.Buffer = NodeBuffer;
});

test('installs the global Buffer that its results are made of', () => {
  expect(PhoneBuffer).not.toBe(NodeBuffer);
  expect(crypto.createHash('sha256').digest()).toBeInstanceOf(PhoneBuffer);
});

test('names ciphers and hashes as Node does', () => {
  expect(crypto.getCiphers()).toContain('aes-128-gcm');
  expect(crypto.getHashes()).toEqual(['md5', 'sha1', 'sha256', 'sha512']);
});

test.each([
  ['global', () => PhoneBuffer],
  ['packaged', () => require('buffer').Buffer],
])('the %s Buffer slices and writes as Node’s does', (_, which) => {
  const exercise = bytes => [
    bytes.utf8Write('né€', 1, 6),
    bytes.latin1Write('ÿz', 7, 1),
    bytes.utf8Write('tail', 8),
    bytes.utf8Slice(1, 7),
    bytes.latin1Slice(7),
    bytes.hexSlice(),
    bytes.base64Slice(2, 9),
  ];

  expect(which()).not.toBe(NodeBuffer);
  expect(exercise(which().alloc(12))).toEqual(exercise(NodeBuffer.alloc(12)));
});

test('makes ML-KEM key objects, whose shared secret is a Buffer', () => {
  const { publicKey, privateKey } = crypto.generateKeyPairSync('ml-kem-768');
  const secret = crypto.decapsulate(privateKey, PhoneBuffer.alloc(1088));

  expect(publicKey.asymmetricKeyType).toBe('ml-kem-768');
  expect(secret).toBeInstanceOf(PhoneBuffer);
  expect(secret).toHaveLength(32);
});

test('leaves other kinds of key to the library', () => {
  const { publicKey } = crypto.generateKeyPairSync('x25519');

  expect(publicKey.asymmetricKeyType).toBe('x25519');
});
