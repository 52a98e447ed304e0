import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';

const PIECE_COUNT = 28;
const PIECE_COLORS = ['#f6c453', '#7cc496', '#c9a4de', '#ee9150', '#8cc4e6'];
const DURATION_MS = 1500;

/** Sends the piece outwards at its own angle, to one of three distances. */
function buildKeyframes(index: number): CSSAnimationKeyframes {
  const angle = (index / PIECE_COUNT) * 2 * Math.PI;
  const distance = 190 + (index % 3) * 55;
  const x = Math.cos(angle) * distance * 0.85;
  const y = Math.sin(angle) * distance * 1.15;
  return {
    from: { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }] },
    '55%': {
      opacity: 1,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${index * 25}deg` }],
    },
    to: {
      opacity: 0,
      transform: [{ translateX: x }, { translateY: y + 40 }, { rotate: `${index * 25 + 60}deg` }],
    },
  };
}

/** One burst of leaf-shaped pieces from the centre of its parent. */
export function Confetti(): ReactElement | null {
  if (useReducedMotion()) {
    return null;
  }

  return (
    <View style={styles.origin}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            {
              backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
              animationName: buildKeyframes(index),
              animationDuration: DURATION_MS,
              animationTimingFunction: 'ease-out',
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  piece: {
    position: 'absolute',
    width: 16,
    height: 16,
    margin: -8,
    borderTopLeftRadius: 14,
    borderBottomRightRadius: 14,
    opacity: 0,
  },
});
