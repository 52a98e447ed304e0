import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';

import { Row } from '@/ui/layout/stacks';
import { getTint, type TintName, useTheme } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

import { Text } from './text';

const SIZES = {
  regular: { textVariant: 'tag', iconSize: 14, paddingHorizontal: 10, paddingVertical: 6 },
  large: { textVariant: 'label', iconSize: 18, paddingHorizontal: 16, paddingVertical: 9 },
} as const;

interface TagProps {
  label: string;
  icon?: Icon;
  tint?: TintName;
  size?: keyof typeof SIZES;
}

/** A small pill that states a status or a value. */
export function Tag({
  label,
  icon: TagIcon,
  tint = 'primary',
  size = 'regular',
}: TagProps): ReactElement {
  const { background, foreground } = getTint(useTheme(), tint);
  const { textVariant, iconSize, ...padding } = SIZES[size];

  return (
    <Row gap="xxs" style={{ ...padding, borderRadius: radius.pill, backgroundColor: background }}>
      {TagIcon && <TagIcon size={iconSize} weight="bold" color={foreground} />}
      <Text variant={textVariant} tint={tint}>
        {label}
      </Text>
    </Row>
  );
}
