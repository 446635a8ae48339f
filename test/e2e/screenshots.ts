// `npm run screenshots`: remakes the README's pictures from the demo.
import { chromium, type Page } from '@playwright/test';
import { chromiumPath } from '../../dev/chromium';
import { startPreview } from './support/previewProcess';
import {
  button,
  field,
  hold,
  item,
  logRows,
  output,
  tab,
} from './support/steps';

/** The preview's own strip, which is no part of the app. */
const STRIP = 32;
const PHONE = { width: 390, height: 812 };

async function shoot(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(500);
  const clip = { x: 0, y: STRIP, ...PHONE };
  await page.screenshot({ path: `docs/screenshots/${name}.png`, clip });
}

async function walk(page: Page) {
  await item(page, 'Uptime').click();
  await button(page, 'Trust').waitFor();
  await shoot(page, 'trust');
  await button(page, 'Trust').click();
  for (const label of ['Disk space', 'Check certs', 'Back up photos']) {
    await button(page, 'Run again').click({ trial: true });
    await item(page, label).click();
  }
  await button(page, 'Trust').click();
  await output(page)
    .getByText(/[4-7]\d%/)
    .waitFor();
  await shoot(page, 'home');
  await button(page, 'Run again').waitFor();

  await hold(page, item(page, 'Restart bot'));
  await button(page, 'Edit').click();
  await field(page, 'Label').waitFor();
  await shoot(page, 'editor');
  await button(page, 'Back').click();

  await page.emulateMedia({ colorScheme: 'dark' });
  await tab(page, 'Log').click();
  await field(page, 'Search log').fill('file');
  await field(page, 'Search log').blur();
  await logRows(page).first().waitFor();
  await shoot(page, 'log');
}

async function main() {
  const preview = await startPreview();
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const viewport = { ...PHONE, height: PHONE.height + STRIP };
    const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
    await page.goto(preview.url);
    await walk(page);
  } finally {
    await browser.close();
    await preview.stop();
  }
}

void main();
