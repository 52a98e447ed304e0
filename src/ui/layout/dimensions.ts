import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/ui/theme/tokens';

const NARROW_WIDTH = 350;
const SHORT_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.3;

/** Centres a screen's content between the page gutters, and limits its width on a tablet. */
export const CONTENT_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: sizes.contentMaxWidth,
  alignSelf: 'center',
  paddingHorizontal: sizes.pageGutter,
};

interface ScreenSize {
  /** The width between the page gutters. */
  contentWidth: number;
  isNarrow: boolean;
  isShort: boolean;
  hasLargeText: boolean;
}

export function useScreenSize(): ScreenSize {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return {
    contentWidth: Math.min(width, sizes.contentMaxWidth) - 2 * sizes.pageGutter,
    isNarrow: width / fontScale < NARROW_WIDTH,
    isShort: height - top - bottom < SHORT_HEIGHT,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}

/** Returns the distance to keep from the bottom edge, with or without a home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.sm);
}

/** Returns the bottom padding with which a tab's last row scrolls clear of the tab bar. */
export function useTabBarClearance(): number {
  return useBottomInset() + sizes.tabBar + spacing.md;
}
