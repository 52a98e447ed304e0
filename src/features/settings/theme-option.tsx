import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import type { ThemeName } from '@/core/family/appearance';
import { Text } from '@/ui/components/text';
import { ChoiceMark } from '@/ui/forms/choice-row';
import { Row } from '@/ui/layout/stacks';
import { Touchable } from '@/ui/motion/touchable';
import { createStyles, useTheme } from '@/ui/theme/theme';
import { radius, sizes, spacing } from '@/ui/theme/tokens';

import { THEME_LABELS } from './appearance-labels';
import { ThemePreview } from './theme-preview';

interface ThemeOptionProps {
  name: ThemeName;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function ThemeOption({
  name,
  isSelected,
  isLocked,
  onPress,
}: ThemeOptionProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const label = THEME_LABELS[name];

  return (
    <Touchable
      role="radio"
      aria-label={isLocked ? `${label}, needs Premium` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <ThemePreview name={name} />
      <Row gap="xxs" justify="space-between" style={styles.label}>
        <Text variant="label">{label}</Text>
        {isLocked ? (
          <LockSimpleIcon size={18} weight="bold" color={colors.textSecondary} />
        ) : (
          <ChoiceMark role="radio" isSelected={isSelected} />
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    borderWidth: 2,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.primary },
  label: { minHeight: sizes.control, paddingHorizontal: spacing.sm },
}));
