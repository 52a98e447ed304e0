import { TextInput } from 'react-native';

/** Makes react-native-web's text inputs look and behave like a phone's. */
export function configureTextInputs(): void {
  // BottomSheetTextInput calls this method on blur, and react-native-web does not define it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // The app's fields draw their own focus border.
  const style = document.createElement('style');
  style.textContent = 'input:focus, textarea:focus { outline: none; }';
  document.head.append(style);
}
