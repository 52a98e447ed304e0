import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/ui/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes an equal share of the parent's free space. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, fill && { flex: 1 }, style]} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column {...props} align={align} style={[layout, style]} />;
}
