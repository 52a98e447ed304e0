import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { IconButton } from '@/ui/components/icon-button';
import { Text } from '@/ui/components/text';
import { goBack } from '@/ui/navigation/go-back';
import { createStyles } from '@/ui/theme/theme';
import { sizes, spacing } from '@/ui/theme/tokens';

import { CONTENT_STYLE, useBottomInset } from './dimensions';
import { FooterFade } from './page-fade';
import { ScreenFrame } from './screen-frame';
import { Column, Row } from './stacks';

const EXIT_BUTTONS = {
  back: { icon: CaretLeftIcon, label: 'Back' },
  close: { icon: XIcon, label: 'Close' },
};

export const PageScrollContext = createContext<RefObject<KeyboardAwareScrollViewRef | null>>({
  current: null,
});

interface PageScreenProps {
  /** A string is shown as the heading; an element, such as a progress bar, takes its position. */
  title?: string | ReactElement;
  exitButton?: keyof typeof EXIT_BUTTONS;
  onExit?: () => void;
  /** An `IconButton` opposite the exit button. */
  action?: ReactNode;
  /** The main button, which stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen on a stack: a form or a detail page. */
export function PageScreen({
  title,
  exitButton = 'back',
  onExit = goBack,
  action,
  footer,
  children,
}: PageScreenProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame>
      <Row gap="sm" style={styles.header}>
        <IconButton {...EXIT_BUTTONS[exitButton]} onPress={onExit} />
        <Column fill>
          {typeof title === 'string' ? (
            <Text variant="heading" role="heading" align="center" numberOfLines={2}>
              {title}
            </Text>
          ) : (
            title
          )}
        </Column>
        <View style={styles.action}>{action}</View>
      </Row>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.md + (footer ? 0 : bottomInset) },
        ]}
      >
        <PageScrollContext value={scrollRef}>{children}</PageScrollContext>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset - spacing.sm }}
          style={styles.footerFrame}
        >
          <FooterFade />
          <View
            style={[styles.footer, { paddingBottom: bottomInset }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { ...CONTENT_STYLE, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  action: { minWidth: sizes.control },
  scrollView: { flex: 1 },
  content: { ...CONTENT_STYLE, flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  footerFrame: { backgroundColor: colors.page },
  footer: { ...CONTENT_STYLE, gap: spacing.xs, paddingTop: spacing.sm },
}));
