import { isIP } from 'node:net';
import fc from 'fast-check';
import { isAddress, splitAddress } from './address';

const seeded = { seed: 22, numRuns: 500 };

it.each([
  'nas.example',
  'NAS.Example',
  'nas.example.',
  'my_box',
  'shed.local',
  '192.0.2.7',
  '2001:db8::7',
  '::1',
  'fe80::7%en0',
  '::ffff:192.0.2.7',
])('accepts %s', address => expect(isAddress(address)).toBe(true));

it.each([
  '',
  'two words',
  'a..b',
  '-a',
  '192.0.2',
  '192.0.2.256',
  '192.0.2.07',
  'http://nas.example',
  '2001:db8:::7',
  'nas:',
  'x'.repeat(64),
])('refuses %j', address => expect(isAddress(address)).toBe(false));

it.each([
  [' nas.example\n', { address: 'nas.example' }],
  ['\u200Bnas.example\u00A0', { address: 'nas.example' }],
  ['[2001:db8::7]', { address: '2001:db8::7' }],
  ['2001:db8::7:22', { address: '2001:db8::7:22' }],
  ['me@corp@nas', { address: 'nas', username: 'me@corp' }],
  [
    '$ ssh -i ~/.ssh/id -l ops nas -p2222',
    { address: 'nas', username: 'ops', port: '2222' },
  ],
])('splits %j', (text, parts) => expect(splitAddress(text)).toEqual(parts));

it.each([
  'ssh -J jump ops@nas',
  'ssh ops@nas uptime',
  'ssh://ops:hunter2@nas',
  'sftp://ops@nas',
])('leaves %j for the form to refuse', text => {
  expect(splitAddress(text)).toEqual({ address: text });
  expect(isAddress(text)).toBe(false);
});

it('reads every way of writing a login alike', () => {
  const address = fc
    .oneof(fc.domain(), fc.ipV4(), fc.ipV6())
    .filter(text => text.length < 200);
  const port = fc.integer({ min: 1, max: 65535 }).map(String);
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-z][a-z0-9_.-]{0,15}$/),
      address,
      port,
      (username, address, port) => {
        const host = address.includes(':') ? `[${address}]` : address;
        for (const text of [
          `${username}@${host}:${port}`,
          `ssh://${username}@${host}:${port}/`,
          ` ssh  -p ${port} ${username}@${address}\r\n`,
          `ssh ${username}@${address} -p ${port}`,
        ]) {
          expect(splitAddress(text)).toEqual({ username, address, port });
        }
      },
    ),
    seeded,
  );
});

it('agrees with Node on what is an IPv6 address', () => {
  const text = fc
    .array(fc.constantFrom('', '0', 'db8', 'FFFF', '12345', 'g', '192.0.2.7'), {
      minLength: 2,
      maxLength: 9,
    })
    .map(groups => groups.join(':'));
  fc.assert(
    fc.property(
      fc.oneof(text, fc.ipV6()),
      address => isAddress(address) === (isIP(address) === 6),
    ),
    seeded,
  );
});
