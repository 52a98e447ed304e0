/** Every cached read. A command invalidates all of them, so a name only has to be unique. */
export type QueryName =
  | 'appStatus'
  | 'profiles'
  | 'profileSummaries'
  | 'yesterdaySummary'
  | 'restDays'
  | 'lockout'
  | 'setupProgress'
  | 'tasks'
  | 'taskProgress'
  | 'memberTasks'
  | 'reportForm'
  | 'reviewQueue'
  | 'photoUri'
  | 'photoUsage'
  | 'rewards'
  | 'memberRewards'
  | 'ruleConfig'
  | 'missingAllowances'
  | 'transferLimits'
  | 'history'
  | 'firstHistoryDay'
  | 'historyRowCount'
  | 'historyReview'
  | 'recentActivity'
  | 'insights'
  | 'alertStatus'
  | 'products'
  | 'subscription';

export function getQueryKey(name: QueryName, ...args: unknown[]): unknown[] {
  return [name, ...args];
}
