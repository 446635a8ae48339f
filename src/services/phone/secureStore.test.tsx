import { installDevice, PLATFORMS } from '../../../test/phone/device';

describe.each(PLATFORMS)('the secure store on %s', os => {
  let keychain, secureStore;
  beforeEach(() => {
    ({ keychain } = installDevice(os));
    ({ secureStore } = require('./secureStore'));
  });

  test('keeps each secret under its ref, with no prompt', async () => {
    await secureStore.write('a', 'first');
    await secureStore.write('b', 'second');
    await secureStore.write('a', 'third');
    await secureStore.remove('b');

    expect(await secureStore.read('a')).toBe('third');
    expect(await secureStore.read('b')).toBeNull();
    expect(keychain.prompts).toEqual([]);
  });

  test('binds a secret to this device, unlocked, with no sync', async () => {
    await secureStore.write('a', 'value');

    expect([...keychain.items.values()][0].options).toMatchObject({
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      cloudSync: false,
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('a locked device is an error, not a missing secret', async () => {
    await secureStore.write('a', 'value');
    keychain.locked = true;

    await expect(secureStore.read('a')).rejects.toThrow();
  });

  test('neither lists nor touches the item behind the prompt', async () => {
    await require('./deviceAuth').deviceAuth.authenticate('Unlock');
    keychain.prompts.length = 0;
    await secureStore.write('a', 'value');
    await secureStore.remove('gate');

    expect(await secureStore.list()).toEqual(['a']);
    expect(keychain.items.size).toBe(2);
    expect(keychain.prompts).toEqual([]);
  });
});
