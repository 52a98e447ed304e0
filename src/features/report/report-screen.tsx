import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { AppState } from 'react-native';

import { clearReportDraft } from '@/core/reports/report-draft';
import { PageFallback } from '@/features/common/query-view';
import { useMember } from '@/state/profiles';
import { useReportForm } from '@/state/reports';
import { runDetached } from '@/state/run-detached';
import { useServices, useUuid } from '@/state/services';
import { EmptyState } from '@/ui/components/empty-state';
import { PageScreen } from '@/ui/layout/page-screen';
import { goBack } from '@/ui/navigation/go-back';

import { REPORT_TITLE, ReportForm } from './report-form';

export function ReportScreen(): ReactElement {
  const services = useServices();
  const { profile } = useMember();
  const newReportId = useUuid();
  const { taskId, reportId = newReportId } = useLocalSearchParams<{
    taskId: string;
    reportId?: string;
  }>();
  const formQuery = useReportForm({ id: reportId, profileId: profile.id, taskId });

  useEffect(
    () => () => {
      // In the background, an unmount means that Android destroyed the activity behind the camera.
      if (AppState.currentState !== 'background') {
        runDetached(services, clearReportDraft(services));
      }
    },
    [services],
  );

  if (formQuery.data === undefined) {
    return <PageFallback title={REPORT_TITLE} query={formQuery} />;
  }
  if (formQuery.data === null) {
    return (
      <PageScreen title={REPORT_TITLE} exitButton="close">
        <EmptyState
          illustration="notFound"
          title="Not on your list"
          message="This task has been sent or changed."
          action={{ label: 'Back to my day', onPress: goBack }}
        />
      </PageScreen>
    );
  }
  return <ReportForm {...formQuery.data} />;
}
