import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { Insights } from '@/core/history/insights';
import { useDateFormatter } from '@/state/app-status';
import { Card, Divider } from '@/ui/components/card';
import { Minutes } from '@/ui/components/minutes';
import { Text } from '@/ui/components/text';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Column, Row } from '@/ui/layout/stacks';
import { useTheme } from '@/ui/theme/theme';
import { radius, spacing } from '@/ui/theme/tokens';

import { describeInterval, listAxisLabels } from './interval-labels';

/** In each interval the earned bar is on the left, as its total is. */
const SERIES = [
  { key: 'earnedMin', label: 'Earned', color: 'primary' },
  { key: 'usedMin', label: 'Used', color: 'accentStrong' },
] as const;

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 16;
/** Of an interval's width. */
const BAR_WIDTH_FRACTION = 0.33;
/** Of a bar's width. */
const BAR_GAP_FRACTION = 0.2;
const AXIS_MAX_FONT_SCALE = 1.2;

interface ChartProps {
  insights: Insights;
}

function Legend({ insights }: ChartProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Row wrap gap="xs">
      {SERIES.map(({ key, label, color }) => (
        <Column
          key={key}
          accessible
          role="group"
          aria-label={`${label}, ${insights[key]} min`}
          style={styles.total}
        >
          <Minutes value={insights[key]} variant="headline" />
          <Row gap="xxs">
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Row>
        </Column>
      ))}
    </Row>
  );
}

function Bars({ insights: { intervals }, maxMin }: ChartProps & { maxMin: number }): ReactElement {
  const { colors } = useTheme();
  const plotWidth = useScreenSize().contentWidth - 2 * spacing.md;
  const intervalWidth = plotWidth / intervals.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, intervalWidth * BAR_WIDTH_FRACTION);
  const barStride = barWidth * (1 + BAR_GAP_FRACTION);
  const pairOffset = (intervalWidth - barStride - barWidth) / 2;

  return (
    <Svg aria-hidden width="100%" height={PLOT_HEIGHT} viewBox={`0 0 ${plotWidth} ${PLOT_HEIGHT}`}>
      {intervals.flatMap((interval, intervalIndex) =>
        SERIES.map(({ key, color }, seriesIndex) => {
          const height = Math.max(MIN_BAR_HEIGHT, (interval[key] / maxMin) * PLOT_HEIGHT);
          return (
            <Rect
              key={`${interval.startDay}-${key}`}
              x={intervalIndex * intervalWidth + pairOffset + seriesIndex * barStride}
              y={PLOT_HEIGHT - height}
              width={barWidth}
              height={height}
              rx={Math.min(barWidth / 3, height / 2)}
              fill={interval[key] > 0 ? colors[color] : colors.muted}
            />
          );
        }),
      )}
    </Svg>
  );
}

/** One invisible element over each pair of bars, which a screen reader focuses and reads. */
function AccessibleValues({ insights: { intervals, unit } }: ChartProps): ReactElement {
  const dateFormatter = useDateFormatter();

  return (
    <Row align="stretch" style={StyleSheet.absoluteFill}>
      {intervals.map((interval) => (
        <Column
          key={interval.startDay}
          fill
          accessible
          role="img"
          aria-label={`${describeInterval(interval, unit, dateFormatter)}: earned ${interval.earnedMin} min, used ${interval.usedMin} min`}
        />
      ))}
    </Row>
  );
}

function AxisLabel({ text }: { text: string | undefined }): ReactElement {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

function TimeAxis({ insights }: ChartProps): ReactElement {
  const dateFormatter = useDateFormatter();
  const labels = listAxisLabels(insights, dateFormatter);
  if (labels) {
    return (
      <Row aria-hidden>
        {labels.map((label, index) => (
          <Column key={index} fill align="center">
            <AxisLabel text={label} />
          </Column>
        ))}
      </Row>
    );
  }

  const [startLabel, endLabel] = [
    insights.intervals[0]?.startDay,
    insights.intervals.at(-1)?.endDay,
  ].map((day) => day && dateFormatter.formatDay(day, 'short'));
  return (
    <Row aria-hidden gap="xs" justify="space-between">
      <AxisLabel text={startLabel} />
      <AxisLabel text={`by ${insights.unit}`} />
      <AxisLabel text={endLabel} />
    </Row>
  );
}

/** Earned against used minutes. It renders nothing when no interval has either. */
export function InsightsChart({ insights }: ChartProps): ReactElement | null {
  const maxMin = Math.max(
    ...insights.intervals.flatMap(({ earnedMin, usedMin }) => [earnedMin, usedMin]),
  );
  if (maxMin <= 0) {
    return null;
  }

  return (
    <Card>
      <Legend insights={insights} />
      <Column gap="xxs">
        <Row aria-hidden justify="flex-end" style={styles.scale}>
          <AxisLabel text={`${maxMin} min`} />
        </Row>
        <View>
          <Divider />
          <Bars insights={insights} maxMin={maxMin} />
          <AccessibleValues insights={insights} />
        </View>
        <TimeAxis insights={insights} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1 },
  swatch: { width: 8, height: 8, borderRadius: radius.pill },
  scale: { marginTop: -spacing.sm },
});
