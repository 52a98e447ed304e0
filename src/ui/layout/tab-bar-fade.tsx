import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/ui/theme/theme';

import { useTabBarClearance } from './dimensions';

/** Fades a tab's content into the page behind the tab bar, so that none shows below the bar. */
export function TabBarFade(): ReactElement {
  const { colors } = useTheme();
  const height = useTabBarClearance();
  const transparentPage = `${colors.page}00`;
  return (
    <LinearGradient
      colors={[transparentPage, colors.page]}
      locations={[0, 0.6]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
