import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import {
  Button,
  type GestureResponderEvent,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { FAULT_NAMES, PERMISSION_NAMES } from '../controls/dev-options';
import { BILLING_MODES } from '../FakeBilling';
import { SAMPLE_NAMES } from '../samples/load-sample';

const LONG_PRESS_MS = 800;

const MENU_ITEMS = [
  ...SAMPLE_NAMES.map((name) => ({ title: `Load sample: ${name}`, query: `sample=${name}` })),
  { title: 'Advance clock: 10 minutes', query: 'advanceMin=10' },
  { title: 'Advance clock: 1 day', query: `advanceMin=${24 * 60}` },
  { title: 'Advance clock: 35 days', query: `advanceMin=${35 * 24 * 60}` },
  ...BILLING_MODES.map((mode) => ({ title: `Billing: ${mode}`, query: `billing=${mode}` })),
  { title: 'Approve the pending purchase', query: 'approvePurchase=true' },
  ...PERMISSION_NAMES.map((name) => ({ title: `Deny: ${name}`, query: `deny=${name}` })),
  ...FAULT_NAMES.map((name) => ({ title: `Fault: ${name}`, query: `fault=${name}` })),
  { title: 'Reset to a fresh install', query: 'reset=true' },
];

interface DevMenuProps extends PropsWithChildren {
  onSelectQuery: (query: string) => void;
}

/**
 * Lists the dev options after a two-finger long press on `children`. Expo Go's own menu does not
 * show custom items.
 */
export function DevMenu({ children, onSelectQuery }: DevMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function cancelLongPress(): void {
    clearTimeout(timeoutRef.current);
  }

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    cancelLongPress();
    if (nativeEvent.touches.length === 2) {
      timeoutRef.current = setTimeout(() => setIsOpen(true), LONG_PRESS_MS);
    }
  }

  return (
    <View
      style={styles.root}
      onTouchStart={handleTouchStart}
      onTouchEnd={cancelLongPress}
      onTouchCancel={cancelLongPress}
    >
      {children}
      <Modal visible={isOpen} animationType="slide" onRequestClose={() => setIsOpen(false)}>
        <ScrollView contentContainerStyle={styles.items}>
          <Button title="Close" onPress={() => setIsOpen(false)} />
          {MENU_ITEMS.map(({ title, query }) => (
            <Button key={query} title={title} onPress={() => onSelectQuery(query)} />
          ))}
        </ScrollView>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  items: { gap: 8, paddingHorizontal: 24, paddingVertical: 64 },
});
