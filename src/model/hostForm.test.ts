import { hostFormSchema, toHostForm } from './hostForm';

const valid = {
  ...toHostForm(undefined),
  name: 'nas',
  address: 'nas.example',
  username: 'ops',
  password: 'x',
};

function errors(changes, kept = null) {
  const { error } = hostFormSchema(['Homelab'], kept).safeParse({
    ...valid,
    ...changes,
  });
  return Object.fromEntries(
    (error?.issues ?? [])
      .reverse()
      .map(issue => [issue.path[0], issue.message]),
  );
}

it('trims what people paste, but never a password or passphrase', () => {
  const typed = {
    name: ' my  nas ',
    address: 'nas.example ',
    port: ' ２２ ',
    username: ' ops',
    password: ' x ',
    passphrase: ' y ',
  };
  expect(hostFormSchema([], null).parse({ ...valid, ...typed })).toEqual({
    ...valid,
    name: 'my nas',
    password: ' x ',
    passphrase: ' y ',
  });
});

it('reports every empty field at once', () => {
  expect(errors({ ...toHostForm(undefined), port: '' })).toEqual({
    name: 'Name is required',
    address: 'Address is required',
    port: 'Port must be 1–65535',
    username: 'Username is required',
    password: 'Password is required',
  });
});

it.each(['0', '65536', '22.5', '-1', '2e1', 'ssh'])('refuses port %s', port => {
  expect(errors({ port })).toEqual({ port: 'Port must be 1–65535' });
});

it('holds a name to 40 characters, unique whatever its case', () => {
  expect(errors({ name: '🏠'.repeat(40) })).toEqual({});
  expect(errors({ name: 'x'.repeat(41) }).name).toBe(
    'Name must be 1–40 characters',
  );
  expect(errors({ name: 'HOMELAB ' }).name).toMatch(/unique/);
});

it('lets a blank field keep only a secret of the same kind', () => {
  expect(errors({ password: '' }, 'password')).toEqual({});
  expect(errors({ authType: 'key' }, 'password')).toEqual({
    privateKey: 'Private key is required',
  });
  expect(
    errors({ authType: 'key', passphrase: 'new' }, 'key').privateKey,
  ).toMatch(/Paste the key/);
});
