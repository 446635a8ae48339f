import {
  button,
  dialog,
  field,
  heading,
  item,
  logRows,
  output,
  setAmount,
  tab,
  text,
} from './support/steps';
import { openApp } from './support/app';
import { expect, test } from './support/test';

const daysAgo = (days: number) =>
  new Date(Date.now() - days * 86_400_000).toISOString();

test('searches as you type, marks the match, and tells no match from no runs', async ({
  page,
}) => {
  await openApp(page, {
    log: [
      { buttonLabel: 'Backup', output: 'ok\nОШИБКА: disk 100% full\n' },
      { buttonLabel: 'Other', output: '1000 files', startedAt: daysAgo(3) },
    ],
  });
  await tab(page, 'Log').click();
  await field(page, 'Search log').pressSequentially('ошибка');
  await expect(logRows(page)).toHaveText([/^Backup.*disk 100% full/]);
  await expect(text(page, 'ОШИБКА')).toHaveCSS(
    'background-color',
    'rgb(237, 187, 60)',
  );
  await field(page, 'Search log').fill('100_');
  await expect(heading(page, 'No matching runs')).toBeVisible();
  await button(page, 'Show all runs').click();
  await expect(logRows(page)).toHaveCount(2);

  await button(page, 'Clear log').click();
  await expect(dialog(page, 'Clear the log?')).toContainText('2 runs');
  await button(page, 'Clear log').click();
  await expect(heading(page, 'No runs yet')).toBeVisible();
});

test('pages down to the oldest run', async ({ page }) => {
  await openApp(page, {
    log: Array.from({ length: 130 }, (_, index) => ({
      buttonLabel: `Run ${index}`,
    })),
  });
  await tab(page, 'Log').click();
  await logRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(item(page, 'Run 129')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('opens a long entry, jumps to the match, copies it and runs it again', async ({
  page,
  startServer,
}) => {
  const long = `${'line\n'.repeat(6000)}needle\n${'line\n'.repeat(6000)}`;
  await openApp(page, {
    hosts: [(await startServer()).trustedHost('homelab')],
    buttons: [{ label: 'Job', command: 'echo again' }],
    log: [{ buttonId: 'Main-0', output: long }],
  });
  await tab(page, 'Log').click();
  await field(page, 'Search log').fill('needle');
  await logRows(page).filter({ hasText: 'needle' }).click();
  await button(page, 'Copy').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(long);
  await button(page, 'First match').click();
  await expect(text(page, 'needle')).toBeInViewport();
  await button(page, 'Run again').click();
  await expect(text(output(page), 'again')).toBeVisible();
});

test('shows the entry beside the list on a tablet', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page, {
    log: [{ buttonLabel: 'Newer' }, { buttonLabel: 'Older' }],
  });
  await tab(page, 'Log').click();
  await expect(heading(page, 'Newer')).toBeVisible();
  await item(page, 'Older').click();
  await expect(heading(page, 'Older')).toBeVisible();
  await expect(logRows(page)).toHaveCount(2);
});

test('asks before a shorter retention deletes runs', async ({ page }) => {
  await openApp(page, { log: [{}, { startedAt: daysAgo(10) }] });
  await tab(page, 'Settings').click();
  await setAmount(page, 'Log retention', '7');
  await expect(dialog(page, 'Keep only 7 days?')).toContainText('1 older run');
  await button(page, 'Delete').click();
  await tab(page, 'Log').click();
  await expect(logRows(page)).toHaveCount(1);
});
