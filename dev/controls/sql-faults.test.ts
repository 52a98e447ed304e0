import type { SqlStorage } from '@/core/services/sql';

import type { FaultName } from './dev-options';
import { injectSqlFaults } from './sql-faults';

const sqlStorage: SqlStorage = {
  openConnection: async () => ({ execute: async () => [], close: jest.fn() }),
  deleteDatabase: jest.fn(),
};

it('fails to open a connection during databaseOpen', async () => {
  const faultyStorage = injectSqlFaults(sqlStorage, () => 'databaseOpen');

  await expect(faultyStorage.openConnection()).rejects.toThrow('databaseOpen');
});

it('fails queries on a connection that was opened before queryError', async () => {
  let fault: FaultName | null = null;
  const connection = await injectSqlFaults(sqlStorage, () => fault).openConnection();

  fault = 'queryError';

  await expect(connection.execute('select 1')).rejects.toThrow('queryError');
});

it('lets a transaction roll back during queryError', async () => {
  const connection = await injectSqlFaults(sqlStorage, () => 'queryError').openConnection();

  await expect(connection.execute('rollback')).resolves.toEqual([]);
});
