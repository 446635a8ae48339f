import { installDevice, PLATFORMS } from '../../../test/phone/device';

describe.each(PLATFORMS)('device authentication on %s', os => {
  let keychain, deviceAuth;
  // Android also prompts to write the item.
  const toWrite = os === 'android' ? [null] : [];

  beforeEach(async () => {
    ({ keychain } = installDevice(os));
    ({ deviceAuth } = require('./deviceAuth'));
    expect(await deviceAuth.authenticate('First use')).toBe('passed');
    keychain.prompts.length = 0;
  });

  test('names the best method that is set up', async () => {
    expect(await deviceAuth.method()).toBe('biometrics');
    keychain.biometry = null;
    expect(await deviceAuth.method()).toBe('passcode');
    keychain.passcode = false;
    expect(await deviceAuth.method()).toBe('none');
  });

  test('prompts once each time, with the reason', async () => {
    expect(await deviceAuth.authenticate('Run Backup')).toBe('passed');
    expect(await deviceAuth.authenticate('Run Reboot')).toBe('passed');
    expect(keychain.prompts).toEqual(['Run Backup', 'Run Reboot']);
  });

  test('accepts the passcode in place of biometrics', () => {
    expect(keychain.items.get('gate').options.accessControl).toBe(
      'BiometryAnyOrDevicePasscode',
    );
  });

  test.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_AUTH_ERROR', 'failed'],
    ['E_BIOMETRIC_LOCKOUT', 'failed'],
    ['E_PASSCODE_NOT_SET', 'noPasscode'],
  ])('%s is %s, and is not asked again', async (code, result) => {
    keychain.answers.push(code);

    expect(await deviceAuth.authenticate('Unlock')).toBe(result);
    expect(keychain.prompts).toHaveLength(1);
  });

  test('stays shut on a locked device, or with no passcode', async () => {
    keychain.locked = true;
    expect(await deviceAuth.authenticate('Unlock')).toBe('failed');
    keychain.passcode = false;
    expect(await deviceAuth.authenticate('Unlock')).toBe('noPasscode');
  });

  test('a missing item is no way in without a prompt', async () => {
    keychain.items.clear();
    keychain.answers.push(...toWrite, 'E_AUTH_CANCELED');

    expect(await deviceAuth.authenticate('Unlock')).toBe('cancelled');
    expect(await deviceAuth.authenticate('Unlock')).toBe('passed');
  });

  test('an item that cannot be read back is a failure', async () => {
    keychain.native.getGenericPasswordForOptions = async () => false;

    expect(await deviceAuth.authenticate('Unlock')).toBe('failed');
  });

  test.each(['E_AUTH_INVALIDATED', 'E_INTERNAL_ERROR'])(
    'a dead key (%s) is replaced, and the prompt still decides',
    async code => {
      keychain.deadKeys.set('gate', code);
      keychain.answers.push(null, ...toWrite, 'E_AUTH_CANCELED');

      expect(await deviceAuth.authenticate('Unlock')).toBe('cancelled');
      expect(await deviceAuth.authenticate('Unlock')).toBe('passed');
    },
  );

  test('never rejects', async () => {
    keychain.native.isPasscodeAuthAvailable = () =>
      Promise.reject(new Error('No keystore'));

    expect(await deviceAuth.method()).toBe('none');
    expect(await deviceAuth.authenticate('Unlock')).toBe('failed');
  });
});
