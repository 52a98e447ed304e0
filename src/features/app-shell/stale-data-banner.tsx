import type { ReactElement } from 'react';
import { View } from 'react-native';

import { checkpointTimers } from '@/core/timer/checkpoint-timers';
import { useAppStatus } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useProfileSummaries } from '@/state/profiles';
import { runDetached } from '@/state/run-detached';
import { Banner } from '@/ui/components/banner';
import { CONTENT_STYLE, useBottomInset } from '@/ui/layout/dimensions';

/** The screens keep their earlier balances when a refresh or a rollover fails, which is shown here. */
export function StaleDataBanner(): ReactElement | null {
  const { services, runCommand } = useCore();
  const { today } = useAppStatus();
  const { data: summaries = [], isError, isFetching } = useProfileSummaries();
  const paddingBottom = useBottomInset();
  const isRolloverOverdue = !isFetching && summaries.some(({ balance }) => balance.day < today);
  if (!isError && !isRolloverOverdue) {
    return null;
  }

  return (
    <View style={[CONTENT_STYLE, { paddingBottom }]}>
      <Banner
        tone="error"
        message="The minutes shown may be out of date."
        action={{
          label: 'Refresh',
          onPress: () => runDetached(services, runCommand(checkpointTimers)),
        }}
      />
    </View>
  );
}
