import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, TextInput, View, type ViewProps } from 'react-native';

import { sizes } from '@/ui/theme/tokens';

/** Scrolls to the focused field: for the keyboard, the library only shortens a tall sheet. */
export function SheetScrollView(contentProps: ViewProps): ReactElement {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // React Native's type omits the `null` that it returns when no input has the focus.
      const input = TextInput.State.currentlyFocusedInput() as Pick<View, 'measureLayout'> | null;
      if (input && contentRef.current) {
        input.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y: y - sizes.control }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    >
      <View ref={contentRef} collapsable={false} {...contentProps} />
    </BottomSheetScrollView>
  );
}
