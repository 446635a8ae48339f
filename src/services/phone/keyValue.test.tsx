import { installDevice } from '../../../test/phone/device';

let mmkv;
const launch = () => require('./keyValue').createKeyValueStore();

beforeEach(() => {
  ({ mmkv } = installDevice('ios'));
  launch().set('records', 'old');
});

test('values outlive a launch, and an unknown key has none', () => {
  expect(launch().get('records')).toBe('old');
  expect(launch().get('other')).toBeUndefined();
});

test('asks MMKV to recover a damaged file, not to discard it', () => {
  expect(mmkv.library.createMMKV.mock.calls.flat()).toEqual([
    { id: 'main', recoveryStrategy: 'recover-on-error' },
    { id: 'spare', recoveryStrategy: 'recover-on-error' },
  ]);
});

test.each(['main', 'spare'])('loses nothing if MMKV empties %s', id => {
  mmkv.files.get(id).clear();
  expect(launch().get('records')).toBe('old');

  launch().set('records', 'new');
  expect(launch().get('records')).toBe('new');
  expect(mmkv.files.get('main')).toEqual(mmkv.files.get('spare'));
});

test.each(['main', 'spare'])('loses nothing if MMKV rolls %s back', id => {
  const earlier = new Map(mmkv.files.get(id));
  launch().set('records', 'new');
  mmkv.files.set(id, earlier);

  expect(launch().get('records')).toBe('new');
});

test('a write that throws has changed nothing', () => {
  mmkv.full.add('main');

  expect(() => launch().set('records', 'new')).toThrow();
  expect(launch().get('records')).toBe('old');
});

test('a write that misses only the spare counts', () => {
  mmkv.full.add('spare');
  launch().set('records', 'new');

  expect(launch().get('records')).toBe('new');
});
