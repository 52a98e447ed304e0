import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import type { ColorRole } from '@/ui/theme/palettes';
import { useTheme } from '@/ui/theme/theme';
import { motion, radius } from '@/ui/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  height?: number;
  color?: ColorRole;
  trackColor?: ColorRole;
}

export function ProgressBar({
  fraction,
  label,
  height = 8,
  color = 'primary',
  trackColor = 'muted',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, fraction) * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withSpring(`${percent}%`, motion.spring) }));
  const shape = { height, borderRadius: radius.pill };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[shape, { backgroundColor: colors[trackColor], overflow: 'hidden' }]}
    >
      <Animated.View style={[shape, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}
