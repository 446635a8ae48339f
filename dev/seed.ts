// The entry of /seed.html, where browser tests and benchmarks fill the
// preview's storage before they open the app on it.
import { saveEntry } from '../src/db/log/entries';
import { openLog } from '../src/db/log/open';
import { logFileName } from '../src/db/logFile';
import { saveRecords } from '../src/db/records';
import type { Credential } from '../src/model/host';
import type { LogEntry } from '../src/model/logEntry';
import type { Records } from '../src/model/records';
import { createDevice, type DeviceSettings } from './device/device';
import { openInstall } from './page/install';

export interface Seed {
  records?: Records;
  /** By `credentialRef`. */
  secrets?: Record<string, Credential>;
  log?: LogEntry[];
  device?: Partial<DeviceSettings>;
  /** Stored last and as given, so it can stand for damaged data. */
  keyValue?: Record<string, string>;
}

declare global {
  interface Window {
    /** Adds to what is stored, so a long log can be sent in parts. */
    seedPreview(seed: Seed): Promise<void>;
  }
}

const opening = openInstall(() =>
  console.error('Seeding waits for another tab to close.'),
);

window.seedPreview = async seed => {
  const { keyValue, secrets, deviceSettings, sql } = await opening;
  if (seed.records) saveRecords(keyValue, seed.records);
  if (seed.device) createDevice(deviceSettings).change(seed.device);
  for (const [ref, credential] of Object.entries(seed.secrets ?? {})) {
    secrets.set(ref, JSON.stringify(credential));
  }
  if (seed.log) {
    const db = await openLog(sql, logFileName(keyValue));
    await Promise.all(seed.log.map(entry => saveEntry(db, entry)));
  }
  for (const [key, value] of Object.entries(seed.keyValue ?? {})) {
    keyValue.set(key, value);
  }
};
