import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/ui/theme/theme';

/** The page background, with the content kept clear of the status bar and side cut-outs. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.page,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {children}
    </View>
  );
}
