import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { createStyles } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

import { Text } from './text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  position: Pick<ViewStyle, 'top' | 'left' | 'right'>;
}

/** A count on the corner of a control. The control's label states it for screen readers. */
export function CountBadge({ count, position }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }

  return (
    <View aria-hidden style={[styles.badge, position]}>
      <Text variant="tag" color="onAccent" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
