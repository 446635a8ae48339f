import { randomUUID } from 'node:crypto';
import { makeKey } from '../support/keys';
import {
  button,
  dialog,
  drag,
  field,
  fill,
  heading,
  item,
  logRows,
  output,
  radio,
  tab,
  text,
} from './support/steps';
import { openApp } from './support/app';
import { expect, test } from './support/test';

test('shows errors at the fields, and loses nothing typed', async ({
  page,
  startServer,
}) => {
  await openApp(page, { hosts: [(await startServer()).host('nas')] });
  await tab(page, 'Hosts').click();
  await button(page, 'Add host').click();
  await fill(page, { Name: 'NAS', Address: 'not a host', Port: '70000' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    /^Name must be unique/,
    'Address must be a hostname or IP',
    'Username is required',
    'Port must be 1–65535',
    'Password is required',
  ]);
  await button(page, 'Back').click();
  await button(dialog(page, 'Discard changes?'), 'Cancel').click();
  await expect(field(page, 'Address')).toHaveValue('not a host');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Hosts')).toBeVisible();
});

test('takes a pasted login and a mangled, encrypted key, and keeps them over a relaunch', async ({
  page,
  startServer,
}) => {
  const passphrase = randomUUID();
  const key = makeKey('ed25519', { passphrase });
  const server = await startServer({ authorizedKey: key.public });
  await openApp(page);
  await button(page, 'Add host').click();
  await fill(page, {
    Name: 'nas',
    Address: `ssh -p ${server.port} ops@127.0.0.1`,
  });
  await expect(field(page, 'Address')).toHaveValue('127.0.0.1');
  await expect(field(page, 'Port')).toHaveValue(String(server.port));
  await expect(field(page, 'Username')).toHaveValue('ops');

  await radio(page, 'Key').click();
  await field(page, 'Private key').fill(
    `my key: ${key.private.replaceAll('\n', ' ')}`,
  );
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Passphrase required');
  await field(page, 'Passphrase').fill(passphrase);
  await button(page, 'Test connection').click();
  await button(page, 'Trust').click();
  await expect(page.getByText('Connected and logged in')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, 'Uptime').click();
  await expect(field(page, 'Command')).toHaveValue('uptime');
  await button(page, 'Save').click();
  await expect(page.getByText('Hold a button')).toBeVisible();
  await page.reload();
  await item(page, 'Uptime').click();
  await expect(output(page)).toContainText('Exit 0');
});

test('shows the progress of a slow key, and can cancel it', async ({
  page,
}) => {
  const passphrase = randomUUID();
  // Only the count of rounds is raised: the unlocking never gets to the end.
  const [begin, ...rest] = makeKey('ed25519', { passphrase })
    .private.trim()
    .split('\n');
  const body = Buffer.from(rest.slice(0, -1).join(''), 'base64');
  body.writeUInt32BE(1000, body.indexOf('bcrypt') + 30);
  await openApp(page);
  await button(page, 'Add host').click();
  await radio(page, 'Key').click();
  await fill(page, {
    Name: 'nas',
    Address: 'ops@127.0.0.1',
    'Private key': [begin, body.toString('base64'), rest.at(-1)].join('\n'),
    Passphrase: passphrase,
  });
  await button(page, 'Save').click();
  await expect(
    page.getByRole('progressbar', { name: 'Unlocking the key' }),
  ).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Save')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(field(page, 'Passphrase')).toHaveValue(passphrase);
});

test('keeps the form when the secure store refuses', async ({
  page,
  device,
}) => {
  await openApp(page);
  await button(page, 'Add host').click();
  await fill(page, {
    Name: 'nas',
    Address: 'ops@127.0.0.1',
    Password: randomUUID(),
  });
  await device.lockSecureStore(true);
  await button(page, 'Save').click();
  await expect(page.getByText('Not saved')).toBeVisible();
  await device.lockSecureStore(false);
  await button(page, 'Save').click();
  await expect(button(page, 'Active host: nas')).toBeVisible();
});

test('gets past a changed host key only by forgetting the old one', async ({
  page,
  startServer,
}) => {
  const server = await startServer();
  await openApp(page, { hosts: [server.trustedHost('nas')] });
  await server.replaceHostKey();
  await button(page, 'Connect').click();
  for (const name of [
    'Edit host',
    'Forget host key',
    'Forget',
    'Back',
    'Connect',
    'Trust',
  ]) {
    await button(page, name).click();
  }
  await expect(text(page, 'Connected')).toBeVisible();
});

test('swipes to delete, after warning about pinned buttons', async ({
  page,
  startServer,
}) => {
  const server = await startServer();
  await openApp(page, {
    hosts: [server.trustedHost('alpha'), server.trustedHost('beta')],
    buttons: [{ label: 'Reboot', command: 'true', pinnedHostId: 'beta' }],
    log: [{ hostName: 'beta' }, { hostName: 'alpha' }],
  });
  await tab(page, 'Hosts').click();
  await drag(page, item(page, 'beta'), -150, 0);
  await expect(dialog(page, 'Delete beta?')).toContainText('Reboot');
  await button(page, 'Delete').click();
  await expect(button(page, /ops@/)).toHaveText([/^alpha/]);

  await tab(page, 'Log').click();
  await button(page, 'Any host').click();
  await radio(page, 'beta (deleted)').click();
  await expect(logRows(page)).toHaveText([/· beta ·/]);
  await tab(page, 'Home').click();
  await item(page, 'Reboot').click();
  await expect(dialog(page, 'Run Reboot?')).toContainText('alpha');
});

test('switches the active host, which disconnects the last one', async ({
  page,
  startServer,
}) => {
  const server = await startServer();
  await openApp(page, {
    hosts: [server.trustedHost('alpha'), server.trustedHost('beta')],
  });
  await button(page, 'Connect').click();
  await expect(text(page, 'Connected')).toBeVisible();
  for (const name of ['beta', 'alpha']) {
    await button(page, /^Active host/).click();
    await radio(page, new RegExp(`^${name}`)).click();
    await expect(button(page, `Active host: ${name}`)).toBeVisible();
  }
  await expect(text(page, 'Disconnected')).toBeVisible();
});

test('asks again for a secret that stayed on the old phone', async ({
  page,
  startServer,
}) => {
  const server = await startServer();
  await openApp(page, {
    hosts: [{ ...server.trustedHost('nas'), credential: undefined }],
  });
  await tab(page, 'Hosts').click();
  await expect(item(page, 'nas')).toContainText('not on this device');
  await item(page, 'nas').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Password is required');
  await field(page, 'Password').fill(server.password);
  await button(page, 'Save').click();
  await expect(item(page, 'nas')).not.toContainText('not on this device');
});
