import type { ThemeName } from '@/core/family/appearance';
import type { ColourName } from '@/core/pictures';

export type ColorScheme = 'light' | 'dark';

export interface Tint {
  background: string;
  foreground: string;
}

/** The roles that differ between themes. */
interface BrandColors {
  page: string;
  card: string;
  /** Tracks, keypad keys and skeletons. */
  muted: string;
  primary: string;
  primaryTint: string;
  summaryStart: string;
  summaryEnd: string;
}

const LIGHT_COLORS = {
  text: '#252b26',
  textSecondary: '#5c665f',
  hairline: 'rgba(44, 63, 53, 0.13)',
  controlBorder: '#858f88',
  /** The ground of an avatar or icon that lies on a tint. */
  tintInset: '#fffdf9',
  onPrimary: '#ffffff',
  onSummary: '#ffffff',
  onSummarySecondary: '#f1f1ea',
  onSummaryAccent: '#fde9b8',
  summaryOverlay: 'rgba(255, 255, 255, 0.1)',
  accent: '#f6c453',
  accentStrong: '#d99a1b',
  onAccent: '#2b2410',
  danger: '#923c2c',
  dangerTint: '#f5e3dc',
  onDanger: '#ffffff',
  inverse: '#252b26',
  onInverse: '#fbfaf5',
  scrim: 'rgba(20, 26, 22, 0.5)',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...LIGHT_COLORS,
  text: '#f1f3ee',
  textSecondary: '#b1bbb4',
  hairline: 'rgba(225, 238, 229, 0.13)',
  controlBorder: '#7b867f',
  tintInset: 'rgba(255, 255, 255, 0.09)',
  onPrimary: '#101713',
  accentStrong: '#f6c453',
  danger: '#f4a995',
  dangerTint: '#41251f',
  onDanger: '#2a120c',
  inverse: '#39423c',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

export type Colors = BrandColors & typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

export const SCHEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const TINTS: Record<ColorScheme, Record<ColourName, Tint>> = {
  light: {
    yellow: { background: '#fcefcf', foreground: '#7d5507' },
    blue: { background: '#dfeef7', foreground: '#235a7c' },
    purple: { background: '#ece6f7', foreground: '#5a4591' },
    orange: { background: '#fce6d6', foreground: '#8f4517' },
    green: { background: '#e4f0e8', foreground: '#1d5a43' },
    pink: { background: '#fae4ea', foreground: '#93365a' },
  },
  dark: {
    yellow: { background: '#3a3119', foreground: '#f3d181' },
    blue: { background: '#1d3342', foreground: '#a2d0ee' },
    purple: { background: '#312a48', foreground: '#cdbdf3' },
    orange: { background: '#412c1d', foreground: '#f6bb92' },
    green: { background: '#1f3a2c', foreground: '#9ad9b7' },
    pink: { background: '#412631', foreground: '#f4b1c8' },
  },
};

export const BRAND_COLORS: Record<ThemeName, Record<ColorScheme, BrandColors>> = {
  forest: {
    light: {
      page: '#fbfaf5',
      card: '#fffdf9',
      muted: '#eeefe7',
      primary: '#1d5a43',
      primaryTint: '#e4f0e8',
      summaryStart: '#2c7357',
      summaryEnd: '#1a513d',
    },
    dark: {
      page: '#111714',
      card: '#1a231e',
      muted: '#26312a',
      primary: '#93d5b1',
      primaryTint: '#1f3a2c',
      summaryStart: '#27664d',
      summaryEnd: '#173f31',
    },
  },
  ocean: {
    light: {
      page: '#f7fafb',
      card: '#fdfeff',
      muted: '#e9eff2',
      primary: '#18567a',
      primaryTint: '#dfedf6',
      summaryStart: '#226a92',
      summaryEnd: '#154767',
    },
    dark: {
      page: '#0f161b',
      card: '#172229',
      muted: '#232f38',
      primary: '#94cbee',
      primaryTint: '#1b3646',
      summaryStart: '#215f84',
      summaryEnd: '#143a54',
    },
  },
  lavender: {
    light: {
      page: '#faf8fc',
      card: '#fffdff',
      muted: '#efecf3',
      primary: '#553f8c',
      primaryTint: '#ebe5f7',
      summaryStart: '#6d56a8',
      summaryEnd: '#483579',
    },
    dark: {
      page: '#15131c',
      card: '#201d2a',
      muted: '#2d2939',
      primary: '#c5b4f2',
      primaryTint: '#332a4e',
      summaryStart: '#5e4a96',
      summaryEnd: '#3a2c64',
    },
  },
  clay: {
    light: {
      page: '#fdf9f4',
      card: '#fffdfa',
      muted: '#f3ede4',
      primary: '#84451a',
      primaryTint: '#f9e8d8',
      summaryStart: '#985222',
      summaryEnd: '#6e3612',
    },
    dark: {
      page: '#1a1411',
      card: '#261e19',
      muted: '#342a23',
      primary: '#f0b98d',
      primaryTint: '#432d1c',
      summaryStart: '#874a21',
      summaryEnd: '#572d12',
    },
  },
  berry: {
    light: {
      page: '#fdf8f8',
      card: '#fffdfd',
      muted: '#f4ebed',
      primary: '#8a2c56',
      primaryTint: '#f9e3eb',
      summaryStart: '#a43e69',
      summaryEnd: '#742347',
    },
    dark: {
      page: '#1a1215',
      card: '#271b20',
      muted: '#35272d',
      primary: '#f3abc7',
      primaryTint: '#472333',
      summaryStart: '#8f365d',
      summaryEnd: '#5b1f3a',
    },
  },
};
