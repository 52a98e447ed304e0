import { useQuery } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, useMemo } from 'react';

import { type AppStatus, type Family, getAppStatus } from '@/core/family/family-queries';
import { createDateFormatter, type DateFormatter } from '@/core/format/date-formatter';

import { getQueryOptions, useCore } from './core';
import { useRequiredContext } from './required-context';

const AppStatusContext = createContext<AppStatus | null>(null);
const DateFormatterContext = createContext<DateFormatter | null>(null);

export function useAppStatus(): AppStatus {
  return useRequiredContext(AppStatusContext, 'AppStatusProvider');
}

/** For screens behind the route guards, which exist only after onboarding. */
export function useFamily(): Family {
  const { family } = useAppStatus();
  if (!family) {
    throw new Error('useFamily must not be called before onboarding');
  }
  return family;
}

export function useDateFormatter(): DateFormatter {
  return useRequiredContext(DateFormatterContext, 'AppStatusProvider');
}

export function AppStatusProvider({
  initialStatus,
  children,
}: {
  initialStatus: AppStatus;
  children: ReactNode;
}): ReactElement {
  const { data: status } = useQuery({
    ...getQueryOptions(useCore(), 'appStatus', getAppStatus),
    initialData: initialStatus,
  });
  const { locale, timeZone, today } = status;
  const dateFormatter = useMemo(
    () => createDateFormatter(locale, timeZone, today),
    [locale, timeZone, today],
  );

  return (
    <AppStatusContext value={status}>
      <DateFormatterContext value={dateFormatter}>{children}</DateFormatterContext>
    </AppStatusContext>
  );
}
