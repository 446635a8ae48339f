import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { type ButtonOutline, outlinedRecords } from '../../../dev/demo/records';
import type { Seed } from '../../../dev/seed';
import type { Credential, Host } from '../../../src/model/host';
import type { LogEntry } from '../../../src/model/logEntry';
import type { Settings } from '../../../src/model/settings';
import { deviceButton } from './device';

/** Without a credential, it is like a host restored onto a new phone. */
export type SeededHost = Host & { credential?: Credential };

/** Give `records` whole, or let them be made from the parts below. */
interface Setup extends Omit<Seed, 'log'> {
  /** The first is the active host. */
  hosts?: SeededHost[];
  /** A list goes into "Main". A group's id is its name. */
  buttons?: ButtonOutline[] | Record<string, ButtonOutline[]>;
  settings?: Partial<Settings>;
  /** Newest first, unless they give `startedAt`. */
  log?: Partial<LogEntry>[];
}

function logEntry(given: Partial<LogEntry>, index: number): LogEntry {
  const hostName = given.hostName ?? 'homelab';
  return {
    id: randomUUID(),
    buttonId: null,
    buttonLabel: 'Uptime',
    hostId: hostName,
    hostName,
    command: 'uptime',
    startedAt: new Date(Date.now() - (index + 1) * 1000).toISOString(),
    durationMs: 84,
    status: 'success',
    exitCode: { success: 0, failed: 1 }[given.status ?? 'success'] ?? null,
    output: '',
    errorMessage: null,
    ...given,
  };
}

function toSeed(setup: Setup): Seed {
  const { hosts = [], buttons = [], settings, log, secrets, ...rest } = setup;
  const records = outlinedRecords(
    hosts.map(({ credential, ...host }) => host),
    Array.isArray(buttons) ? { Main: buttons } : buttons,
  );
  const credentials = hosts
    .filter(host => host.credential)
    .map(host => [host.credentialRef, host.credential]);
  return {
    records: { ...records, settings: { ...records.settings, ...settings } },
    secrets: { ...Object.fromEntries(credentials), ...secrets },
    log: log?.map(logEntry),
    ...rest,
  };
}

/** With no set-up, this is a fresh install. `page.reload()` is a relaunch. */
export async function openApp(page: Page, setup?: Setup) {
  if (setup) {
    await page.goto('/seed.html?empty');
    await page.evaluate(seed => window.seedPreview(seed), toSeed(setup));
  }
  await page.goto('/?empty');
  await deviceButton(page).waitFor();
}
