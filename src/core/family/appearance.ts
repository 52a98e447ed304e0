export const THEME_NAMES = ['forest', 'ocean', 'lavender', 'clay', 'berry'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

/** The only theme of the Free plan. */
export const DEFAULT_THEME_NAME: ThemeName = 'forest';

export const COLOR_SCHEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ColorSchemeSetting = (typeof COLOR_SCHEME_SETTINGS)[number];
