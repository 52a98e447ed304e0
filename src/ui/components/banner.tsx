import type { Icon } from 'phosphor-react-native';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/ui/layout/stacks';
import { getTint, useTheme } from '@/ui/theme/theme';
import { radius, spacing } from '@/ui/theme/tokens';

import { type LabelledAction, LinkButton } from './link-button';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const TONES = {
  info: { tint: 'primary', icon: InfoIcon },
  warning: { tint: 'yellow', icon: WarningCircleIcon },
  error: { tint: 'danger', icon: WarningCircleIcon },
} as const;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: Icon;
  title?: string;
  message: string;
  action?: LabelledAction;
}

export function Banner({
  tone = 'info',
  icon: BannerIcon = TONES[tone].icon,
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const { tint } = TONES[tone];
  const { background, foreground } = getTint(useTheme(), tint);
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <Row gap="xs" align="flex-start" style={[styles.banner, { backgroundColor: background }]}>
      <BannerIcon size={20} weight="fill" color={foreground} style={styles.icon} />
      <Row fill wrap justify="space-between" style={styles.content}>
        <Column style={styles.text}>
          {title !== undefined && (
            <Text variant="label" tint={tint}>
              {title}
            </Text>
          )}
          <Text variant={title === undefined ? 'label' : 'caption'} tint={tint}>
            {message}
          </Text>
        </Column>
        {action && <LinkButton {...action} tint={tint} isUnderlined />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radius.control },
  icon: { marginTop: 2 },
  content: { columnGap: spacing.sm, rowGap: 2 },
  text: { flexShrink: 1, gap: 2, paddingVertical: 3 },
});
