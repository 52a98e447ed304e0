import { AccessibilityInfo, Appearance, TextInput } from 'react-native';

/** Fills in the parts of React Native that react-native-web lacks and the app relies on. */
export function installPolyfills(): void {
  // A page has no system surfaces, such as the keyboard, whose colour scheme the app could set.
  Object.assign(Appearance, { setColorScheme: () => undefined });

  // A page cannot detect or direct a screen reader, and react-native-web assumes that one is on.
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: () => undefined,
    sendAccessibilityEvent: () => undefined,
    isScreenReaderEnabled: async () => false,
  });

  // BottomSheetTextInput calls this method on blur, and react-native-web does not define it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // The app's fields draw their own focus border.
  const style = document.createElement('style');
  style.textContent = 'input:focus, textarea:focus { outline: none; }';
  document.head.append(style);
}
