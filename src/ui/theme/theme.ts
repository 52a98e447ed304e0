import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import type { ThemeName } from '@/core/family/appearance';
import type { ColourName } from '@/core/pictures';

import {
  BRAND_COLORS,
  type Colors,
  type ColorScheme,
  SCHEME_COLORS,
  type Tint,
  TINTS,
} from './palettes';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tints: Record<ColourName, Tint>;
}

export function buildTheme(name: ThemeName, scheme: ColorScheme): Theme {
  return {
    scheme,
    colors: { ...SCHEME_COLORS[scheme], ...BRAND_COLORS[name][scheme] },
    tints: TINTS[scheme],
  };
}

export type TintName = ColourName | 'primary' | 'danger' | 'neutral' | 'onSummary';

/** Returns a background and the foreground that is legible on it. */
export function getTint({ colors, tints }: Theme, name: TintName): Tint {
  switch (name) {
    case 'primary':
      return { background: colors.primaryTint, foreground: colors.primary };
    case 'danger':
      return { background: colors.dangerTint, foreground: colors.danger };
    case 'neutral':
      return { background: colors.muted, foreground: colors.textSecondary };
    case 'onSummary':
      return { background: colors.summaryOverlay, foreground: colors.onSummary };
    default:
      return tints[name];
  }
}

export const ThemeContext = createContext<Theme>(buildTheme('forest', 'light'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
