import { ACCESS_TOURS } from './access';
import { BACKUP_TOURS } from './backup';
import { DASHBOARD_TOURS } from './dashboard';
import { EMPTY_STATE_TOURS } from './empty-states';
import { FAILURE_TOURS } from './failures';
import { HISTORY_TOURS } from './history';
import { LARGE_FAMILY_TOURS } from './large-family';
import { MAIN_SCREEN_TOURS } from './main-screens';
import { MEMBER_TOURS } from './member';
import { PLAN_TOURS } from './plan';
import { PREMIUM_TOURS } from './premium';
import { SETTINGS_TOURS } from './settings';
import type { Tour } from './tour';

/** Every route, sheet and state. The layout audit and the screenshot run both follow this list. */
export const TOURS: Tour[] = [
  ...MAIN_SCREEN_TOURS,
  ...LARGE_FAMILY_TOURS,
  ...ACCESS_TOURS,
  ...MEMBER_TOURS,
  ...DASHBOARD_TOURS,
  ...PLAN_TOURS,
  ...HISTORY_TOURS,
  ...SETTINGS_TOURS,
  ...BACKUP_TOURS,
  ...PREMIUM_TOURS,
  ...EMPTY_STATE_TOURS,
  ...FAILURE_TOURS,
];
