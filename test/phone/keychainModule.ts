function failure(code) {
  return Object.assign(new Error('A message in the user’s language'), { code });
}

/** The native half of react-native-keychain, with our patch on Android. */
export function createKeychain(os) {
  const android = os === 'android';
  const items = new Map();
  const device = {
    items,
    passcode: true,
    biometry: android ? 'Fingerprint' : 'FaceID',
    locked: false,
    /** The title of each prompt shown. */
    prompts: [],
    /** How the next prompts end: an error code, or null to pass. */
    answers: [],
    /** The error code for each item whose key no longer works. */
    deadKeys: new Map(),
  };

  function prompt(options) {
    if (!device.passcode) throw failure('E_INTERNAL_ERROR');
    device.prompts.push(options?.authenticationPrompt?.title);
    const code = device.answers.shift();
    if (code) throw failure(code);
  }

  function checkKey(service) {
    const code = device.deadKeys.get(service);
    if (code) throw failure(code);
  }

  const native = {
    isPasscodeAuthAvailable: async () => device.passcode,
    getSupportedBiometryType: async () => device.biometry,

    async setGenericPasswordForOptions(options, username, password) {
      const { service } = options;
      const storage = android
        ? (options.storage ?? 'KeystoreAESGCM_NoAuth')
        : 'keychain';
      const guarded = android
        ? storage !== 'KeystoreAESGCM_NoAuth'
        : options.accessControl !== undefined;
      if (android) {
        if (!username || !password) throw failure('E_INVALID_PARAMETERS');
        checkKey(service);
        if (guarded) prompt(options);
      } else {
        items.delete(service);
        if (device.locked) throw failure('E_AUTH_INTERACTION_NOT_ALLOWED');
      }
      items.set(service, { options, guarded, username, password, storage });
      return { service, storage };
    },

    async getGenericPasswordForOptions(options) {
      const { service } = options;
      if (!items.has(service)) return false;
      if (device.locked) throw failure('E_AUTH_INTERACTION_NOT_ALLOWED');
      const { guarded, username, password, storage } = items.get(service);
      if (guarded) prompt(options);
      checkKey(service);
      return { service, username, password, storage };
    },

    async resetGenericPasswordForOptions({ service }) {
      items.delete(service);
      device.deadKeys.delete(service);
      return true;
    },

    async getAllGenericPasswordServices(options) {
      const all = [...items.keys()];
      if (android) return all;
      const plain = all.filter(service => !items.get(service).guarded);
      if (options?.skipUIAuth) return plain;
      if (plain.length < all.length) prompt(options);
      return all;
    },
  };

  return Object.assign(device, { native });
}
