import type { Page } from '@playwright/test';
import { BUTTON_COLORS } from '../../../src/model/button';
import {
  button,
  field,
  fill,
  heading,
  hold,
  item,
  logRows,
  output,
  radio,
  tab,
  toggle,
} from './steps';
import { openApp } from './app';
import { expect } from './test';

type Look = (name: string) => Promise<void>;

const HOST = 'production-database-primary-eu-west-1-ab';
const GROUPS = [
  'Maintenance jobs',
  'Резервные копии!',
  'WWWWWWWWWWWWWWWW',
  'メディアサーバーの管理とバックア',
];
const LABELS = [
  'Renew all TLS certs now!',
  'Перезапустить все службы',
  'データベースをバックアップして検証する',
  'WWWWWWWWWWWWWWWWWWWWWWWW',
  'إعادة تشغيل الخادم',
  '🔥 df',
];

async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).click();
}

/** Visits every empty and broken state. */
export async function tourEmptyApp({ page, startServer }, look: Look) {
  await openApp(page);
  for (const [name, title] of [
    ['Log', 'No runs yet'],
    ['Hosts', 'No hosts yet'],
    ['Home', 'Add a host first'],
  ]) {
    await tab(page, name).click();
    await heading(page, title).waitFor();
    await look(`empty ${name}`);
  }
  await press(page, 'Add host');
  await radio(page, 'Key').click();
  await press(page, 'Save');
  await look('host errors');

  await openApp(page, { hosts: [(await startServer()).host('nas')] });
  await look('no buttons');
  await press(page, 'Add button');
  await fill(page, { Command: 'ls —all' });
  await press(page, 'Save');
  await look('button errors');
  await press(page, 'Back');
  await look('discard');

  await openApp(page, { keyValue: { records: '{"version":' } });
  await look('recovery');
}

/** Visits every other screen, sheet and dialog, with the longest names. */
export async function tourFullApp({ page, startServer, device }, look: Look) {
  const server = await startServer();
  const many = Array.from({ length: 58 }, (_, index) => ({
    label: LABELS[index % LABELS.length],
    command: 'docker compose --project-directory /srv/media restart',
    color: BUTTON_COLORS[index % BUTTON_COLORS.length],
    pinnedHostId: index % 3 === 0 ? HOST : null,
    requireBiometric: index % 2 === 0,
  }));
  const failing = {
    label: 'Update every package now',
    command: String.raw`printf '\033[1;32mготово\033[0m 完了\n'; echo 'sudo: a password is required' >&2; exit 1`,
    workingDir: '/tmp',
    confirmBeforeRun: true,
  };
  await openApp(page, {
    hosts: [
      server.host(HOST),
      server.trustedHost('сервер'),
      server.host('edge', {
        address: '2001:db8:85a3:8d3:1319:8a2e:370:7348',
        username: 'deployment-robot',
      }),
    ],
    buttons: Object.fromEntries(
      GROUPS.map((name, index) => [
        name,
        index > 0
          ? []
          : [
              failing,
              {
                label: 'Wait',
                command: 'sleep 600',
                timeoutSec: 600,
                pinnedHostId: 'сервер',
                color: 'teal',
              },
              ...many,
            ],
      ]),
    ),
    log: LABELS.map((buttonLabel, index) => ({
      buttonLabel,
      hostName: HOST,
      status: ['success', 'failed', 'timeout', 'aborted'][index % 4],
      startedAt: new Date(Date.now() - (index + 1) * 40_000_000).toISOString(),
      output:
        'checking that a password is still set for every account on this machine',
    })),
  });
  const visit = async (name: string, leave: string) => {
    await look(name);
    await press(page, leave);
  };
  const visitSheet = async (name: string) => {
    await look(name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };

  await item(page, 'Wait').click();
  await output(page)
    .getByText(/of 10 min/)
    .waitFor();
  await look('running');
  await item(page, failing.label).click();
  await visit('confirm', 'Run');
  await button(page, 'Trust').waitFor();
  await visit('trust', 'Trust');
  await expect(output(page)).toContainText('NOPASSWD');
  await look('failed');
  await press(page, /^Active host/);
  await visitSheet('host selector');
  await hold(page, item(page, failing.label));
  await visit('button sheet', 'Edit');
  await field(page, 'Label').waitFor();
  await look('button editor');
  await press(page, /^Pinned host/);
  await visitSheet('pin sheet');
  await press(page, /^Command timeout/);
  await visit('amount', 'Cancel');
  await press(page, 'Back', 'Edit groups', 'Add group');
  await visit('groups', `Rename ${GROUPS[1]}`);
  await visit('rename', 'Cancel');
  await press(page, 'Back');
  await tab(page, GROUPS[3]).click();
  await expect(tab(page, GROUPS[3])).toBeInViewport({ ratio: 0.95 });
  await look('empty group');

  await tab(page, 'Hosts').click();
  await look('hosts');
  await item(page, HOST).click();
  await server.replaceHostKey();
  await press(page, 'Test connection');
  await heading(page, 'Host key mismatch').waitFor();
  await visit('mismatch', 'Cancel');
  await visit('host editor', 'Delete host');
  await visit('delete host', 'Cancel');
  await press(page, 'Back');

  await tab(page, 'Log').click();
  await field(page, 'Search log').fill('password');
  await logRows(page).filter({ hasText: 'sudo' }).waitFor();
  await visit('log', 'Any host');
  await visitSheet('log hosts');
  await logRows(page).filter({ hasText: 'sudo' }).click();
  await look('log entry');
  // A wide window shows the entry beside the list instead.
  if (await heading(page, 'Run details').isVisible()) await press(page, 'Back');

  await tab(page, 'Settings').click();
  await visit('settings', 'About');
  await visit('about', 'Back');
  await toggle(page, 'App lock').click();
  await device.approve();
  await expect(toggle(page, 'App lock')).toBeChecked();
  await page.reload();
  await device.cancel();
  await look('lock');
}
