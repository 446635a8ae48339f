import { installDevice } from '../../../test/phone/device';

async function openLog(os = 'ios') {
  const { opSqlite } = installDevice(os);
  const database = await require('./sql').sql.open('log-1.sqlite');
  await database.query('CREATE TABLE runs (label TEXT NOT NULL)');
  const labels = () => database.query('SELECT label FROM runs');
  return { opSqlite, database, labels };
}

const insert = label => ['INSERT INTO runs VALUES (?)', [label]];

test.each([
  ['ios', { name: 'log-1.sqlite', location: 'Application Support/Log' }],
  ['android', { name: 'log-1.sqlite' }],
])('on %s the file is where backups do not look', async (os, options) => {
  const { opSqlite } = await openLog(os);

  expect(opSqlite.openAsync).toHaveBeenCalledWith(options);
});

test('a query does not overtake an earlier transaction', async () => {
  const { database, labels } = await openLog();
  database.transaction([['DELETE FROM runs'], insert('Uptime')]);

  expect(await labels()).toEqual([{ label: 'Uptime' }]);
});

test('a failed transaction stores nothing and blocks nothing', async () => {
  const { database, labels } = await openLog();
  const failed = database.transaction([insert('Uptime'), insert(null)]);
  const after = labels();

  await expect(failed).rejects.toThrow('NOT NULL');
  expect(await after).toEqual([]);
});

test('an empty transaction succeeds', async () => {
  const { database } = await openLog();

  await expect(database.transaction([])).resolves.toBeUndefined();
});
