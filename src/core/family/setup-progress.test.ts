import { createTestFamily, type TestFamily } from '@test/test-family';

import { getSetupProgress } from './setup-progress';

const NO_PROGRESS = { hasTasks: false, hasOwnRules: false, hasRewards: false, hasReports: false };

let family: TestFamily;

beforeEach(async () => {
  family = await createTestFamily();
});

it.each([
  [{ hasTasks: true }, () => family.addTask()],
  [{ hasRewards: true }, () => family.addReward()],
  [{ hasOwnRules: true }, () => family.setDefaultRules({ carryMode: 'none' })],
  [{ hasTasks: true, hasReports: true }, async () => family.addReport(await family.addTask())],
])('reports only %j after that step', async (expectedProgress, completeStep) => {
  await completeStep();

  expect(await family.runQuery(getSetupProgress)).toEqual({ ...NO_PROGRESS, ...expectedProgress });
});
