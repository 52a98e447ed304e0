import { useState } from 'react';

import { createHistoryCsv } from '@/core/exports/history-csv';
import { createHistoryPdf } from '@/core/exports/history-pdf';
import type { HistoryFilter } from '@/core/history/history-filter';
import { type InlineAction, useInlineAction } from '@/features/common/use-action';
import { useCore } from '@/state/core';
import { useExportSharing } from '@/state/exports';

export type ExportFormat = 'csv' | 'pdf';

interface HistoryExport extends InlineAction<[format: ExportFormat]> {
  /** From 0 to 1 while a CSV of several pages is written, and otherwise `null`. */
  progress: number | null;
}

export function useHistoryExport(filter: HistoryFilter, onShared: () => void): HistoryExport {
  const core = useCore();
  const createAndShare = useExportSharing();
  const [progress, setProgress] = useState<number | null>(null);

  async function exportHistory(format: ExportFormat): Promise<void> {
    const isShared = await createAndShare((signal) =>
      format === 'pdf'
        ? createHistoryPdf(core, filter)
        : createHistoryCsv(core, filter, { onProgress: setProgress, signal }).finally(() =>
            setProgress(null),
          ),
    );
    if (isShared) {
      onShared();
    }
  }

  return { ...useInlineAction(exportHistory), progress };
}
