import type { ColorSchemeSetting, ThemeName } from '@/core/family/appearance';

export const THEME_LABELS: Record<ThemeName, string> = {
  forest: 'Forest',
  ocean: 'Ocean',
  lavender: 'Lavender',
  clay: 'Clay',
  berry: 'Berry',
};

export const COLOR_SCHEME_LABELS: Record<ColorSchemeSetting, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};
