import { type Href, router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/ui/components/card';
import { IconTile, type IconTileProps } from '@/ui/components/icon-tile';
import { ButtonRow, type ListRowProps } from '@/ui/components/list-row';
import { Text } from '@/ui/components/text';
import { Column } from '@/ui/layout/stacks';
import { spacing } from '@/ui/theme/tokens';

type SettingIconProps = Pick<IconTileProps, 'icon' | 'tint'>;

export function SettingIcon(props: SettingIconProps): ReactElement {
  return <IconTile {...props} size={38} />;
}

interface LinkRowProps
  extends SettingIconProps, Pick<ListRowProps, 'title' | 'titleColor' | 'caption'> {
  href: Href;
}

export function LinkRow({ icon, tint, href, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <ButtonRow
      {...rowProps}
      leading={<SettingIcon icon={icon} tint={tint} />}
      onPress={() => router.navigate(href)}
    />
  );
}

interface SettingsGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps): ReactElement {
  return (
    <Column gap="xs" style={styles.group}>
      {title !== undefined && (
        <Text variant="overline" role="heading" color="textSecondary" style={styles.text}>
          {title}
        </Text>
      )}
      <ListCard>{children}</ListCard>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.sm },
  text: { paddingHorizontal: spacing.xxs },
});
