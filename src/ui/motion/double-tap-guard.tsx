import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';

import { motion } from '@/ui/theme/tokens';

import { EnterView } from './enter-view';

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
  const [hasEntered, setHasEntered] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasEntered(true), motion.enterMs);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <EnterView style={{ ...style, pointerEvents: hasEntered ? 'auto' : 'none' }}>
      {children}
    </EnterView>
  );
}
