import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { InputListenerContext } from '@/ui/input-listener';
import { IsInSheetContext } from '@/ui/overlays/sheet';
import { useTheme } from '@/ui/theme/theme';

export interface InputProps extends TextInputProps {
  ref?: (input: TextInput | null | undefined) => void;
}

/** A themed text input that also works inside a sheet. */
export function Input({ onChangeText, style, ...props }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const onInput = use(InputListenerContext);
  // Only the sheet's own input makes the sheet rise with the keyboard.
  const Component = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <Component
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...props}
      onChangeText={(text) => {
        onInput?.();
        onChangeText?.(text);
      }}
      style={[{ color: colors.text }, style]}
    />
  );
}
