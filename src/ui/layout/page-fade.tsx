import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '@/ui/theme/theme';
import { spacing } from '@/ui/theme/tokens';

import { useTabBarClearance } from './dimensions';

interface PageFadeProps {
  position: Pick<ViewStyle, 'top' | 'bottom' | 'height'>;
  /** The fraction of the height from which the page colour is opaque. */
  opaqueLocation: number;
}

function PageFade({ position, opaqueLocation }: PageFadeProps): ReactElement {
  const { colors } = useTheme();
  const transparentPage = `${colors.page}00`;
  return (
    <LinearGradient
      colors={[transparentPage, colors.page]}
      locations={[0, opaqueLocation]}
      style={[styles.fade, position]}
    />
  );
}

/** Fades a tab's content into the page behind the tab bar, so that none shows below the bar. */
export function TabBarFade(): ReactElement {
  return <PageFade position={{ bottom: 0, height: useTabBarClearance() }} opaqueLocation={0.6} />;
}

/** Fades a page's content above its footer, which would otherwise cut a line of text in half. */
export function FooterFade(): ReactElement {
  return <PageFade position={{ top: -spacing.md, height: spacing.md }} opaqueLocation={1} />;
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
