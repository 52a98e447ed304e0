import { shareExport } from '@/core/exports/share-export';
import type { ShareRequest } from '@/core/services/sharing';

import { useCore } from './core';
import { useParentMode } from './parent-mode';
import { useAbortController } from './use-abort-controller';

type CreateFile = (signal: AbortSignal) => Promise<ShareRequest | null>;

/**
 * Returns a function that creates a file and opens the share sheet for it. Unmounting aborts it, or
 * the share sheet could open over Child Mode after a lock. It resolves to false when aborted.
 */
export function useExportSharing(): (createFile: CreateFile) => Promise<boolean> {
  const core = useCore();
  const { runWithSystemOverlay } = useParentMode();
  const { createSignal } = useAbortController();

  return async (createFile) => {
    const signal = createSignal();
    const file = await createFile(signal);
    if (!file || signal.aborted) {
      return false;
    }
    await runWithSystemOverlay(() => shareExport(core, file));
    return true;
  };
}
