import type { Href } from 'expo-router';

/** Without `reportId`, the form starts a new report. */
export function getReportHref(params: {
  profileId: string;
  taskId: string;
  reportId?: string;
}): Href {
  return { pathname: '/member/[profileId]/report', params };
}
