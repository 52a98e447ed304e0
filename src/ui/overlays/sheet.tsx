import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import {
  type ComponentProps,
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useRef,
} from 'react';
import { AccessibilityInfo, Keyboard, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/components/icon-button';
import { Text } from '@/ui/components/text';
import { useBottomInset } from '@/ui/layout/dimensions';
import { Row } from '@/ui/layout/stacks';
import { useHasElapsed } from '@/ui/motion/use-has-elapsed';
import { useBackButton } from '@/ui/navigation/use-back-button';
import { createStyles } from '@/ui/theme/theme';
import { motion, radius, sizes, spacing } from '@/ui/theme/tokens';

import { RegisterSheetContext } from './sheet-provider';
import { SheetScrollView } from './sheet-scroll-view';

// The library's default spring on iOS takes four frames to bring the sheet into view.
const SLIDE_ANIMATION = { duration: motion.sheetMs, easing: Easing.out(Easing.exp) };

export const IsInSheetContext = createContext(false);

// The library's own backdrop, background and handle announce themselves as "Bottom Sheet".
function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactElement {
  const styles = useStyles();
  // The second tap of a double tap would close the sheet that the first one opened.
  const acceptsTaps = useHasElapsed(motion.doubleTapMs);
  return (
    <BottomSheetBackdrop
      pressBehavior={acceptsTaps ? 'close' : 0}
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

// With `pressBehavior` "none" the library ignores `onPress`, so the sheet snaps to its open index.
function KeyboardDismissBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} pressBehavior={0} onPress={() => Keyboard.dismiss()} />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

export interface SheetProps {
  title: string;
  caption?: string;
  leading?: ReactNode;
  /** Keeps a swipe or a tap on the backdrop from closing the sheet and discarding typed text. */
  hasChanges?: boolean;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render at the app's root, where
 * the contexts of the screen and its navigator are not available.
 */
export function Sheet({
  title,
  caption,
  leading,
  hasChanges = false,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<View>(null);
  const registerSheet = use(RegisterSheetContext);
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  useBackButton(onClose);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      // The library never removes a sheet that is unmounted before its opening animation starts.
      modal?.dismiss();
    };
  }, []);
  useEffect(() => registerSheet?.(), [registerSheet]);

  function handleDismiss(): void {
    // An unmounted sheet reports the end of its closing animation, when another may be open.
    if (modalRef.current) {
      onClose();
    }
  }

  function focusTitle(snapIndex: number): void {
    if (snapIndex === 0 && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={focusTitle}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SLIDE_ANIMATION}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      // A horizontal drag belongs to a slider in the sheet.
      activeOffsetY={[-spacing.xs, spacing.xs]}
      failOffsetX={[-spacing.xs, spacing.xs]}
      topInset={top + spacing.sm}
      enablePanDownToClose={!hasChanges}
      backdropComponent={hasChanges ? KeyboardDismissBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - sizes.contentMaxWidth) / 2) }}
    >
      <SheetScrollView
        onAccessibilityEscape={onClose}
        role="dialog"
        aria-label={title}
        style={[styles.content, { paddingBottom: bottomInset + spacing.xxs }]}
      >
        <Row gap="sm">
          {leading}
          <View ref={titleRef} accessible style={styles.title}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {caption !== undefined && (
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            )}
          </View>
          <IconButton icon={XIcon} label="Close" onPress={onClose} />
        </Row>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: sizes.pageGutter },
}));
