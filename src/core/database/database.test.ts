import { setImmediate } from 'node:timers/promises';

import { MemorySqlStorage } from '@test/fakes/memory-sql-storage';

import { type Database, type Db, openDatabase } from './database';
import { INSERTION_ORDER } from './rows';
import { calendarExceptions } from './schema';

let storage: MemorySqlStorage;
let database: Database;

beforeEach(async () => {
  storage = new MemorySqlStorage();
  database = await openDatabase(storage);
});

async function insertDate(db: Db, date: string, ruleSetId: string | null = null) {
  await db.insert(calendarExceptions).values({ date, ruleSetId, noAllowance: false });
}

function listDates() {
  return database.read(async (db) => {
    const rows = await db.select().from(calendarExceptions).orderBy(INSERTION_ORDER);
    return rows.map(({ date }) => date);
  });
}

it('runs transactions and reads in the order of their calls', async () => {
  const [, datesBetween, , datesAfter] = await Promise.all([
    database.transact((db) => setImmediate().then(() => insertDate(db, '2027-01-02'))),
    listDates(),
    database.transact((db) => insertDate(db, '2027-01-01')),
    listDates(),
  ]);

  expect(datesBetween).toEqual(['2027-01-02']);
  expect(datesAfter).toEqual(['2027-01-02', '2027-01-01']);
});

it('rolls back a failed transaction and commits one that overlaps it', async () => {
  const results = await Promise.allSettled([
    database.transact(async (db) => {
      await insertDate(db, '2027-01-01');
      throw new Error('Command failed');
    }),
    database.transact((db) => insertDate(db, '2027-01-02')),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  expect(await listDates()).toEqual(['2027-01-02']);
});

it('rejects with the first error when SQLite has already rolled back', async () => {
  const transaction = database.transact(async (db) => {
    await db.run('ROLLBACK');
    throw new Error('Disk full');
  });

  await expect(transaction).rejects.toThrow('Disk full');
});

it('enforces foreign keys', async () => {
  const transaction = database.transact((db) => insertDate(db, '2027-01-01', 'unknown'));

  await expect(transaction).rejects.toHaveProperty(
    'cause.message',
    'FOREIGN KEY constraint failed',
  );
});

it('closes the connection when a migration fails', async () => {
  const connection = { execute: () => Promise.reject(new Error('Corrupt')), close: jest.fn() };
  jest.spyOn(storage, 'openConnection').mockResolvedValue(connection);

  await expect(openDatabase(storage)).rejects.toThrow('Corrupt');

  expect(connection.close).toHaveBeenCalledTimes(1);
});

describe('erase', () => {
  beforeEach(() => database.transact((db) => insertDate(db, '2027-01-01')));

  it('continues with an empty database', async () => {
    await database.erase();

    expect(await listDates()).toEqual([]);
  });

  it('leaves the database usable when the deletion fails', async () => {
    jest.spyOn(storage, 'deleteDatabase').mockRejectedValue(new Error('File is busy'));

    await expect(database.erase()).rejects.toThrow('File is busy');

    expect(await listDates()).toEqual(['2027-01-01']);
  });
});
