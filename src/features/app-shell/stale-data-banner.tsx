import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useProfileSummaries } from '@/state/profiles';
import { refreshQueries } from '@/state/runtime';
import { Banner } from '@/ui/components/banner';
import { CONTENT_STYLE, useBottomInset } from '@/ui/layout/dimensions';

/** The screens keep their cached balances when a refresh fails, so the failure is shown here. */
export function StaleDataBanner(): ReactElement | null {
  const queryClient = useQueryClient();
  const { isError } = useProfileSummaries();
  const paddingBottom = useBottomInset();
  if (!isError) {
    return null;
  }

  return (
    <View style={[CONTENT_STYLE, { paddingBottom }]}>
      <Banner
        tone="error"
        message="The minutes shown may be out of date."
        action={{ label: 'Refresh', onPress: () => refreshQueries(queryClient) }}
      />
    </View>
  );
}
