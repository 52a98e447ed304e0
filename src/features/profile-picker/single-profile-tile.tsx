import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/core/format/quantities';
import type { ProfileSummary } from '@/core/profiles/profile-summaries';
import { isIncomplete } from '@/core/reports/member-tasks';
import { describeStreak } from '@/features/common/streak-display';
import { useMemberTasks } from '@/state/tasks';
import { ListRow } from '@/ui/components/list-row';
import { createStyles, useTheme } from '@/ui/theme/theme';
import { radius, spacing } from '@/ui/theme/tokens';

import { ProfileTile } from './profile-tile';

/** The only profile gets the whole width and a preview of its day. */
export function SingleProfileTile({ summary }: { summary: ProfileSummary }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const toDoCount = useMemberTasks(summary.profile.id).data?.todayTasks.filter(isIncomplete).length;

  return (
    <ProfileTile summary={summary} columnCount={1}>
      <View style={styles.preview}>
        <ListRow
          title={toDoCount ? `${formatCount(toDoCount, 'task')} to do` : 'See my day'}
          caption={describeStreak(summary.streak.current)}
          accessory={
            <View style={styles.arrow}>
              <ArrowRightIcon size={20} weight="bold" color={colors.onPrimary} />
            </View>
          }
        />
      </View>
    </ProfileTile>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    alignSelf: 'stretch',
    marginTop: spacing.xxs,
    marginHorizontal: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  arrow: { padding: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
