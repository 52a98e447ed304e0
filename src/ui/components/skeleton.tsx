import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { Column, Row } from '@/ui/layout/stacks';
import { useHasElapsed } from '@/ui/motion/use-has-elapsed';
import { createStyles } from '@/ui/theme/theme';
import { motion, radius, sizes, spacing } from '@/ui/theme/tokens';

import { ListCard } from './card';

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%'] as const;

const animations = css.create({
  pulse: {
    animationName: { from: { opacity: 0.45 }, to: { opacity: 1 } },
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

function Outline(): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View style={[styles.container, !isMotionReduced && animations.pulse]}>
      <View style={styles.card} />
      <ListCard>
        {TITLE_WIDTHS.map((width) => (
          <Row key={width} gap="sm" style={styles.row}>
            <View style={styles.tile} />
            <Column fill gap="xs">
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </Animated.View>
  );
}

/** The outline of a card and a list, shown while a screen's data loads. */
export function Skeleton(): ReactElement {
  const isVisible = useHasElapsed(motion.loadingDelayMs);

  return (
    <View accessible role="progressbar" aria-label="Loading" style={{ flexGrow: 1 }}>
      {isVisible && <Outline />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  card: { height: 104, borderRadius: radius.summary, backgroundColor: colors.muted },
  row: { height: sizes.row },
  tile: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  line: { width: '32%', height: 11, borderRadius: radius.pill, backgroundColor: colors.muted },
}));
