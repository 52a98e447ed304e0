import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from '@/ui/components/list-row';
import { Touchable } from '@/ui/motion/touchable';
import { createStyles } from '@/ui/theme/theme';
import { motion, radius } from '@/ui/theme/tokens';

const THUMB_TRAVEL = 20;

function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.activeThumb,
          {
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: isMotionReduced ? 'none' : 'transform',
            transitionDuration: motion.pressMs,
          },
        ]}
      />
    </View>
  );
}

export interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'caption' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.caption}

      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} accessory={<SwitchMark isOn={value} />} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    padding: 3,
    paddingRight: 3 + THUMB_TRAVEL,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  activeTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
