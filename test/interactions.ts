import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { motion } from '@/ui/theme/tokens';

/** Each round lets one render start the queries or the navigation that lead to the next. */
const FLUSH_ROUND_COUNT = 8;

/** Lets commands, queries, navigation and enter animations finish. The clock service does not move. */
export async function flushUpdates(durationMs = 2 * motion.enterMs) {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / FLUSH_ROUND_COUNT));
  }
}

export async function press(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' = 'button',
) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Replaces the text of the field or stepper with `label`. */
export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function enterPin(pin: string) {
  for (const digit of pin) {
    fireEvent.press(screen.getByRole('button', { name: digit }));
  }
  await flushUpdates();
}

/** Chooses a PIN and confirms it with `repeatedPin`. */
export async function enterNewPin(pin: string, repeatedPin = pin) {
  for (const enteredPin of [pin, repeatedPin]) {
    await enterPin(enteredPin);
    await press('Continue');
  }
}

/** Has an effect under the Android preset only. */
export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

/** Reads the bottom sheet's props, because its native gestures do not run in Jest. */
export function canGestureCloseSheet() {
  return [{ enablePanDownToClose: true }, { pressBehavior: 'close' }].some(
    (props) => screen.UNSAFE_queryAllByProps(props).length > 0,
  );
}
