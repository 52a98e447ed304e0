import { router } from 'expo-router';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/components/icon-button';
import { LinkButton } from '@/ui/components/link-button';
import { SummaryGradient } from '@/ui/components/summary-card';
import { Text } from '@/ui/components/text';
import { Mascot } from '@/ui/illustrations/mascot';
import { CONTENT_STYLE, useBottomInset, useScreenSize } from '@/ui/layout/dimensions';
import { Column, Row } from '@/ui/layout/stacks';
import { goBack } from '@/ui/navigation/go-back';
import { LightStatusBar } from '@/ui/navigation/light-status-bar';
import { createStyles } from '@/ui/theme/theme';
import { spacing } from '@/ui/theme/tokens';

const LEGAL_LINKS = [
  { label: 'Terms', href: '/parent/terms' },
  { label: 'Privacy', href: '/parent/privacy' },
] as const;

interface PaywallHeaderProps {
  /** Left out on a short screen or with large text, where the prices need the room. */
  headline?: string;
  /** Shown opposite the Close button. */
  action?: ReactNode;
}

function PaywallHeader({ headline, action }: PaywallHeaderProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { isShort, hasLargeText } = useScreenSize();
  const showsHeadline = headline !== undefined && !isShort && !hasLargeText;

  return (
    <SummaryGradient style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <Row gap="sm" justify="space-between" style={CONTENT_STYLE}>
        <IconButton icon={XIcon} label="Close" variant="onSummary" onPress={goBack} />
        {!showsHeadline && (
          <Text variant="headline" role="heading" color="onSummary" style={styles.compactTitle}>
            Premium
          </Text>
        )}
        {action}
      </Row>
      {showsHeadline && (
        <Row align="flex-end" style={CONTENT_STYLE}>
          <Column fill>
            <Text variant="overline" color="onSummaryAccent">
              Premium
            </Text>
            <Text variant="title" role="heading" color="onSummary">
              {headline}
            </Text>
          </Column>
          <Mascot stage={4} size={108} />
        </Row>
      )}
    </SummaryGradient>
  );
}

interface PaywallFrameProps extends PaywallHeaderProps {
  renewalTerms?: string;
  /** Comes last in the footer, where an error toast does not cover it. */
  button: ReactNode;
  children: ReactNode;
}

/** The layout of every Paywall state. Close and the main button never scroll out of view. */
export function PaywallFrame({
  renewalTerms,
  button,
  children,
  ...headerProps
}: PaywallFrameProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset();

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <PaywallHeader {...headerProps} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>
        {renewalTerms !== undefined && (
          <Text variant="caption" color="textSecondary" align="center">
            {renewalTerms}
          </Text>
        )}
        <Row gap="md" justify="center" style={styles.links}>
          {LEGAL_LINKS.map(({ label, href }) => (
            <LinkButton
              key={href}
              label={label}
              color="textSecondary"
              isUnderlined
              onPress={() => router.navigate(href)}
            />
          ))}
        </Row>
        {button}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    paddingBottom: spacing.md,
    borderBottomLeftRadius: spacing.xxl,
    borderBottomRightRadius: spacing.xxl,
  },
  compactTitle: { flex: 1 },
  content: { ...CONTENT_STYLE, flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.sm },
  footer: { ...CONTENT_STYLE, gap: spacing.xs, paddingTop: spacing.xs },
  // Keeps the touch targets of the links clear of the purchase button.
  links: { marginBottom: spacing.xxs },
}));
