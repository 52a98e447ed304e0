import { type ComponentProps, memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { HistoryRow } from '@/core/history/history-queries';
import { ActivityRow } from '@/features/common/activity/activity-row';
import { useDateFormatter } from '@/state/app-status';
import { Divider } from '@/ui/components/card';
import { Text } from '@/ui/components/text';
import { createStyles } from '@/ui/theme/theme';
import { radius, spacing } from '@/ui/theme/tokens';

interface DayPosition {
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export function getDayPosition(rows: HistoryRow[], index: number): DayPosition {
  const day = rows[index]?.day;
  return { isFirstOfDay: rows[index - 1]?.day !== day, isLastOfDay: rows[index + 1]?.day !== day };
}

/** One row with its part of the day's card, so that a list can recycle rows one by one. */
export const HistoryItem = memo(function HistoryItem({
  isFirstOfDay,
  isLastOfDay,
  ...rowProps
}: DayPosition & ComponentProps<typeof ActivityRow>): ReactElement {
  const styles = useStyles();
  const { formatRelativeDay } = useDateFormatter();

  return (
    <View>
      {isFirstOfDay && (
        <Text variant="heading" role="heading" style={styles.heading}>
          {formatRelativeDay(rowProps.row.day, 'long')}
        </Text>
      )}
      <View style={[styles.segment, isFirstOfDay && styles.first, isLastOfDay && styles.last]}>
        {!isFirstOfDay && <Divider />}
        <ActivityRow {...rowProps} />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  segment: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
