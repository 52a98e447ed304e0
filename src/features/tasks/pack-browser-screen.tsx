import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '@/core/format/quantities';
import { isImported, type Pack, PACKS } from '@/core/tasks/packs';
import type { Task } from '@/core/tasks/task';
import { QueryView } from '@/features/common/query-view';
import { useTasks } from '@/state/tasks';
import { Text } from '@/ui/components/text';
import { PackIllustration } from '@/ui/illustrations/pack-illustration';
import { Grid } from '@/ui/layout/grid';
import { PageScreen } from '@/ui/layout/page-screen';
import { Column } from '@/ui/layout/stacks';
import { Touchable } from '@/ui/motion/touchable';
import { useTheme } from '@/ui/theme/theme';
import { radius, spacing } from '@/ui/theme/tokens';

function PackTile({ pack, familyTasks }: { pack: Pack; familyTasks: Task[] }): ReactElement {
  const { tints } = useTheme();
  const importedCount = pack.tasks.filter((packTask) => isImported(packTask, familyTasks)).length;

  return (
    <Touchable
      onPress={() => router.navigate(`/parent/packs/${pack.id}`)}
      style={[styles.tile, { backgroundColor: tints[pack.colour].background }]}
    >
      <Column align="center">
        <PackIllustration name={pack.id} size={104} />
      </Column>
      <Column>
        <Text variant="rowTitle">{pack.title}</Text>
        <Text variant="caption" tint={pack.colour}>
          {pack.ageHint}
        </Text>
        <Text variant="caption" tint={pack.colour}>
          {importedCount > 0
            ? `${importedCount} of ${pack.tasks.length} added`
            : formatCount(pack.tasks.length, 'task')}
        </Text>
      </Column>
    </Touchable>
  );
}

export function PackBrowserScreen(): ReactElement {
  const tasksQuery = useTasks();

  return (
    <PageScreen title="Task packs">
      <Text color="textSecondary" align="center">
        Add as many as you like. They are all free.
      </Text>
      <QueryView query={tasksQuery}>
        {(tasks) => (
          <Grid minCellWidth={132} maxColumnCount={3}>
            {PACKS.map((pack) => (
              <PackTile key={pack.id} pack={pack} familyTasks={tasks} />
            ))}
          </Grid>
        )}
      </QueryView>
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, padding: 14, borderRadius: radius.summary },
});
