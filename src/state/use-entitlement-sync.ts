import { useCallback, useEffect } from 'react';

import { refreshEntitlement } from '@/core/billing/store-operations';

import { useAppStatus } from './app-status';
import { useCore } from './core';
import { runDetached } from './run-detached';
import { useAppStateChange } from './use-app-state-change';

/** Asks the store at launch, on foreground, on the store's own updates, and for a new family. */
export function useEntitlementSync(): void {
  const core = useCore();
  const familyId = useAppStatus().family?.id;

  const syncEntitlement = useCallback(() => {
    runDetached(core.services, refreshEntitlement(core));
  }, [core]);

  useEffect(() => {
    // Without this check, erasing would store the entitlement again in the empty database.
    if (familyId !== undefined) {
      syncEntitlement();
    }
  }, [syncEntitlement, familyId]);
  useEffect(
    () => core.services.billing.subscribeToUpdates(syncEntitlement),
    [core, syncEntitlement],
  );
  useAppStateChange((status) => {
    if (status === 'active') {
      syncEntitlement();
    }
  });
}
