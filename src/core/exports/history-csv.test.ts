import type { HistoryFilter } from '@/core/history/history-filter';
import { writeLedger } from '@/core/ledger/write-ledger';
import { startTimer } from '@/core/timer/timer-commands';
import { addHistoryRows, readCsvRecords } from '@test/history-rows';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { createHistoryCsv, CSV_PAGE_SIZE } from './history-csv';

async function exportRecords(family: TestFamily, filter: HistoryFilter = {}) {
  return readCsvRecords(family, (await createHistoryCsv(family.core, filter))?.uri);
}

async function exportReason(reason: string) {
  const family = await createTestFamily({ plan: 'premium' });
  await family.runCommand(writeLedger, [
    { profileId: family.profileId, type: 'adjust', bucket: 'bank', minutes: 5, reason },
  ]);
  return (await exportRecords(family)).map((record) => record.Details);
}

describe('createHistoryCsv', () => {
  it('writes a byte order mark, a heading, and negative minutes as numbers', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await family.addMinutes({ todayMin: 30 });
    await family.runCommand(startTimer, family.profileId, 20);

    const file = await createHistoryCsv(family.core, { typeGroup: 'timer' });

    expect(family.services.files.readExport(file?.uri ?? '').toString()).toBe(
      '\uFEFFDate,Time,Profile,Type,Activity,Details,Balance,Minutes\r\n' +
        '2027-01-04,15:00,Maya,Timer,Started a timer,from today,Today,-20',
    );
  });

  it('writes only the heading when no row matches', async () => {
    expect(await exportRecords(await createTestFamily({ plan: 'premium' }))).toEqual([]);
  });

  it.each(['one, two', 'a "quoted" word', 'line\nbreak', 'line\r\nbreak', 'Zoë 宿題 🧹'])(
    'round-trips %j',
    async (text) => {
      expect(await exportReason(text)).toEqual([text]);
    },
  );

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=1+1\nsecond line'])(
    'marks %j as text',
    async (text) => {
      expect(await exportReason(text)).toEqual([`'${text}`]);
    },
  );

  it('writes every row of several pages once, in order', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    const rowCount = CSV_PAGE_SIZE + 1;
    await addHistoryRows(family, rowCount);

    const records = await exportRecords(family);

    expect(records.map((record) => record.Details)).toEqual(
      Array.from({ length: rowCount }, (_, index) => `Row ${rowCount - index}`),
    );
  });

  it('reports progress between pages', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await addHistoryRows(family, CSV_PAGE_SIZE * 2);
    const onProgress = jest.fn();

    await createHistoryCsv(family.core, {}, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });

  it('gives no file when it is aborted between pages', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await addHistoryRows(family, CSV_PAGE_SIZE + 1);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    expect(await createHistoryCsv(family.core, {}, options)).toBeNull();
  });

  it('refuses on Free', async () => {
    const { core } = await createTestFamily();

    expect(await catchRefusal(createHistoryCsv(core, {}))).toEqual({
      code: 'premiumRequired',
      feature: 'exports',
    });
  });

  it('refuses and closes the file when a write fails', async () => {
    const { core, services } = await createTestFamily({ plan: 'premium' });
    const close = jest.fn(async () => undefined);
    const write = () => Promise.reject(new Error('ENOSPC'));
    services.files.createExportFile = async (uri) => ({ uri, write, close });

    expect(await catchRefusal(createHistoryCsv(core, {}))).toEqual({ code: 'fileWriteFailed' });
    expect(close).toHaveBeenCalled();
  });
});
