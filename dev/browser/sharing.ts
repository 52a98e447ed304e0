import type { SharingService } from '@/core/services/sharing';

import type { ExportDirectory } from './files';

function downloadFile(fileName: string, chunks: BlobPart[]): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(chunks));
  link.download = fileName;
  link.click();
}

/** Downloads each shared file. A page cannot create a PDF, so it downloads the printable HTML. */
export function createBrowserSharing(exportDirectory: ExportDirectory): SharingService {
  return {
    async printToPdf({ html, fileName }) {
      const htmlFileName = `${fileName}.html`;
      exportDirectory.set(htmlFileName, [html]);
      return htmlFileName;
    },

    async shareFile({ uri }) {
      const chunks = exportDirectory.get(uri);
      if (chunks === undefined) {
        throw new Error(`No exported file exists at uri ${uri}`);
      }
      downloadFile(uri, chunks);
    },
  };
}
