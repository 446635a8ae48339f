// The files in v1/ are what release 1.0.0 stored, with one run unfinished.
// They must never change: a later format gets a folder of its own.
import { readFileSync } from 'node:fs';
import { launchApp } from '../support/app';
import { createScriptedSsh } from '../support/scriptedSsh';
import { createTestServices } from '../support/services';
import { onFakeClock } from '../support/story';

onFakeClock();

const read = name => readFileSync(`${__dirname}/v1/${name}`);
const { version, ...records } = JSON.parse(read('records.json'));
const entries = JSON.parse(read('entries.json'));

async function openSample() {
  jest.setSystemTime(new Date(entries[0].startedAt).getTime() + 60_000);
  const ssh = createScriptedSsh();
  const phone = createTestServices(ssh);
  phone.device.values.set('records', String(read('records.json')));
  await phone.device.sql.writeFile('log-1.sqlite', read('log-1.sqlite'));
  return launchApp(ssh, phone);
}

it('opens every record and every log entry of version 1', async () => {
  const app = await openSample();
  expect(version).toBe(1);
  expect(app.saved()).toEqual(records);
  expect(await app.entries()).toEqual(entries);
});

it.each([
  ['ошибка', 'Back up'],
  ['%', 'Back up'],
  ['RETIRED', 'Wait'],
  ['unpacking', 'Upgrade'],
])('finds %s through its index', async (text, buttonLabel) => {
  const { logSearch } = await openSample();
  logSearch.setFilter({ text });
  await logSearch.refresh();
  expect(logSearch.state.getState().results.rows).toMatchObject([
    { buttonLabel },
  ]);
});
