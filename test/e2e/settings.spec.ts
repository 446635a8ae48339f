import {
  button,
  dialog,
  field,
  heading,
  hold,
  item,
  radio,
  setAmount,
  tab,
  toggle,
} from './support/steps';
import { openApp } from './support/app';
import { expect, test } from './support/test';

test('holds each amount to its range, and keeps it', async ({ page }) => {
  const amounts = [
    ['Grace period', '601', '0–600', '0', '0 s'],
    ['Connection timeout', '4', '5–600', ' 5 ', '5 s'],
    ['Command timeout', '1.5', '5–600', '600', '10 min'],
    ['Keep-alive', '', '0–600', '0', 'Off'],
    ['Log retention', '366', '1–365', '365', '365 days'],
  ];
  await openApp(page);
  await tab(page, 'Settings').click();
  for (const [label, bad, range, good, shown] of amounts) {
    await setAmount(page, label, bad);
    await expect(page.getByRole('alert')).toContainText(range);
    await page.getByRole('textbox').fill(good);
    await button(page, 'Save').click();
    await expect(item(page, label)).toContainText(shown);
  }
  await page.reload();
  await tab(page, 'Settings').click();
  for (const [label, , , , shown] of amounts)
    await expect(item(page, label)).toContainText(shown);
});

test('changes its appearance at once, and can follow the system', async ({
  page,
}) => {
  const expectInk = color =>
    expect(heading(page, 'Settings')).toHaveCSS('color', color);
  await openApp(page);
  await tab(page, 'Settings').click();
  await radio(page, 'Dark').click();
  await expectInk('rgb(244, 237, 221)');
  await radio(page, 'System').click();
  await expectInk('rgb(28, 25, 20)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectInk('rgb(244, 237, 221)');
});

test('explains why the lock cannot be turned on without biometrics', async ({
  page,
  device,
}) => {
  await openApp(page);
  await tab(page, 'Settings').click();
  await device.setBiometrics('Passcode only');
  await expect(toggle(page, 'App lock')).toBeDisabled();
  await expect(page.getByText('No biometrics are enrolled')).toBeVisible();
  await device.setBiometrics('Enrolled');
  await toggle(page, 'App lock').click();
  await device.approve();
  await expect(toggle(page, 'App lock')).toBeChecked();
});

test('the lock hides sheets and dialogs, and keeps a half-filled form', async ({
  page,
  device,
  startServer,
}) => {
  await page.clock.install();
  await openApp(page, {
    hosts: [(await startServer()).trustedHost('nas')],
    buttons: [{ label: 'Private', command: 'true' }],
    settings: { appLock: true, graceSec: 0 },
  });
  async function lockAndUnlock() {
    await device.goToBackground(10);
    await page.clock.runFor(1000);
    await device.comeBack();
    await device.cancel();
    await expect
      .poll(() => page.locator('body').ariaSnapshot())
      .not.toMatch(/Private|nas|Discard/);
    await button(page, 'Unlock').click();
    await device.approve();
  }
  await device.approve();
  await hold(page, item(page, 'Private'));
  await lockAndUnlock();

  await button(page, 'Add button').click();
  await field(page, 'Label').fill('Private too');
  await button(page, 'Back').click();
  await lockAndUnlock();
  await button(dialog(page, 'Discard changes?'), 'Cancel').click();
  await expect(field(page, 'Label')).toHaveValue('Private too');
});
