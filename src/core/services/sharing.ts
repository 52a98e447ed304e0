export interface PdfRequest {
  html: string;
  fileName: string;
  pageWidthPt: number;
  pageHeightPt: number;
}

export interface ShareRequest {
  uri: string;
  mimeType: string;
  dialogTitle: string;
}

export interface SharingService {
  /** Renders `html` to a PDF in the export directory and returns the file's URI. */
  printToPdf(request: PdfRequest): Promise<string>;
  /** Opens the share sheet. The platforms report a cancellation as a success. */
  shareFile(request: ShareRequest): Promise<void>;
}
