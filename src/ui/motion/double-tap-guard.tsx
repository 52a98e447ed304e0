import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { motion } from '@/ui/theme/tokens';

import { EnterView } from './enter-view';
import { useHasElapsed } from './use-has-elapsed';

/**
 * Ignores touches while its content animates in. It is for content that replaces what was just
 * tapped, where the second tap of a double tap would land on a new button.
 */
export function DoubleTapGuard({
  style,
  children,
}: {
  style?: ViewStyle;
  children: ReactNode;
}): ReactElement {
  const hasEntered = useHasElapsed(motion.enterMs);

  return (
    <EnterView style={{ ...style, pointerEvents: hasEntered ? 'auto' : 'none' }}>
      {children}
    </EnterView>
  );
}
