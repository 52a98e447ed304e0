import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorRole } from '@/ui/theme/palettes';
import { getTint, type TintName, useTheme } from '@/ui/theme/theme';
import { type TextVariant, typography } from '@/ui/theme/tokens';

/** Text follows the system size up to 200%. Styles that are already large grow less. */
export function getMaxFontScale(variant: TextVariant): number {
  const maxFontScales: Partial<Record<TextVariant, number>> = {
    hero: 1.1,
    amount: 1.2,
    title: 1.3,
    headline: 1.5,
  };
  return maxFontScales[variant] ?? 2;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Uses the foreground of this tint instead of `color`. */
  tint?: TintName;
  align?: TextStyle['textAlign'];
  /** Gives all digits the same width, for numbers that change or stand in a column. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  tint,
  align,
  tabular,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        typography[variant],
        {
          color: tint ? getTint(theme, tint).foreground : theme.colors[color],
          textAlign: align,
          flexShrink: 1,
        },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
