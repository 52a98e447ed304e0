import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { IsInSheetContext } from '@/ui/overlays/sheet';
import { useTheme } from '@/ui/theme/theme';

/** Receives a call for each edit. The on-screen keyboard produces no touch event in the app. */
export const TypingListenerContext = createContext<(() => void) | null>(null);

export interface InputProps extends TextInputProps {
  ref?: (input: TextInput | null | undefined) => void;
}

/** A themed text input that also works inside a sheet. */
export function Input({ onChangeText, style, ...props }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const onTyping = use(TypingListenerContext);
  // Only the sheet's own input makes the sheet rise with the keyboard.
  const Component = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <Component
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...props}
      onChangeText={(text) => {
        onTyping?.();
        onChangeText?.(text);
      }}
      style={[{ color: colors.text }, style]}
    />
  );
}
