import type { FileService } from '@/core/services/files';
import type { PdfRequest, ShareRequest, SharingService } from '@/core/services/sharing';

export class FakeSharing implements SharingService {
  readonly pdfRequests: PdfRequest[] = [];
  readonly shareRequests: ShareRequest[] = [];
  private readonly files: FileService;

  constructor(files: FileService) {
    this.files = files;
  }

  async printToPdf(request: PdfRequest) {
    this.pdfRequests.push(request);
    return (await this.files.createExportFile(request.fileName)).uri;
  }

  async shareFile(request: ShareRequest) {
    this.shareRequests.push(request);
  }
}
