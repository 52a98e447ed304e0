import { sqlStorage } from './sql-storage';
import { File, listFileUris, resetFileSystem, seedFile } from './test-support/memory-file-system';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('./test-support/memory-file-system'),
);
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const DIRECTORY_URI = 'file:///document/SQLite';

const sqlite =
  jest.requireMock<Record<'openDatabaseAsync' | 'deleteDatabaseAsync', jest.Mock>>('expo-sqlite');
const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
const prepareAsync = jest.fn(async () => statement);

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  statement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [[7]] });
  statement.finalizeAsync.mockResolvedValue(undefined);
  sqlite.openDatabaseAsync.mockImplementation(async (fileName: string) => {
    seedFile(`${DIRECTORY_URI}/${fileName}`);
    return { prepareAsync, closeAsync: jest.fn() };
  });
  sqlite.deleteDatabaseAsync.mockImplementation(async (fileName: string) =>
    new File(DIRECTORY_URI, fileName).delete(),
  );
});

it('returns the rows of a statement', async () => {
  const connection = await sqlStorage.openConnection();

  expect(await connection.execute('select ?', [7])).toEqual([[7]]);
});

it('prepares a repeated statement once', async () => {
  const connection = await sqlStorage.openConnection();

  await connection.execute('select ?', [7]);
  await connection.execute('select ?', [8]);

  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

it('finalizes the prepared statements on close', async () => {
  const connection = await sqlStorage.openConnection();
  await connection.execute('select ?', [7]);

  await connection.close();

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it("rejects with a failed statement's own error when finalizing it also fails", async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('CHECK constraint failed'));
  statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));
  const connection = await sqlStorage.openConnection();

  await expect(connection.execute('update balance set bank = -1')).rejects.toThrow(
    'CHECK constraint failed',
  );
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('deletes the database with its journal files and keeps other databases', async () => {
  for (const suffix of ['', '-wal', '-shm', '-journal']) {
    seedFile(`${DIRECTORY_URI}/pocket-thyme.db${suffix}`);
  }
  seedFile(`${DIRECTORY_URI}/other.db`);

  await sqlStorage.deleteDatabase();

  expect(listFileUris()).toEqual([`${DIRECTORY_URI}/other.db`]);
});

it('ignores the deletion of a missing database', async () => {
  await sqlStorage.deleteDatabase();

  expect(listFileUris()).toEqual([]);
});
