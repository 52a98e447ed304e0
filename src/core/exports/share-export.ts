import type { Core } from '@/core/core';
import { refuseOnFailure } from '@/core/refusal';
import type { ShareRequest } from '@/core/services/sharing';

export function shareExport({ services }: Core, request: ShareRequest): Promise<void> {
  return refuseOnFailure(services.sharing.shareFile(request), { code: 'shareFailed' });
}
