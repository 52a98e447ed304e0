import { router } from 'expo-router';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ProfileSummary } from '@/core/profiles/profile-summaries';
import { isActiveSession } from '@/core/timer/timer-session';
import { CountdownText } from '@/features/common/countdown-text';
import { usePrefetchedMemberTasks } from '@/state/tasks';
import { Avatar } from '@/ui/components/avatar';
import { Text } from '@/ui/components/text';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Column, Row } from '@/ui/layout/stacks';
import { Touchable } from '@/ui/motion/touchable';
import { useTheme } from '@/ui/theme/theme';
import { radius, spacing } from '@/ui/theme/tokens';

const AVATAR_WIDTH_FRACTION = 0.6;
const MAX_AVATAR_HEIGHT_FRACTION = 0.21;

function TileStatus({ summary }: { summary: ProfileSummary }): ReactElement {
  const { tints } = useTheme();
  const { profile, balance, timerSession } = summary;
  if (!timerSession || !isActiveSession(timerSession)) {
    return (
      <Text
        variant="label"
        tint={profile.colour}
        align="center"
      >{`${balance.todayMin} min today`}</Text>
    );
  }

  const StateIcon = timerSession.state === 'paused' ? PauseIcon : TimerIcon;
  return (
    <Row gap="xxs">
      <StateIcon size={16} weight="bold" color={tints[profile.colour].foreground} />
      <Text variant="label" tint={profile.colour} tabular>
        <CountdownText session={timerSession} /> left
      </Text>
    </Row>
  );
}

interface ProfileTileProps {
  summary: ProfileSummary;
  columnCount: number;
  children?: ReactNode;
}

export const ProfileTile = memo(function ProfileTile({
  summary,
  columnCount,
  children,
}: ProfileTileProps): ReactElement {
  const { tints } = useTheme();
  const { height } = useWindowDimensions();
  const { contentWidth } = useScreenSize();
  const { profile } = summary;
  usePrefetchedMemberTasks(profile.id);
  const avatarSize = Math.min(
    (contentWidth / columnCount) * AVATAR_WIDTH_FRACTION,
    height * MAX_AVATAR_HEIGHT_FRACTION,
  );

  return (
    <Touchable
      onPress={() => router.navigate(`/member/${profile.id}`)}
      style={[styles.tile, { backgroundColor: tints[profile.colour].background }]}
    >
      <Avatar profile={profile} size={Math.round(avatarSize)} isOnTint />
      <Column gap="xxs" align="center" style={styles.text}>
        <Text
          variant={columnCount === 1 ? 'title' : 'heading'}
          align="center"
          numberOfLines={2}
          style={styles.text}
        >
          {profile.name}
        </Text>
        <TileStatus summary={summary} />
      </Column>
      {children}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radius.summary,
  },
  text: { alignSelf: 'stretch' },
});
