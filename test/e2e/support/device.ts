import type { Page } from '@playwright/test';
import { button } from './steps';

/** Shows once the preview has started the app. */
export function deviceButton(page: Page) {
  return button(page, 'Device');
}

export type DeviceControls = ReturnType<typeof deviceControls>;

/** Works the Device menu and the biometric sheet as a person would. */
export function deviceControls(page: Page) {
  const menu = page.getByRole('dialog', { name: 'Device', exact: true });
  const prompt = page.getByRole('dialog', {
    name: /^(Biometric|Passcode) check$/,
  });

  async function press(name: string) {
    await deviceButton(page).click();
    await button(menu, name).click();
  }

  async function set(role: 'switch' | 'radio', name: string, on: boolean) {
    await deviceButton(page).click();
    await menu.getByRole(role, { name }).setChecked(on);
    await button(menu, 'Done').click();
  }

  return {
    menu,
    prompt,
    approve: () => button(prompt, 'Approve').click(),
    cancel: () => button(prompt, 'Cancel').click(),
    /** To skip the wait, install `page.clock` first and then fast-forward it. */
    goToBackground: (seconds: 10 | 60) => press(`Background for ${seconds} s`),
    comeBack: () => button(page, 'Return now').click(),
    setOffline: (offline: boolean) => set('switch', 'Offline', offline),
    lockSecureStore: (locked: boolean) =>
      set('switch', 'Lock the secure store', locked),
    setBiometrics: (choice: 'Enrolled' | 'Passcode only' | 'None') =>
      set('radio', choice, true),
    async reset() {
      page.once('dialog', question => question.accept());
      await Promise.all([
        page.waitForEvent('load'),
        press('Reset the preview'),
      ]);
      await deviceButton(page).waitFor();
    },
  };
}
