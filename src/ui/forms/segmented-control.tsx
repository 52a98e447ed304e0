import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/components/text';
import { Touchable } from '@/ui/motion/touchable';
import { createStyles } from '@/ui/theme/theme';
import { radius, shadows, sizes, spacing } from '@/ui/theme/tokens';

import type { Option } from './options';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text
            variant="label"
            color={option.value === value ? 'primary' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, scheme }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.control + TRACK_PADDING / 2,
    backgroundColor: colors.muted,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xxs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control - TRACK_PADDING / 2,
  },
  selected: {
    borderColor: colors.hairline,
    backgroundColor: scheme === 'dark' ? colors.primaryTint : colors.card,
    boxShadow: shadows.card,
  },
}));
