import type { Page } from '@playwright/test';
import { openApp } from './support/app';
import { axeViolations } from './support/axe';
import { deviceButton } from './support/device';
import { expect, test } from './support/test';

const tile = (page: Page, label: string) =>
  page.getByRole('button', { name: new RegExp(`^${label}`) });
const trust = (page: Page) =>
  page.getByRole('button', { name: 'Trust', exact: true });
const output = (page: Page) => page.getByRole('region', { name: 'Output' });
const inUse = (page: Page) => page.getByText('Open in another tab');

async function runUptimeOnDemo(page: Page) {
  await page.goto('/');
  await tile(page, 'Uptime').click();
  await trust(page).click();
  await expect(output(page)).toContainText('Exit 0');
}

async function openLog(page: Page) {
  await page.getByRole('tab', { name: 'Log' }).click();
}

test('one tap and Trust run a demo button', async ({ page }) => {
  await runUptimeOnDemo(page);
  await expect(output(page)).toContainText('load average');
});

test('a second tab is told so, and takes over later', async ({
  page,
  context,
}) => {
  await runUptimeOnDemo(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(inUse(second)).toBeVisible();

  await page.close();
  await tile(second, 'Uptime').click();
  await expect(output(second)).toContainText('Exit 0');
});

test('a reload keeps records, secrets and the log', async ({
  page,
  startServer,
}) => {
  await openApp(page, {
    hosts: [(await startServer()).trustedHost('shed', { authType: 'key' })],
    buttons: [{ label: 'Greet', command: 'echo hello' }],
    log: [{ buttonLabel: 'An earlier run' }],
  });
  await page.reload();
  await tile(page, 'Greet').click();
  await expect(output(page)).toContainText('Exit 0');
  await openLog(page);
  await expect(page.getByText('An earlier run')).toBeVisible();
});

test('a secret goes with its tab', async ({ page, context, startServer }) => {
  const server = await startServer();
  const stored = (tab: Page) =>
    tab.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await openApp(page, { hosts: [server.host('shed')] });
  expect(await stored(page)).toContain(server.password);
  await page.close();

  const next = await context.newPage();
  await openApp(next);
  expect(await stored(next)).toContain('shed');
  expect(await stored(next)).not.toContain(server.password);
});

test('?empty has data of its own', async ({ page, context }) => {
  await runUptimeOnDemo(page);
  const empty = await context.newPage();
  await openApp(empty);
  await expect(empty.getByText('Add a host first')).toBeVisible();
  await openLog(empty);
  await expect(empty.getByText('No runs yet')).toBeVisible();
});

test('reset forgets trust and the log', async ({ page, device }) => {
  await runUptimeOnDemo(page);
  await device.reset();
  await openLog(page);
  await expect(page.getByText('No runs yet')).toBeVisible();
  await page.reload();
  await tile(page, 'Uptime').click();
  await expect(trust(page)).toBeVisible();
});

// Tests share the demo servers, so no other one may rely on nas.
test('a replaced demo host key is a mismatch', async ({ page, device }) => {
  await page.goto('/');
  await tile(page, 'Back up photos').click();
  await trust(page).click();
  await expect(output(page)).toContainText('Exit 0');

  await deviceButton(page).click();
  await device.menu.getByRole('button', { name: 'host key of nas' }).click();
  await expect(device.menu).toContainText('nas has a new key');
  await page.keyboard.press('Escape');
  await tile(page, 'Back up photos').first().click();
  await expect(page.getByText(/^SHA256:/)).toHaveCount(2);
});

for (const appearance of ['light', 'dark'] as const) {
  test(`the device's controls pass axe in ${appearance}`, async ({
    page,
    device,
  }) => {
    await openApp(page, { settings: { appearance, appLock: true } });
    await expect(device.prompt).toHaveCSS('color-scheme', appearance);
    expect(await axeViolations(page, '#device')).toEqual([]);
    await device.approve();

    await device.goToBackground(60);
    await expect(page.getByRole('timer')).toContainText('Back in');
    expect(await axeViolations(page, '#device')).toEqual([]);
    await device.comeBack();

    await deviceButton(page).click();
    expect(await axeViolations(page, '#device')).toEqual([]);
  });
}
