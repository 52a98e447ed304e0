import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps, withSpring } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useScreenSize } from '@/ui/layout/dimensions';
import { useTheme } from '@/ui/theme/theme';
import { motion } from '@/ui/theme/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const HEIGHT_FRACTION = 0.37;
const STROKE_FRACTION = 0.07;

interface TimerRingProps {
  /** From 0 to 1. */
  fraction: number;
  /** Off for a countdown, where a spring each second would redraw the ring almost constantly. */
  isAnimated?: boolean;
  children: ReactNode;
}

/** A ring that is filled clockwise, around its children. */
export function TimerRing({
  fraction,
  isAnimated = false,
  children,
}: TimerRingProps): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { contentWidth } = useScreenSize();
  const size = Math.min(contentWidth, Math.round(height * HEIGHT_FRACTION));
  const strokeWidth = size * STROKE_FRACTION;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const offset = circumference * (1 - fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: isAnimated ? withSpring(offset, motion.spring) : offset,
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.summaryOverlay} />
          <AnimatedCircle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }], pointerEvents: 'none' },
});
