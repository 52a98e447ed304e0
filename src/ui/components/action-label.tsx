import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';

import { useScreenSize } from '@/ui/layout/dimensions';
import { Row } from '@/ui/layout/stacks';
import { createStyles, useTheme } from '@/ui/theme/theme';
import { radius, sizes, spacing } from '@/ui/theme/tokens';

import { Text } from './text';

/** Looks like a small button, inside a row or card that is the touch target as a whole. */
export function ActionLabel({
  label,
  icon: LabelIcon,
}: {
  label: string;
  icon?: Icon;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isNarrow } = useScreenSize();

  return (
    <Row gap="xxs" justify="center" style={styles.label}>
      {LabelIcon && !isNarrow && <LabelIcon size={16} weight="bold" color={colors.primary} />}
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
}));
