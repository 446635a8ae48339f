import { installDevice } from '../../../test/phone/device';

const { native, keepAwake } = installDevice('ios');
const effects = require('./effects');

test('copies text', () => {
  effects.clipboard.copy('up 3 days');

  expect(native.RNCClipboard.setString).toHaveBeenCalledWith('up 3 days');
});

test.each([
  ['success', 'notificationSuccess'],
  ['failure', 'notificationError'],
  ['hold', 'impactMedium'],
])('plays %s as %s, if the system allows', (kind, type) => {
  effects.haptics.play(kind);

  expect(native.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(
    type,
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});

test('keeps the screen awake, then lets it sleep', () => {
  effects.keepAwake.set(true);
  expect(keepAwake.deactivateKeepAwake).not.toHaveBeenCalled();
  effects.keepAwake.set(false);

  expect(keepAwake.activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(keepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('overrides the appearance, and hands it back to the system', () => {
  effects.systemAppearance.set('dark');
  effects.systemAppearance.set('system');

  expect(native.Appearance.setColorScheme.mock.calls).toEqual([
    ['dark'],
    ['unspecified'],
  ]);
});
