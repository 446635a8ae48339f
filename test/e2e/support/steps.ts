import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

const byRole = role => (scope: Scope, name: Name) =>
  scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const dialog = byRole('dialog');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const region = byRole('region');
export const tab = byRole('tab');
export const toggle = byRole('switch');

/** A tile, a host or a setting: its name starts with its label. */
export const item = (page: Page, label: string) =>
  button(page, new RegExp(`^${label}(,| |$)`));

export const output = (page: Page) => region(page, 'Output');

export const logRows = (page: Page) =>
  button(page, / (Success|Failed|Timeout|Aborted) .* · /);

export const text = (scope: Scope, words: Name) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

export async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values))
    await field(page, name).fill(value);
}

/** Keeps pressing until the sheet is there, however slow the machine. */
export async function hold(page: Page, tile: Locator) {
  await tile.hover();
  await page.mouse.down();
  await button(page, 'Duplicate').waitFor();
  await page.mouse.up();
}

export async function drag(
  page: Page,
  target: Locator,
  dx: number,
  dy: number,
) {
  const box = await target.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + 8];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 12 });
  await page.mouse.up();
}

export async function setAmount(page: Page, label: string, value: string) {
  await item(page, label).click();
  await dialog(page, label).getByRole('textbox').fill(value);
  await button(dialog(page, label), 'Save').click();
}
