import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { ScrollView } from 'react-native';

import { Text } from '@/ui/components/text';
import { spacing } from '@/ui/theme/tokens';

import { CONTENT_STYLE, useScreenSize, useTabBarClearance } from './dimensions';
import { TabBarFade } from './page-fade';
import { ScreenFrame } from './screen-frame';
import { Column, Row } from './stacks';

interface TabHeaderProps {
  overline: string;
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ overline, title, leading, actions }: TabHeaderProps): ReactElement {
  const { isNarrow } = useScreenSize();

  return (
    <Row gap="sm" style={{ paddingTop: spacing.sm }}>
      {leading}
      <Column fill>
        <Text variant="overline" color="textSecondary" numberOfLines={1}>
          {overline}
        </Text>
        <Text
          variant={isNarrow ? 'headline' : 'title'}
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {title}
        </Text>
      </Column>
      <Row gap="xs">{actions}</Row>
    </Row>
  );
}

interface TabScreenProps extends TabHeaderProps {
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A scrolling screen above the tab bar, with a large title. */
export function TabScreen({ scrollRef, children, ...headerProps }: TabScreenProps): ReactElement {
  const defaultScrollRef = useRef<ScrollView>(null);
  const paddingBottom = useTabBarClearance();
  useScrollToTop(scrollRef ?? defaultScrollRef);

  return (
    <ScreenFrame>
      <ScrollView
        ref={scrollRef ?? defaultScrollRef}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[CONTENT_STYLE, { flexGrow: 1, gap: spacing.sm, paddingBottom }]}
      >
        <TabHeader {...headerProps} />
        {children}
      </ScrollView>
      <TabBarFade />
    </ScreenFrame>
  );
}
