import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Day, type DayRange, isDayInRange } from '@/core/time/day';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { Text } from '@/ui/components/text';
import { Row } from '@/ui/layout/stacks';
import { playHaptic } from '@/ui/motion/haptics';
import { Touchable } from '@/ui/motion/touchable';
import type { Tint } from '@/ui/theme/palettes';
import { createStyles, getTint, type Theme, type TintName, useTheme } from '@/ui/theme/theme';
import { radius, sizes, spacing, typography } from '@/ui/theme/tokens';

/** Seven columns cannot reflow, so their text grows only as far as it fits. */
export const MAX_GRID_FONT_SCALE = 1.3;

/** What a day shows under its number. */
export interface DayNote {
  text?: string;
  icon?: Icon;
  tint?: TintName;
  /** Read by screen readers after the date. */
  label?: string;
}

type RangePosition = 'outside' | 'inside' | 'boundary';

function getRangePosition(day: Day, range: DayRange | undefined): RangePosition {
  if (!range || !isDayInRange(day, range)) {
    return 'outside';
  }
  return day === range.startDay || day === range.endDay ? 'boundary' : 'inside';
}

function getCellColors(theme: Theme, position: RangePosition, tint: TintName | undefined): Tint {
  const { colors } = theme;
  return {
    boundary: { background: colors.primary, foreground: colors.onPrimary },
    inside: getTint(theme, 'primary'),
    outside: tint ? getTint(theme, tint) : { background: 'transparent', foreground: colors.text },
  }[position];
}

function NoteLine({ note, color }: { note: DayNote; color: string }): ReactElement {
  const { icon: NoteIcon, text } = note;

  return (
    <Row style={{ gap: 1, minHeight: typography.tag.lineHeight }}>
      {NoteIcon && <NoteIcon size={text === undefined ? 14 : 10} weight="fill" color={color} />}
      {text !== undefined && (
        <Text variant="tag" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} style={{ color }}>
          {text}
        </Text>
      )}
    </Row>
  );
}

interface DayCellProps {
  day: Day;
  note: DayNote | undefined;
  selectedRange: DayRange | undefined;
  disabled: boolean;
  onPress: (day: Day) => void;
}

export function DayCell({
  day,
  note,
  selectedRange,
  disabled,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const isToday = useAppStatus().today === day;
  const { formatDay } = useDateFormatter();
  const position = getRangePosition(day, selectedRange);
  const isSelected = position !== 'outside';
  const { background, foreground } = getCellColors(theme, position, note?.tint);
  const noteColor = isSelected || note?.tint ? foreground : theme.colors.textSecondary;
  const labelParts = [formatDay(day, 'long'), isToday && 'today', note?.label];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onPress(day);
      }}
      style={[
        styles.cell,
        isSelected && styles.inRange,
        day === selectedRange?.startDay && styles.rangeStart,
        day === selectedRange?.endDay && styles.rangeEnd,
      ]}
    >
      <View style={[styles.tile, { backgroundColor: background }, isToday && styles.today]}>
        <Text
          variant="rowTitle"
          tabular
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={{ color: foreground }}
        >
          {Number(day.slice('YYYY-MM-'.length))}
        </Text>
        {note && <NoteLine note={note} color={noteColor} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { flex: 1, minHeight: sizes.control + spacing.xxs },
  inRange: { backgroundColor: colors.primaryTint },
  rangeStart: { borderTopLeftRadius: radius.control, borderBottomLeftRadius: radius.control },
  rangeEnd: { borderTopRightRadius: radius.control, borderBottomRightRadius: radius.control },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 1,
    paddingVertical: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  today: { borderColor: colors.accentStrong },
}));
