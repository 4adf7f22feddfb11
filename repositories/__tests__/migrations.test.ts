import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openSqlJsDatabase } from '@/test/sql-js-database';

import { openLocalStore } from '../local-store';
import { migrateDatabase } from '../migrations';

const CREATE_FIRST = 'CREATE TABLE first (id)';
const CREATE_SECOND = 'CREATE TABLE second (id)';
const SELECT_TABLE_NAMES = "SELECT name FROM sqlite_master WHERE type = 'table'";

function readFixture(fileName: string) {
  return readFileSync(join(__dirname, 'fixtures', fileName));
}

// A release's .sqlite file never changes. Its .json file is what the current code must load from it.
test.each(['release-1.0.0'])('the database of %s opens whole', async (release) => {
  const database = await openSqlJsDatabase(readFixture(`${release}.sqlite`));

  const { rows, ...sessionRow } = (await openLocalStore(database)).getState();

  expect({ ...sessionRow, rows: [...rows.values()] }).toEqual(
    JSON.parse(readFixture(`${release}.json`).toString()),
  );
});

test('only the missing migrations run', async () => {
  const database = await openSqlJsDatabase();
  await migrateDatabase(database, [CREATE_FIRST]);

  await migrateDatabase(database, [CREATE_FIRST, CREATE_SECOND]);

  expect(await database.getAllAsync(SELECT_TABLE_NAMES, [])).toEqual([
    { name: 'first' },
    { name: 'second' },
  ]);
});

test('a failed migration is rolled back, so the next launch can run it again', async () => {
  const database = await openSqlJsDatabase();
  await expect(migrateDatabase(database, [`${CREATE_FIRST}; NOT SQL`])).rejects.toThrow('syntax');

  await migrateDatabase(database, [CREATE_FIRST]);

  expect(await database.getAllAsync(SELECT_TABLE_NAMES, [])).toEqual([{ name: 'first' }]);
});

test('a database from a later release is refused', async () => {
  const database = await openSqlJsDatabase();
  await migrateDatabase(database, [CREATE_FIRST, CREATE_SECOND]);

  await expect(migrateDatabase(database, [CREATE_FIRST])).rejects.toThrow('user_version is 2');
});
