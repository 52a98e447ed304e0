import { printToFileAsync } from 'expo-print';

import { sharing } from './sharing';
import { listFileUris, resetFileSystem, seedFile } from './test-support/memory-file-system';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('./test-support/memory-file-system'),
);
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PRINTED_URI = 'file:///cache/Print/output.pdf';
const EXPORT_URI = 'file:///cache/exports/history.pdf';
const REQUEST = {
  html: '<p>History</p>',
  fileName: 'history.pdf',
  pageWidthPt: 595,
  pageHeightPt: 842,
};

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystem();
  seedFile(PRINTED_URI);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PRINTED_URI, numberOfPages: 1 });
});

it('prints at the requested page size', async () => {
  await sharing.printToPdf(REQUEST);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: REQUEST.html,
    width: 595,
    height: 842,
  });
});

it('moves the PDF to fileName in the export directory', async () => {
  expect(await sharing.printToPdf(REQUEST)).toBe(EXPORT_URI);
  expect(listFileUris()).toEqual([EXPORT_URI]);
});

it('replaces an earlier PDF that has the same fileName', async () => {
  seedFile(EXPORT_URI);

  await sharing.printToPdf(REQUEST);

  expect(listFileUris()).toEqual([EXPORT_URI]);
});

it('rejects when printing never settles', async () => {
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => undefined));

  const result = sharing.printToPdf(REQUEST);
  jest.runAllTimers();

  await expect(result).rejects.toThrow('60000 ms');
});
