import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfRequest, SharingService } from '@/core/services/sharing';

import { ensureDirectory } from './directories';

const PRINT_TIMEOUT_MS = 60_000;

// On iOS, printToFileAsync never settles when the system terminates its web view process.
function renderPdf({ html, pageWidthPt, pageHeightPt }: PdfRequest): Promise<{ uri: string }> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`printToFileAsync did not settle within ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    printToFileAsync({ html, width: pageWidthPt, height: pageHeightPt })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

export const sharing: SharingService = {
  async printToPdf(request) {
    const { uri } = await renderPdf(request);
    const exportFile = new File(ensureDirectory('exports'), request.fileName);
    await new File(uri).move(exportFile, { overwrite: true });
    return exportFile.uri;
  },

  shareFile: ({ uri, mimeType, dialogTitle }) => shareAsync(uri, { mimeType, dialogTitle }),
};
