import { restorePurchases } from '@/core/billing/store-operations';
import { type Action, useAction } from '@/features/common/use-action';
import { useStoreOperationRunner } from '@/state/billing';
import { useFeedback } from '@/ui/overlays/feedback';

export function useRestorePurchases(): Action {
  const runStoreOperation = useStoreOperationRunner();
  const { showSuccess, showError } = useFeedback();

  return useAction(async () => {
    const result = await runStoreOperation(restorePurchases);
    if (result === 'restored') {
      showSuccess('Premium restored');
    } else if (result === 'nothingToRestore') {
      showError('This store account has no subscription to restore.');
    }
  });
}
