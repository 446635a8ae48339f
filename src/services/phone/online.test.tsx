import { installDevice, PLATFORMS } from '../../../test/phone/device';

describe.each(PLATFORMS)('the network state on %s', os => {
  let online, change, fetch;
  beforeEach(async () => {
    const { emit } = installDevice(os);
    fetch = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
    online = require('./online').watchOnline();
    change = state => emit('netInfo.networkStatusDidChange', state);
    await new Promise(resolve => setImmediate(resolve));
  });

  test('never asks a server whether it is online', () => {
    change({ type: 'cellular', isConnected: true });

    expect(fetch).not.toHaveBeenCalled();
  });

  test.each([
    [false, { type: 'none', isConnected: false }],
    [true, { type: 'unknown', isConnected: false }],
    [true, { type: 'wifi', isConnected: true, isInternetReachable: false }],
  ])('is %s for %j', (expected, state) => {
    change(state);

    expect(online.current()).toBe(expected);
  });

  test('reports changes only, until unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = online.subscribe(listener);
    ['cellular', 'none', 'none', 'vpn'].forEach(type => change({ type }));
    unsubscribe();
    change({ type: 'none' });

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});
