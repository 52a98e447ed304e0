import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { CountBadge } from '@/ui/components/count-badge';
import { Text } from '@/ui/components/text';
import { useBottomInset } from '@/ui/layout/dimensions';
import { Touchable } from '@/ui/motion/touchable';
import { createStyles, useTheme } from '@/ui/theme/theme';
import { radius, shadows, sizes, spacing } from '@/ui/theme/tokens';

const BAR_PADDING = 5;
const BAR_MAX_WIDTH = 480;
// VoiceOver has no trait for a tab, and announces one only inside a tab bar.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export interface Tab {
  routeName: string;
  label: string;
  icon: Icon;
  pendingCount?: number;
}

function TabButton({
  tab,
  isSelected,
  onPress,
}: {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, icon: TabIcon, pendingCount = 0 } = tab;
  const foreground = isSelected ? 'onPrimary' : 'primary';

  return (
    <Touchable
      role="tab"
      aria-label={pendingCount > 0 ? `${label}, ${pendingCount} waiting` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <TabIcon size={23} weight={isSelected ? 'fill' : 'regular'} color={colors[foreground]} />
      <Text variant="tag" color={foreground} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <CountBadge count={pendingCount} position={{ top: 2, left: '56%' }} />
    </Touchable>
  );
}

export function TabBar({
  tabs,
  state,
  navigation,
}: BottomTabBarProps & { tabs: Tab[] }): ReactElement {
  const styles = useStyles();
  const bottom = useBottomInset();

  function openTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    // On `tabPress` the selected tab scrolls to its top.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(routeName, route?.params);
  }

  return (
    <View style={[styles.frame, { bottom }]}>
      <View accessibilityRole={BAR_ROLE} style={styles.bar}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isSelected={state.routes[state.index]?.name === tab.routeName}
            onPress={() => openTab(tab.routeName)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: BAR_MAX_WIDTH,
    height: sizes.tabBar,
    padding: BAR_PADDING,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.sheet - BAR_PADDING,
  },
  selectedTab: { backgroundColor: colors.primary },
}));
