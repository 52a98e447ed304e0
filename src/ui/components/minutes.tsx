import type { ReactElement } from 'react';

import type { ColorRole } from '@/ui/theme/palettes';
import { type TextVariant, typography } from '@/ui/theme/tokens';

import { getMaxFontScale, Text } from './text';

const UNIT_VARIANTS = {
  hero: 'heading',
  amount: 'rowTitle',
  headline: 'caption',
  heading: 'caption',
} as const satisfies Partial<Record<TextVariant, TextVariant>>;

interface MinutesProps {
  value: number | string;
  variant?: keyof typeof UNIT_VARIANTS;
  unit?: string;
  color?: ColorRole;
}

/** A large number followed by a small unit: "45 min". */
export function Minutes({
  value,
  variant = 'heading',
  unit = 'min',
  color,
}: MinutesProps): ReactElement {
  // Android applies a nested line height to the whole line, which would clip the number.
  const unitStyle = { lineHeight: typography[variant].lineHeight, letterSpacing: 0 };

  return (
    <Text variant={variant} color={color}>
      {value}
      <Text
        variant={UNIT_VARIANTS[variant]}
        color={color ?? 'textSecondary'}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        style={unitStyle}
      >
        {` ${unit}`}
      </Text>
    </Text>
  );
}
