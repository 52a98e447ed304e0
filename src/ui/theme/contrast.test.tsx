import { convertToRGBA } from 'react-native-reanimated';

import { THEME_NAMES } from '@/core/family/appearance';
import { COLOUR_NAMES } from '@/core/pictures';

import type { ColorRole } from './palettes';
import { buildTheme, type Theme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const SURFACES: ColorRole[] = ['page', 'card', 'muted', 'primaryTint'];
const GRADIENT_ENDS: ColorRole[] = ['summaryStart', 'summaryEnd'];

const BACKGROUNDS_BY_TEXT_ROLE: [ColorRole, ColorRole[]][] = [
  ['text', SURFACES],
  ['textSecondary', SURFACES],
  ['primary', SURFACES],
  ['danger', [...SURFACES, 'dangerTint']],
  ['onPrimary', ['primary']],
  ['onSummary', GRADIENT_ENDS],
  ['onSummarySecondary', GRADIENT_ENDS],
  ['onSummaryAccent', GRADIENT_ENDS],
  ['onAccent', ['accent']],
  ['onDanger', ['danger']],
  ['onInverse', ['inverse']],
  ['accent', ['inverse']],
];

/** Returns the WCAG relative luminance of `layers`, painted from first to last. */
function calculateLuminance(layers: string[]) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, channelIndex) => {
    const channel = layers
      .map(convertToRGBA)
      .reduce((below, layer) => below * (1 - layer[3]) + (layer[channelIndex] ?? 0) * layer[3], 0);
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrast(foreground: string, ...backgroundLayers: string[]) {
  const luminances = [calculateLuminance([foreground]), calculateLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextContrasts({ colors, tints }: Theme) {
  const rolePairs = BACKGROUNDS_BY_TEXT_ROLE.flatMap(([textRole, backgroundRoles]) =>
    backgroundRoles.map((role) => ({
      pair: `${textRole} on ${role}`,
      contrast: calculateContrast(colors[textRole], colors[role]),
    })),
  );
  const overlayPairs = GRADIENT_ENDS.map((role) => ({
    pair: `onSummary on summaryOverlay on ${role}`,
    contrast: calculateContrast(colors.onSummary, colors[role], colors.summaryOverlay),
  }));
  const tintPairs = COLOUR_NAMES.flatMap((name) =>
    [tints[name].foreground, colors.text, colors.textSecondary].map((textColor) => ({
      pair: `${textColor} on the ${name} tint`,
      contrast: calculateContrast(textColor, tints[name].background),
    })),
  );
  return [...rolePairs, ...overlayPairs, ...tintPairs];
}

it('calculates the published contrast of #767676 on white', () => {
  expect(calculateContrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each(THEME_NAMES.flatMap((name) => [[name, 'light'] as const, [name, 'dark'] as const]))(
  'the %s theme in %s',
  (name, scheme) => {
    const theme = buildTheme(name, scheme);

    it('gives every text and background pair a contrast of at least 4.5', () => {
      expect(
        listTextContrasts(theme).filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST),
      ).toEqual([]);
    });

    it('gives the outline of an unselected control a contrast of at least 3', () => {
      expect(
        calculateContrast(theme.colors.controlBorder, theme.colors.card),
      ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    });
  },
);
