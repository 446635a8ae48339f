import { readFileSync, writeFileSync } from 'node:fs';
import {
  button,
  drag,
  item,
  logRows,
  output,
  tab,
  text,
} from './support/steps';
import { openApp } from './support/app';
import { expect, test } from './support/test';

async function run({ page, startServer }, command: string) {
  const server = await startServer();
  await openApp(page, {
    hosts: [server.trustedHost('nas')],
    buttons: [{ label: 'Job', command }],
  });
  await item(page, 'Job').click();
  return server;
}

const UNTIL_GO = 'until [ -e go ]; do sleep 0.1; done';

test('shows colour, tints stderr, redraws a bar, and copies plain text', async ({
  page,
  startServer,
}) => {
  await run(
    { page, startServer },
    String.raw`printf '\033[32mgreen\033[0m\n10%%\r99%%\n<b>x</b>\n'; sleep 0.2; echo odd >&2`,
  );
  await expect(output(page)).toContainText('Exit 0');
  await expect(text(output(page), 'green')).toHaveCSS(
    'color',
    'rgb(95, 208, 138)',
  );
  await expect(text(output(page), 'odd')).toHaveCSS(
    'color',
    'rgb(255, 133, 119)',
  );
  await button(page, 'Copy').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'green\n99%\n<b>x</b>\nodd\n',
  );
  await button(page, 'Clear').click();
  await expect(output(page)).toHaveCount(0);
});

test('follows the end until scrolled up, then offers a way back', async ({
  page,
  startServer,
}) => {
  const server = await run(
    { page, startServer },
    `seq 300; ${UNTIL_GO}; seq 301 600`,
  );
  await expect(text(output(page), '300')).toBeInViewport();
  await text(output(page), '300').hover();
  await page.mouse.wheel(0, -1900);
  await expect(button(page, 'Latest')).toBeVisible();
  writeFileSync(`${server.folder}/go`, '');
  await expect(output(page)).toContainText('Exit 0');
  await expect(text(output(page), '600')).toHaveCount(0);
  await button(page, 'Latest').click();
  await expect(text(output(page), '600')).toBeInViewport();
  await expect(button(page, 'Latest')).toHaveCount(0);
});

test('ends at the last line when lines wrap to different heights', async ({
  page,
  startServer,
}) => {
  await run(
    { page, startServer },
    'for i in $(seq 400); do seq -s " " $((i * 7 % 60)); [ $((i % 50)) = 0 ] && sleep 0.1; done; echo finished',
  );
  await expect(text(output(page), 'finished')).toBeInViewport();
});

test('stays usable under a flood, and Stop ends it', async ({
  page,
  startServer,
}) => {
  await run({ page, startServer }, 'yes');
  await expect(output(page)).toContainText('Earlier output was cut');
  await tab(page, 'Settings').click();
  await tab(page, 'Home').click();
  await item(page, 'Job').click();
  await expect(page.getByText('A command is already running')).toBeVisible();
  await button(page, 'Stop').dblclick();
  await expect(
    output(page).getByText('The command ended on the server'),
  ).toBeInViewport();
  await tab(page, 'Log').click();
  await expect(logRows(page)).toHaveText([/^JobAborted/]);
});

test('runs once for a double tap, and once more for Run again', async ({
  page,
  startServer,
}) => {
  const server = await startServer();
  await openApp(page, {
    hosts: [server.trustedHost('nas')],
    buttons: [{ label: 'Job', command: 'echo x >> runs; wc -l < runs' }],
  });
  await item(page, 'Job').dblclick();
  await button(page, 'Run again').click();
  await expect(text(output(page), '2')).toBeVisible();
  expect(readFileSync(`${server.folder}/runs`, 'utf8')).toBe('x\nx\n');
});

test('runs a tile from the keyboard', async ({ page, startServer }) => {
  const server = await startServer();
  await openApp(page, {
    hosts: [server.trustedHost('nas')],
    buttons: [{ label: 'Job', command: 'true' }],
  });
  await item(page, 'Job').press('Enter');
  await expect(output(page)).toContainText('Exit 0');
});

test('gives advice under a failure', async ({ page, startServer }) => {
  await run({ page, startServer }, 'no-such-program');
  await expect(output(page)).toContainText(/Exit 127.*PATH/);
});

test('drags and taps between a bar, a third and full height', async ({
  page,
  startServer,
}) => {
  await run({ page, startServer }, 'true');
  const height = async () => (await output(page).boundingBox()).height;
  await expect(output(page)).toContainText('Exit 0');
  const third = await height();
  await drag(page, button(page, 'Expand panel'), 0, -350);
  await expect.poll(height).toBeGreaterThan(700);
  await button(page, 'Collapse panel').click({ position: { x: 60, y: 30 } });
  await expect.poll(height).toBeLessThan(80);
  await button(page, 'Expand panel').click({ position: { x: 60, y: 30 } });
  await expect.poll(height).toBe(third);
});

test('logs a run that the app was closed during', async ({
  page,
  startServer,
}) => {
  await run({ page, startServer }, `echo begun; ${UNTIL_GO}`);
  await expect(text(output(page), 'begun')).toBeVisible();
  await page.reload();
  await tab(page, 'Log').click();
  await logRows(page).click();
  await expect(
    page.getByText('The app closed before the command finished'),
  ).toBeVisible();
});

test('loses the network mid-run, and then fails fast', async ({
  page,
  startServer,
  device,
}) => {
  await run({ page, startServer }, `echo begun; ${UNTIL_GO}`);
  await expect(text(output(page), 'begun')).toBeVisible();
  await device.setOffline(true);
  await expect(output(page)).toContainText('the outcome is unknown');
  await expect(text(page, 'Disconnected')).toBeVisible();
  await button(page, 'Connect').click();
  await expect(text(page, 'No network connection')).toBeVisible();
});

test('a double tap on Cancel does not run the tile under the dialog', async ({
  page,
  startServer,
}) => {
  const others = Array(20).fill({ label: 'Other', command: 'true' });
  await openApp(page, {
    hosts: [(await startServer()).trustedHost('nas')],
    buttons: [
      { label: 'Job', command: 'true', confirmBeforeRun: true },
      ...others,
    ],
  });
  await item(page, 'Job').click();
  await button(page, 'Cancel').dblclick({ delay: 20 });
  await item(page, 'Job').click();
  await button(page, 'Run').click();
  await expect(output(page)).toContainText('Exit 0');
  await tab(page, 'Log').click();
  await expect(logRows(page)).toHaveText([/^Job/]);
});

test('keeps a wide table in its columns, and wraps other text', async ({
  page,
  startServer,
}) => {
  const height = async words =>
    (await text(output(page), words).boundingBox()).height;
  await run(
    { page, startServer },
    String.raw`printf '%-70s%s\n' NAME STATUS bot up`,
  );
  expect(await height('NAME STATUS')).toBeLessThan(25);
  await run({ page, startServer }, 'seq -s " " 40');
  expect(await height(/^1 2 3/)).toBeGreaterThan(50);
});
