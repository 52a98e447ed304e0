import { sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MemorySqlStorage } from '@test/fakes/memory-sql-storage';

import { openDatabase } from './database';
import { INSERTION_ORDER, insertRows } from './rows';

const samples = sqliteTable('Sample', {
  title: text(),
  at: integer(),
  active: integer({ mode: 'boolean' }),
  names: text({ mode: 'json' }).$type<string[]>(),
});

async function roundTripRows(rows: (typeof samples.$inferInsert)[]) {
  const database = await openDatabase(new MemorySqlStorage());
  return database.transact(async (db) => {
    await db.run(sql`CREATE TABLE Sample (title text, at integer, active integer, names text)`);
    await insertRows(db, samples, rows);
    return db.select().from(samples).orderBy(INSERTION_ORDER);
  });
}

it.each([
  `Maya's "best" room`,
  `'); DROP TABLE Sample; --`,
  'back\\slash \\u0041 ? :name $1 %',
  'two\r\nlines\tand a tab',
  '🦊 👨‍👩‍👧 Zoë 部屋 غرفة',
  '{"minutes": 5}',
  '[1, 2]',
  'null',
  'true',
  '007',
  '',
  'a\0b',
])('stores the text %j unchanged', async (title) => {
  const rows = [{ title, names: [title] }];

  expect(await roundTripRows(rows)).toMatchObject(rows);
});

it('stores integers, booleans and JSON, and an omitted column as NULL', async () => {
  const rows = await roundTripRows([
    { at: 1_799_074_800_000, active: true, names: [] },
    { at: -5, active: false },
  ]);

  expect(rows).toEqual([
    { title: null, at: 1_799_074_800_000, active: true, names: [] },
    { title: null, at: -5, active: false, names: null },
  ]);
});

it.each([0, 2000, 4001])('inserts %d rows in order', async (rowCount) => {
  const instants = Array.from({ length: rowCount }, (_, index) => rowCount - index);

  const rows = await roundTripRows(instants.map((at) => ({ at })));

  expect(rows.map(({ at }) => at)).toEqual(instants);
});
