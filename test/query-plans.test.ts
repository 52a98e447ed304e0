import { getReviewQueue } from '@/core/reports/review-queue';
import { removeOldPhotos } from '@/core/storage/photo-usage';

import { createFixture, type Fixture } from './faults/fixture';
import { SCREEN_QUERIES } from '../bench/core/screen-queries';

/** Matches a search that reads every entry of one type or profile. */
const UNBOUNDED_READ_PATTERN = /LedgerEntry_\w+ \((type|profileId)=\?\)/;

let fixture: Fixture;

beforeAll(async () => {
  fixture = await createFixture();
});

/** Returns the query plan of every statement that `request` executes, one statement per line. */
async function explainStatements(request: () => Promise<unknown>) {
  const { sqlStorage } = fixture.family.services;
  const statements: string[] = [];
  sqlStorage.onExecute = (sql) => statements.push(sql);
  await request();
  sqlStorage.onExecute = null;

  const connection = await sqlStorage.openConnection();
  const plans = statements.map((sql) => connection.execute(`EXPLAIN QUERY PLAN ${sql}`));
  return (await Promise.all(plans)).join('\n');
}

it.each(Object.entries(SCREEN_QUERIES))(
  'limits each search by type or profile to some days for %s',
  async (_name, runQueries) => {
    const plans = await explainStatements(() => runQueries(fixture));

    expect(plans).not.toMatch(UNBOUNDED_READ_PATTERN);
  },
);

it('finds recent reviews without reading the older ones', async () => {
  const plans = await explainStatements(() => fixture.family.runQuery(getReviewQueue));

  expect(plans).toContain('INDEX Report_status_reviewedAt (status=? AND reviewedAt>?)');
});

it('finds old photos without reading the reports that have none', async () => {
  const plans = await explainStatements(() => fixture.family.runCommand(removeOldPhotos, 'year'));

  expect(plans).toContain('COVERING INDEX Report_status_day_photoUri (status=? AND day<?)');
});
