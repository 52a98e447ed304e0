import { useState } from 'react';

import { pickBackup, type PickedBackup } from '@/core/backup/pick-backup';
import { restoreBackup } from '@/core/backup/restore-backup';
import type { Credentials } from '@/core/pin/pin-schema';
import { requireFound } from '@/core/refusal';
import { type Action, useAction } from '@/features/common/use-action';
import { useCore } from '@/state/core';
import { useParentMode } from '@/state/parent-mode';
import { useFeedback } from '@/ui/overlays/feedback';

import { type Progress, useProgress } from './use-progress';

export interface Restore {
  backup: PickedBackup | undefined;
  errorMessage: string | undefined;
  progress: Progress;
  pickAction: Action;
  restoreAction: Action<[credentials?: Credentials]>;
}

/** Holds the state of a restore, from picking the file to `onRestored`. */
export function useRestore(onRestored?: () => void): Restore {
  const core = useCore();
  const { runWithSystemOverlay } = useParentMode();
  const { showSuccess } = useFeedback();
  const progress = useProgress();
  const [backup, setBackup] = useState<PickedBackup>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const pickAction = useAction(
    async () => {
      const pickedBackup = await runWithSystemOverlay(() => pickBackup(core));
      if (pickedBackup) {
        setBackup(pickedBackup);
        setErrorMessage(undefined);
      }
    },
    {
      onError: (message) => {
        setBackup(undefined);
        setErrorMessage(message);
      },
    },
  );

  const restoreAction = useAction(
    async (credentials?: Credentials) => {
      const { archive } = requireFound(backup);
      setErrorMessage(undefined);
      const completion = await progress.runTask((onProgress) =>
        restoreBackup(core, { archive, credentials, onProgress }),
      );
      if (completion) {
        onRestored?.();
        showSuccess('Backup restored');
      }
    },
    { onError: setErrorMessage },
  );

  return { backup, errorMessage, progress, pickAction, restoreAction };
}
