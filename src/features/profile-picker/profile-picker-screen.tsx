import { router } from 'expo-router';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getMascotStage } from '@/features/common/streak-display';
import { useFamily } from '@/state/app-status';
import { useProfileSummaries } from '@/state/profiles';
import { usePendingReviewCount } from '@/state/reports';
import { CountBadge } from '@/ui/components/count-badge';
import { HeaderButton } from '@/ui/components/header-button';
import { GardenScene } from '@/ui/illustrations/garden-scene';
import { CONTENT_STYLE, useScreenSize } from '@/ui/layout/dimensions';
import { Grid } from '@/ui/layout/grid';
import { ScreenFrame } from '@/ui/layout/screen-frame';
import { TabHeader } from '@/ui/layout/tab-screen';
import { spacing } from '@/ui/theme/tokens';

import { ProfileTile } from './profile-tile';
import { SingleProfileTile } from './single-profile-tile';

const SCENE_HEIGHT_FRACTION = 0.24;
const THREE_COLUMN_MIN_WIDTH = 480;

function ParentButton(): ReactElement {
  const pendingCount = usePendingReviewCount() ?? 0;

  return (
    <View>
      <HeaderButton
        label="Parent"
        accessibilityLabel={pendingCount > 0 ? `Parent, ${pendingCount} waiting` : 'Parent'}
        icon={LockSimpleIcon}
        onPress={() => router.navigate('/pin')}
      />
      <CountBadge count={pendingCount} position={{ top: -6, right: -6 }} />
    </View>
  );
}

export function ProfilePickerScreen(): ReactElement {
  const family = useFamily();
  const { height } = useWindowDimensions();
  const { contentWidth } = useScreenSize();
  const summaries = (useProfileSummaries().data ?? []).filter(({ profile }) => !profile.isReadOnly);
  const longestStreak = Math.max(0, ...summaries.map(({ streak }) => streak.current));
  const needsThirdColumn = summaries.length > 4 && contentWidth >= THREE_COLUMN_MIN_WIDTH;
  const columnCount = needsThirdColumn ? 3 : Math.min(2, summaries.length);

  return (
    <ScreenFrame>
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.page}
      >
        <View style={styles.content}>
          <TabHeader overline={family.name} title="Who’s here?" actions={<ParentButton />} />
          <Grid minCellWidth={132} maxColumnCount={columnCount}>
            {summaries.map((summary) =>
              columnCount === 1 ? (
                <SingleProfileTile key={summary.profile.id} summary={summary} />
              ) : (
                <ProfileTile key={summary.profile.id} summary={summary} columnCount={columnCount} />
              ),
            )}
          </Grid>
        </View>
        <GardenScene
          height={Math.round(height * SCENE_HEIGHT_FRACTION)}
          stage={getMascotStage(longestStreak)}
        />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  content: { ...CONTENT_STYLE, gap: spacing.lg },
});
