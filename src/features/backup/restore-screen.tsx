import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { useFamily } from '@/state/app-status';
import { useUuid } from '@/state/services';
import { ConfirmSheet } from '@/ui/overlays/confirm-sheet';

import { RestorePage } from './restore-page';
import { useRestore } from './use-restore';

export function RestoreScreen(): ReactElement {
  const family = useFamily();
  const navigation = useNavigation();
  const newTabsKey = useUuid();
  const [isConfirming, setIsConfirming] = useState(false);
  // A new key mounts the tabs again, whose filters and selections hold ids of the replaced data.
  const restore = useRestore(() =>
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, index: 0, routes: [{ name: '(tabs)', key: newTabsKey }] }),
    ),
  );

  return (
    <>
      <RestorePage restore={restore} onContinue={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Replace everything here?"
          message={`The profiles, minutes, history and photos of “${family.name}” on this device will be replaced by the backup. This can’t be undone. Your PIN stays the same.`}
          confirmLabel="Replace and restore"
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            restore.restoreAction.run();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
