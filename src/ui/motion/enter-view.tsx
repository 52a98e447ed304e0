import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/ui/theme/tokens';

const ANIMATIONS = css.create({
  rise: {
    animationName: { from: { opacity: 0, transform: [{ translateY: motion.enterOffset }] } },
    animationDuration: motion.enterMs,
    animationTimingFunction: 'ease-out',
  },
  pop: {
    animationName: {
      from: { opacity: 0, transform: [{ scale: 0.7 }] },
      '65%': { opacity: 1, transform: [{ scale: 1.04 }] },
      to: { opacity: 1, transform: [{ scale: 1 }] },
    },
    animationDuration: motion.enterMs * 2,
    animationTimingFunction: 'ease-out',
  },
});

interface EnterViewProps extends ViewProps {
  animation?: keyof typeof ANIMATIONS;
}

/** A view that animates in when it mounts. */
export function EnterView({ animation = 'rise', style, ...props }: EnterViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <Animated.View {...props} style={[style, !isMotionReduced && ANIMATIONS[animation]]} />;
}
