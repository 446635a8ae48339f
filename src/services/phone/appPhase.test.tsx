import { installDevice } from '../../../test/phone/device';

test('follows the app from a launch in an unknown state', () => {
  const { native, emit } = installDevice('ios');
  native.AppState.getConstants = () => ({ initialAppState: 'unknown' });
  const appPhase = require('./appPhase').watchAppPhase();
  const seen = [appPhase.current()];
  appPhase.subscribe(phase => seen.push(phase));

  for (const state of ['inactive', 'active', 'inactive', 'background']) {
    emit('appStateDidChange', { app_state: state });
  }

  expect(seen).toEqual(['inactive', 'active', 'inactive', 'background']);
  expect(appPhase.current()).toBe('background');
});
