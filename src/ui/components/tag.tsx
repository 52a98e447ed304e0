import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/ui/layout/stacks';
import { getTint, type TintName, useTheme } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

import { Text } from './text';

interface TagProps {
  label: string;
  icon?: Icon;
  tint?: TintName;
}

/** A small pill that states a status or a value. */
export function Tag({ label, icon: TagIcon, tint = 'primary' }: TagProps): ReactElement {
  const { background, foreground } = getTint(useTheme(), tint);

  return (
    <Row gap="xxs" style={[styles.tag, { backgroundColor: background }]}>
      {TagIcon && <TagIcon size={14} weight="bold" color={foreground} />}
      <Text variant="tag" tint={tint}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: radius.pill },
});
