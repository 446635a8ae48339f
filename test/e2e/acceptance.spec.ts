import { existsSync } from 'node:fs';
import {
  button,
  dialog,
  fill,
  heading,
  item,
  logRows,
  output,
  radio,
  region,
  tab,
  text,
} from './support/steps';
import { openApp } from './support/app';
import { expect, test } from './support/test';

const uptime = { label: 'Uptime', command: 'uptime' };

test('a fresh install asks for a host and has one group, Main', async ({
  page,
}) => {
  await openApp(page);
  await expect(heading(page, 'Add a host first')).toBeVisible();
  await expect(
    page.getByRole('tablist', { name: 'Groups' }).getByRole('tab'),
  ).toHaveText(['Main']);
});

test('the first connection shows the fingerprint, and Trust stores it', async ({
  page,
  startServer,
}) => {
  const server = await startServer();
  await openApp(page);
  await button(page, 'Add host').click();
  await fill(page, {
    Name: 'nas',
    Address: '127.0.0.1',
    Port: String(server.port),
    Username: server.username,
    Password: server.password,
  });
  await button(page, 'Save').click();
  await button(page, 'Connect').click();
  await expect(dialog(page, 'Trust nas?')).toContainText(
    `ED25519${server.fingerprint()}`,
  );
  await button(page, 'Trust').click();
  await expect(text(page, 'Connected')).toBeVisible();
  await tab(page, 'Hosts').click();
  await expect(item(page, 'nas')).toContainText(server.fingerprint());
});

test('a replaced host key blocks the connection and shows both fingerprints', async ({
  page,
  startServer,
}) => {
  const server = await startServer();
  const saved = server.fingerprint();
  await openApp(page, { hosts: [server.trustedHost('nas')] });
  await server.replaceHostKey();
  await button(page, 'Connect').click();
  const mismatch = dialog(page, 'Host key mismatch');
  await expect(mismatch).toContainText(saved);
  await expect(mismatch).toContainText(server.fingerprint());
  await expect(mismatch.getByRole('button')).toHaveText([
    'Cancel',
    'Edit host',
  ]);
  await button(page, 'Cancel').click();
  await expect(text(page, 'Failed')).toBeVisible();
  await expect(button(page, 'Connect')).toBeVisible();
});

test('a successful run streams its output and is logged with exit 0', async ({
  page,
  startServer,
}) => {
  const server = await startServer();
  await openApp(page, {
    hosts: [server.trustedHost('nas')],
    buttons: [uptime],
  });
  await button(page, 'Connect').click();
  await expect(text(page, 'Connected')).toBeVisible();
  await item(page, 'Uptime').click();
  await expect(output(page)).toContainText(/Exit 0 · .*load average/);
  await tab(page, 'Log').click();
  await expect(logRows(page)).toHaveText([/^UptimeSuccess/]);
  await logRows(page).click();
  await expect(text(page, 'Exit code').locator('..')).toHaveText('Exit code0');
});

test('a command runs in its working directory', async ({
  page,
  startServer,
}) => {
  const server = await startServer();
  await openApp(page, { hosts: [server.trustedHost('nas')] });
  await button(page, 'Add button').click();
  await fill(page, {
    Label: 'Where',
    Command: 'pwd',
    'Working directory': '/tmp',
  });
  await button(page, 'Save').click();
  await item(page, 'Where').click();
  await expect(text(output(page), '/tmp')).toBeVisible();
});

test('cancelling the biometric prompt runs nothing and logs nothing', async ({
  page,
  startServer,
  device,
}) => {
  const server = await startServer();
  await openApp(page, {
    hosts: [server.trustedHost('nas')],
    buttons: [
      {
        label: 'Risky',
        command: 'touch ran',
        confirmBeforeRun: true,
        requireBiometric: true,
      },
    ],
  });
  await item(page, 'Risky').click();
  await device.cancel();
  await tab(page, 'Log').click();
  await expect(heading(page, 'No runs yet')).toBeVisible();
  expect(existsSync(`${server.folder}/ran`)).toBe(false);

  await tab(page, 'Home').click();
  // Any sooner, and it could count as the second half of a double tap.
  await page.waitForTimeout(500);
  await item(page, 'Risky').click();
  await device.approve();
  await expect(dialog(page, 'Run Risky?')).toContainText(/nas.*touch ran/);
  await button(page, 'Run').click();
  await expect(output(page)).toContainText('Exit 0');
  expect(existsSync(`${server.folder}/ran`)).toBe(true);
});

test('a command that waits for input fails instead of hanging', async ({
  page,
  startServer,
}) => {
  const server = await startServer();
  await openApp(page, {
    hosts: [server.trustedHost('nas')],
    buttons: [{ label: 'Ask', command: 'read x', timeoutSec: 10 }, uptime],
  });
  await item(page, 'Ask').click();
  await expect(output(page)).toContainText('Exit 1', { timeout: 10_000 });
  await item(page, 'Uptime').click();
  await expect(output(page)).toContainText('Exit 0');
  await tab(page, 'Log').click();
  await expect(item(page, 'Ask')).toContainText('Failed');
});

test('a pinned button runs on its own host, not the active one', async ({
  page,
  startServer,
}) => {
  const [a, b] = [await startServer(), await startServer()];
  await openApp(page, {
    hosts: [a.trustedHost('alpha'), b.trustedHost('beta')],
    buttons: [{ label: 'Where', command: 'pwd', pinnedHostId: 'beta' }],
  });
  await item(page, 'Where').click();
  await expect(text(output(page), b.folder)).toBeVisible();
  await expect(button(page, 'Active host: alpha')).toBeVisible();
  await tab(page, 'Log').click();
  await expect(logRows(page)).toHaveText([/· beta ·/]);
});

test('the log filters by status and host together', async ({
  page,
  startServer,
}) => {
  const [a, b] = [await startServer(), await startServer()];
  const buttons = ['alpha', 'beta'].flatMap(pinnedHostId =>
    ['true', 'false'].map(command => ({
      label: `${command} ${pinnedHostId}`,
      command,
      pinnedHostId,
    })),
  );
  await openApp(page, {
    hosts: [a.trustedHost('alpha'), b.trustedHost('beta')],
    buttons,
  });
  for (const { label } of buttons) {
    await item(page, label).click();
    await expect(item(page, label)).toHaveAccessibleName(/success|failed/);
  }
  await tab(page, 'Log').click();
  await expect(logRows(page)).toHaveCount(4);
  await button(page, 'Failed').click();
  await button(page, 'Any host').click();
  await radio(page, 'alpha').click();
  await expect(logRows(page)).toHaveText([/^false alphaFailed/]);
});

test('a fifth group is refused with a message', async ({ page }) => {
  await openApp(page, { buttons: { One: [], Two: [], Three: [], Four: [] } });
  await button(page, 'Edit groups').click();
  await button(page, 'Add group').click();
  await expect(page.getByText('You can have up to 4 groups')).toBeVisible();
  await expect(button(page, /^Rename /)).toHaveCount(4);
});

test('the app is covered in the background, and locks only after the grace period', async ({
  page,
  device,
}) => {
  await page.clock.install();
  await openApp(page, { settings: { appLock: true, graceSec: 30 } });
  await device.approve();

  await device.goToBackground(10);
  await expect(region(page, 'Privacy overlay')).toBeVisible();
  await expect(tab(page, 'Home')).toHaveCount(0);
  await page.clock.runFor(1000);
  await page.clock.fastForward(10_000);
  await expect(tab(page, 'Home')).toBeVisible();

  await device.goToBackground(60);
  await page.clock.runFor(1000);
  await page.clock.fastForward(60_000);
  await device.cancel();
  await expect(tab(page, 'Home')).toHaveCount(0);
  await button(page, 'Unlock').click();
  await device.approve();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('an entry past the retention is gone after a relaunch', async ({
  page,
}) => {
  const now = Date.now();
  const hoursAgo = (hours: number) => new Date(now - hours * 3_600_000);
  await page.clock.install({ time: hoursAgo(47) });
  await openApp(page, {
    settings: { retentionDays: 1 },
    log: [
      { buttonLabel: 'Recent', startedAt: hoursAgo(1).toISOString() },
      { buttonLabel: 'Old', startedAt: hoursAgo(48).toISOString() },
    ],
  });
  await tab(page, 'Log').click();
  await expect(logRows(page)).toHaveCount(2);
  await page.clock.setSystemTime(now);
  await page.reload();
  await tab(page, 'Log').click();
  await expect(logRows(page)).toHaveText([/^Recent/]);
});
