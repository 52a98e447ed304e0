import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useRestorePurchases } from '@/features/common/billing/use-restore-purchases';
import { LinkButton } from '@/ui/components/link-button';
import { useTheme } from '@/ui/theme/theme';

export function RestoreButton(): ReactElement {
  const { colors } = useTheme();
  const restoreAction = useRestorePurchases();

  return restoreAction.isPending ? (
    <ActivityIndicator aria-label="Restoring" color={colors.onSummary} />
  ) : (
    <LinkButton label="Restore" color="onSummary" onPress={restoreAction.run} />
  );
}
