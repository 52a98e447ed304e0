import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { SharingService } from '@/core/services/sharing';
import { withTimeout } from '@/core/time/timeout';

import { ensureDirectory } from './directories';

const PRINT_TIMEOUT_MS = 60_000;

export const sharing: SharingService = {
  async printToPdf({ html, fileName, pageWidthPt, pageHeightPt }) {
    // On iOS, printToFileAsync never settles when the system terminates its web view process.
    const { uri } = await withTimeout(
      printToFileAsync({ html, width: pageWidthPt, height: pageHeightPt }),
      PRINT_TIMEOUT_MS,
    );
    const exportFile = new File(ensureDirectory('exports'), fileName);
    await new File(uri).move(exportFile, { overwrite: true });
    return exportFile.uri;
  },

  shareFile: ({ uri, mimeType, dialogTitle }) => shareAsync(uri, { mimeType, dialogTitle }),
};
