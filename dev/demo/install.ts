import { loadRecords, saveRecords } from '../../src/db/records';
import { type Credential, isSameLogin } from '../../src/model/host';
import type { Records } from '../../src/model/records';
import type { KeyValueStore } from '../../src/services/types';
import type { DemoLogin } from '../api';
import { demoRecords, loopbackHost } from './records';

/**
 * Seeds the demo on the first visit. On every visit, gives the demo hosts that
 * are still as they were seeded their passwords and their present ports.
 */
export function installDemo(
  keyValue: KeyValueStore,
  secrets: KeyValueStore,
  logins: DemoLogin[],
): void {
  let records: Records;
  try {
    records = loadRecords(keyValue) ?? demoRecords(logins);
  } catch {
    // Unreadable records are for the app to report.
    return;
  }
  for (const login of logins) {
    const portKey = `demoPort.${login.name}`;
    const lastPort = Number(keyValue.get(portKey) ?? login.port);
    const seeded = loopbackHost({ ...login, port: lastPort });
    const host = records.hosts.find(each => isSameLogin(each, seeded));
    if (!host) continue;
    host.port = login.port;
    keyValue.set(portKey, `${login.port}`);
    const credential: Credential = { secret: login.password };
    secrets.set(host.credentialRef, JSON.stringify(credential));
  }
  saveRecords(keyValue, records);
}
