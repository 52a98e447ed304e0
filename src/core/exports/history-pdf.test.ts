import type { HistoryFilter } from '@/core/history/history-filter';
import { requireFound } from '@/core/refusal';
import { approveReports } from '@/core/reports/review-commands';
import { startTimer } from '@/core/timer/timer-commands';
import { addHistoryRows } from '@test/history-rows';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { createHistoryPdf, PDF_MAX_ROW_COUNT } from './history-pdf';

async function printHistory({ core, services }: TestFamily, filter: HistoryFilter = {}) {
  await createHistoryPdf(core, filter);
  return requireFound(services.sharing.pdfRequests[0]);
}

describe('createHistoryPdf', () => {
  it('states the earned and used totals', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    const reportId = await family.addReport(await family.addTask({ valueMin: 20 }));
    await family.runCommand(approveReports, [reportId]);
    await family.addMinutes({ todayMin: 30 });
    await family.runCommand(startTimer, family.profileId, 12);

    const { html } = await printHistory(family);

    expect(html).toContain('<b>20 min</b>Earned');
    expect(html).toContain('<b>12 min</b>Used');
  });

  it('escapes names and titles', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    const profileId = await family.addProfile({ name: '<img src=x>' });
    const taskId = await family.addTask({ title: '<img> & "more"' });
    await family.runCommand(approveReports, [await family.addReport(taskId, { profileId })]);

    const { html } = await printHistory(family, { profileId });

    expect(html).not.toContain('<img');
    expect(html).toContain('&#60;img&#62; &#38; &#34;more&#34;');
  });

  it('spreads every row over pages with one table each', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await addHistoryRows(family, 80);

    const { html } = await printHistory(family);

    expect(html.match(/>Row \d+</g)).toHaveLength(80);
    expect(html.match(/<thead>|Page \d of 3/g)).toEqual([
      '<thead>',
      'Page 1 of 3',
      '<thead>',
      'Page 2 of 3',
      '<thead>',
      'Page 3 of 3',
    ]);
  });

  it.each([
    ['US', 612, 792],
    ['DE', 595, 842],
    [null, 595, 842],
  ])('prints on the paper of region %s', async (regionCode, pageWidthPt, pageHeightPt) => {
    const family = await createTestFamily({ plan: 'premium' });
    const locale = { ...family.services.deviceInfo.getLocale(), regionCode };
    family.services.deviceInfo.getLocale = () => locale;

    expect(await printHistory(family)).toMatchObject({ pageWidthPt, pageHeightPt });
  });

  it('refuses more rows than the limit', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await addHistoryRows(family, PDF_MAX_ROW_COUNT + 1);

    expect(await catchRefusal(printHistory(family))).toEqual({
      code: 'pdfTooLong',
      maxRowCount: PDF_MAX_ROW_COUNT,
    });
  });

  it('refuses on Free', async () => {
    expect(await catchRefusal(printHistory(await createTestFamily()))).toEqual({
      code: 'premiumRequired',
      feature: 'exports',
    });
  });

  it('refuses when printing fails', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    family.services.sharing.printToPdf = () => Promise.reject(new Error('Timed out'));

    expect(await catchRefusal(printHistory(family))).toEqual({ code: 'printFailed' });
  });
});
