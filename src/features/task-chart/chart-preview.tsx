import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TaskChart } from '@/core/exports/task-chart-page';
import { formatList } from '@/core/format/phrases';
import type { Profile } from '@/core/profiles/profile';
import { listWeekdays, type Weekday } from '@/core/time/day';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { Card, ListCard } from '@/ui/components/card';
import { Text } from '@/ui/components/text';
import { Section } from '@/ui/layout/section';
import { Column, Row } from '@/ui/layout/stacks';
import { createStyles } from '@/ui/theme/theme';
import { radius, spacing } from '@/ui/theme/tokens';

import { PrintableAvatar, PrintablePicture } from './printable-art';
import type { SvgCapture } from './use-svg-capture';

function ScheduleCircles({ weekdays }: { weekdays: Weekday[] }): ReactElement {
  const styles = useStyles();
  const { formatWeekday } = useDateFormatter();
  const week = listWeekdays(useAppStatus().locale.firstWeekday);
  const names = week
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'long'));

  return (
    <Row gap="xxs" accessible role="img" aria-label={formatList(names)}>
      {week.map((weekday) => (
        <View key={weekday} style={[styles.day, weekdays.includes(weekday) && styles.scheduled]}>
          <Text variant="tag" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {weekdays.includes(weekday) ? formatWeekday(weekday, 'narrow') : '–'}
          </Text>
        </View>
      ))}
    </Row>
  );
}

interface ChartPreviewProps extends Pick<TaskChart, 'title' | 'groups'> {
  profile: Profile;
  registerSvg: SvgCapture['registerSvg'];
}

export function ChartPreview({
  title,
  groups,
  profile,
  registerSvg,
}: ChartPreviewProps): ReactElement {
  const styles = useStyles();

  return (
    <>
      <Card tint={profile.colour}>
        <Row gap="sm">
          <PrintableAvatar ref={registerSvg(profile.id)} profile={profile} />
          <Column fill gap="xxs">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text variant="caption" tint={profile.colour}>
              One page for the fridge, with a circle to colour for each day.
            </Text>
          </Column>
        </Row>
      </Card>
      {groups.map(({ label, items }) => (
        <Section key={label} title={label}>
          <ListCard>
            {items.map((task) => (
              <Row key={task.id} gap="sm" style={styles.row}>
                <PrintablePicture ref={registerSvg(task.id)} name={task.icon} />
                <Column fill gap="xxs">
                  <Text variant="rowTitle">{task.title}</Text>
                  <ScheduleCircles weekdays={task.weekdays} />
                </Column>
              </Row>
            ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: spacing.sm },
  day: { alignItems: 'center', justifyContent: 'center', width: 24, height: 24 },
  scheduled: { borderWidth: 1, borderColor: colors.controlBorder, borderRadius: radius.pill },
}));
