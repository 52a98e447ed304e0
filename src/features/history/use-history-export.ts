import { useEffect, useRef, useState } from 'react';

import { createHistoryCsv } from '@/core/exports/history-csv';
import { createHistoryPdf } from '@/core/exports/history-pdf';
import { shareExport } from '@/core/exports/share-export';
import type { HistoryFilter } from '@/core/history/history-filter';
import { type Action, useAction } from '@/features/common/use-action';
import { useCore } from '@/state/core';
import { useParentMode } from '@/state/parent-mode';

export type ExportFormat = 'csv' | 'pdf';

interface HistoryExport extends Action<[format: ExportFormat]> {
  /** From 0 to 1 while a CSV of several pages is written, and otherwise `null`. */
  progress: number | null;
  errorMessage: string | null;
}

/** Creates the file and opens the share sheet. Unmounting the caller cancels the export. */
export function useHistoryExport(filter: HistoryFilter, onShared: () => void): HistoryExport {
  const core = useCore();
  const { runWithSystemOverlay } = useParentMode();
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController>(null);

  // Otherwise the share sheet could open over Child Mode after Parent Mode has locked.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportHistory(format: ExportFormat): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorMessage(null);
    const creation =
      format === 'csv'
        ? createHistoryCsv(core, filter, { onProgress: setProgress, signal })
        : createHistoryPdf(core, filter);
    const file = await creation.finally(() => setProgress(null));
    if (file && !signal.aborted) {
      await runWithSystemOverlay(() => shareExport(core, file));
      onShared();
    }
  }

  return { ...useAction(exportHistory, { onError: setErrorMessage }), progress, errorMessage };
}
