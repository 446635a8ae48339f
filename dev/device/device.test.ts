import { createDevice } from './device';

function watchedDevice() {
  const device = createDevice(new Map());
  const phases = [];
  device.watch('phase').subscribe(phase => phases.push(phase));
  return { device, phases };
}

beforeEach(() => jest.useFakeTimers());

it('leaves by way of inactive, and returns when the time is up', () => {
  const { device, phases } = watchedDevice();
  device.goToBackground(10);
  jest.advanceTimersByTime(9999);
  expect(phases).toEqual(['inactive', 'background']);
  jest.advanceTimersByTime(1);
  expect(phases.at(-1)).toBe('active');
});

it('forgets the time of an absence that ended early', () => {
  const { device, phases } = watchedDevice();
  device.goToBackground(10);
  device.comeBack();
  device.goToBackground(60);
  jest.advanceTimersByTime(59_000);
  expect(phases.at(-1)).toBe('background');
});

it('is inactive while it prompts', async () => {
  const { device, phases } = watchedDevice();
  const result = device.auth.authenticate('Unlock');
  await expect(device.auth.authenticate('Again')).resolves.toBe('failed');
  expect(phases).toEqual(['inactive']);
  device.state.getState().prompt.answer('passed');
  await expect(result).resolves.toBe('passed');
  expect(phases).toEqual(['inactive', 'active']);
});

it('keeps its settings over a reload', async () => {
  const storage = new Map();
  createDevice(storage).change({ authMethod: 'none' });
  createDevice(storage).change({ online: false });
  const device = createDevice(storage);
  expect(device.watch('online').current()).toBe(false);
  await expect(device.auth.authenticate('Unlock')).resolves.toBe('noPasscode');
});
