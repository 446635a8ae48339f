import {
  button,
  dialog,
  field,
  fill,
  heading,
  hold,
  item,
  output,
  radio,
  setAmount,
  tab,
  toggle,
} from './support/steps';
import { openApp } from './support/app';
import { expect, test } from './support/test';

test.beforeEach(async ({ page, startServer }) => {
  const outline = label => ({ label, command: `echo ${label}` });
  await openApp(page, {
    hosts: [(await startServer()).trustedHost('nas')],
    buttons: { Main: ['One', 'Two'].map(outline), Docker: [outline('Three')] },
  });
});

function tiles(page) {
  return expect.poll(() =>
    button(page, /, echo/).evaluateAll(all =>
      all.map(tile => tile.ariaLabel.split(',')[0]),
    ),
  );
}

async function choose(page, tile: string, action: string) {
  await hold(page, button(page, new RegExp(`^${tile},`)));
  await button(page, action).click();
}

test('a long press duplicates, reorders, moves and deletes, and never runs', async ({
  page,
}) => {
  await choose(page, 'One', 'Duplicate');
  await tiles(page).toEqual(['One', 'One copy', 'Two']);
  await choose(page, 'Two', 'Move earlier');
  await page.keyboard.press('Escape');
  await tiles(page).toEqual(['One', 'Two', 'One copy']);
  await choose(page, 'One', 'Move to Docker');
  await tiles(page).toEqual(['Two', 'One copy']);
  await choose(page, 'Two', 'Delete');
  await button(dialog(page, 'Delete Two?'), 'Delete').click();
  await tiles(page).toEqual(['One copy']);

  await page.reload();
  await tab(page, 'Docker').click();
  await tiles(page).toEqual(['Three', 'One']);
  await tab(page, 'Log').click();
  await expect(heading(page, 'No runs yet')).toBeVisible();
});

test('the editor checks its fields, offers to fix punctuation, and saves every option', async ({
  page,
}) => {
  await choose(page, 'One', 'Edit');
  await fill(page, { Label: 'x'.repeat(25), Command: '' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Label must be 1–24 characters',
    'Command is required',
  ]);

  await fill(page, { Label: 'Nap', Command: 'sleep “60”' });
  await button(page, 'Fix').click();
  await expect(field(page, 'Command')).toHaveValue('sleep "60"');
  await radio(page, 'teal').click();
  await item(page, 'Pinned host').click();
  await radio(page, /^nas/).click();
  await toggle(page, 'Confirm before run').click();
  await setAmount(page, 'Command timeout', '5');
  await button(page, 'Save').click();

  await button(page, 'Nap, sleep "60", nas (pinned)').click();
  await button(page, 'Run').click();
  await expect(output(page)).toContainText('Timed out after 5 s');
});

test('groups are added, renamed, reordered and deleted', async ({ page }) => {
  await button(page, 'Edit groups').click();
  await button(page, 'Add group').click();
  await field(page, 'Name').fill('docker');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('unique');
  await field(page, 'Name').fill('Media');
  await button(page, 'Save').click();
  await button(page, 'Rename Docker').click();
  await field(page, 'Name').fill('Boxes');
  await field(page, 'Name').press('Enter');
  await button(page, 'Move Boxes up').click();
  await button(page, 'Delete Main').click();
  await expect(dialog(page, 'Delete Main?')).toContainText(
    '2 buttons will move to Boxes',
  );
  await button(page, 'Delete').click();
  await button(page, 'Back').click();
  await expect(
    page.getByRole('tablist', { name: 'Groups' }).getByRole('tab'),
  ).toHaveText(['Boxes', 'Media']);
  await tiles(page).toEqual(['Three', 'One', 'Two']);
});
