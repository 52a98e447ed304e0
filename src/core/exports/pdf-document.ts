import { refuseOnFailure } from '@/core/refusal';
import type { Services } from '@/core/services';
import type { PdfRequest, ShareRequest } from '@/core/services/sharing';

type PaperSize = Pick<PdfRequest, 'pageWidthPt' | 'pageHeightPt'>;

const A4: PaperSize = { pageWidthPt: 595, pageHeightPt: 842 };
const LETTER: PaperSize = { pageWidthPt: 612, pageHeightPt: 792 };

/** The regions for which the Unicode CLDR gives US Letter. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

// WebKit prints a CSS point about 7% larger than Chromium, so a full-height page would overflow.
const USABLE_HEIGHT_FRACTION = 0.93;
const MARGIN_PT = 36;
const FOOTER_HEIGHT_PT = 22;

// The page has padding instead of margins, because iOS ignores the margins of `@page`.
const BASE_CSS = `
  @page { margin: 0; }
  :root { --primary: #1d5a43; --tint: #e4f0e8; --secondary: #5c665f; --line: #d5dbd6; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  body { color: #252b26; font: 9pt/12pt ui-rounded, system-ui, sans-serif; overflow-wrap: anywhere; }
  section { padding: ${MARGIN_PT}pt ${MARGIN_PT}pt 0; }
  section + section { page-break-before: always; }
  h1 { color: var(--primary); font-weight: 800; letter-spacing: -0.02em; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { page-break-inside: avoid; }
  footer { display: flex; align-items: flex-end; justify-content: space-between;
    height: ${FOOTER_HEIGHT_PT}pt; color: var(--secondary); }
  footer b { color: var(--primary); }`;

export interface PdfDocument {
  title: string;
  /** The file name without its extension. */
  baseName: string;
  css: string;
  /** The HTML of each page, at most `getContentHeightPt` high. */
  pages: string[];
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function getPaperSize({ deviceInfo }: Services): PaperSize {
  return LETTER_REGION_CODES.includes(deviceInfo.getLocale().regionCode ?? '') ? LETTER : A4;
}

/** Returns the height between the top margin and the footer on the region's paper. */
export function getContentHeightPt(services: Services): number {
  const usableHeightPt = Math.floor(getPaperSize(services).pageHeightPt * USABLE_HEIGHT_FRACTION);
  return usableHeightPt - MARGIN_PT - FOOTER_HEIGHT_PT;
}

function buildHtml({ title, css, pages }: PdfDocument, contentHeightPt: number): string {
  const sections = pages.map(
    (page, index) => `<section>
      <div style="min-height: ${contentHeightPt}pt">${page}</div>
      <footer>
        <span><b>Pocket Thyme</b> · Pocket money, in time</span>
        <span>${pages.length > 1 ? `Page ${index + 1} of ${pages.length}` : ''}</span>
      </footer>
    </section>`,
  );
  return `<!DOCTYPE html>
    <html lang="en">
    <head>
      <meta charset="utf-8">
      <meta http-equiv="Content-Security-Policy"
        content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
      <title>${escapeHtml(title)}</title>
      <style>${BASE_CSS}${css}</style>
    </head>
    <body>${sections.join('')}</body>
    </html>`;
}

export async function printDocument(
  services: Services,
  pdfDocument: PdfDocument,
): Promise<ShareRequest> {
  const request: PdfRequest = {
    ...getPaperSize(services),
    html: buildHtml(pdfDocument, getContentHeightPt(services)),
    fileName: `${pdfDocument.baseName}.pdf`,
  };
  const uri = await refuseOnFailure(services.sharing.printToPdf(request), { code: 'printFailed' });
  return { uri, mimeType: 'application/pdf', dialogTitle: pdfDocument.title };
}
