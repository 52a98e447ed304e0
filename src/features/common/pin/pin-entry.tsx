import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { formatCount } from '@/core/format/quantities';
import { IconTile } from '@/ui/components/icon-tile';
import { Text } from '@/ui/components/text';
import { FieldError } from '@/ui/forms/field';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Column } from '@/ui/layout/stacks';
import { createStyles } from '@/ui/theme/theme';
import { radius, spacing } from '@/ui/theme/tokens';

import { Keypad } from './keypad';

const animations = css.create({
  shake: {
    animationName: {
      '25%': { transform: [{ translateX: -8 }] },
      '75%': { transform: [{ translateX: 8 }] },
    },
    animationDuration: 130,
    animationIterationCount: 3,
  },
});

interface PinEntryProps {
  title: string;
  hint?: string;
  error?: string;
  value: string;
  onChange: (value: string) => void;
  lengthRange: { min: number; max: number };
  disabled?: boolean;
}

/** A title, a dot for each digit and the keypad. */
export function PinEntry({
  title,
  hint,
  error,
  value,
  onChange,
  lengthRange,
  disabled,
}: PinEntryProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useScreenSize();
  const isMotionReduced = useReducedMotion();

  return (
    <Column gap={isShort ? 'xs' : 'md'} align="center" justify="center" style={styles.container}>
      {!isShort && <IconTile icon={LockKeyIcon} size={64} />}
      <Text variant="headline" role="heading" align="center">
        {title}
      </Text>
      <Animated.View
        accessible
        role="img"
        aria-label={`${formatCount(value.length, 'digit')} entered`}
        style={[styles.dots, error !== undefined && !isMotionReduced && animations.shake]}
      >
        {Array.from({ length: Math.max(lengthRange.min, value.length) }, (_, index) => (
          <View key={index} style={[styles.dot, index < value.length && styles.filledDot]} />
        ))}
      </Animated.View>
      <View style={styles.message}>
        {error === undefined ? (
          <Text variant="caption" color={disabled ? 'danger' : 'textSecondary'} align="center">
            {hint}
          </Text>
        ) : (
          <FieldError message={error} />
        )}
      </View>
      <Keypad value={value} maxLength={lengthRange.max} onChange={onChange} disabled={disabled} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexGrow: 1 },
  dots: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xxs },
  dot: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.pill,
  },
  filledDot: { backgroundColor: colors.primary },
  message: { minHeight: spacing.xl, justifyContent: 'center' },
}));
