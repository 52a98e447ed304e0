import { type ReactElement, type ReactNode, use, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { InputListenerContext } from '@/ui/input-listener';
import { motion } from '@/ui/theme/tokens';

import { playHaptic } from './haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.85;
const DISABLED_OPACITY = 0.45;

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The base of everything that can be tapped. It shrinks and dims while pressed, and plays a haptic
 * when it is a selection control (a tab, switch, radio button or checkbox).
 */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const onInput = use(InputListenerContext);
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;

  return (
    <AnimatedPressable
      {...props}
      role={role}
      onPress={() => {
        if (role !== 'button') {
          playHaptic('selection');
        }
        onInput?.();
        onPress();
      }}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: props.disabled ? DISABLED_OPACITY : enabledOpacity,
          transform: [{ scale: isPressed && !isMotionReduced ? motion.pressScale : 1 }],
          transitionProperty: 'transform',
          transitionDuration: motion.pressMs,
        },
      ]}
    />
  );
}
