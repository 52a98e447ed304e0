import { useParentMode } from '@/state/parent-mode';
import { useFeedback } from '@/ui/overlays/feedback';

import { useAction } from './use-action';

/** Returns a function that shows a success toast whose Undo button runs `undo`. */
export function useUndoToast(): (text: string, undo: () => Promise<unknown>) => void {
  const { showSuccess } = useFeedback();
  const { getIsUnlocked } = useParentMode();
  const undoAction = useAction(async (undo: () => Promise<unknown>) => {
    await undo();
    showSuccess('Undone');
  });
  return (text, undo) => {
    // A command can finish after Parent Mode has locked, and its Undo must not reach a child.
    if (getIsUnlocked()) {
      showSuccess(text, { label: 'Undo', onPress: () => undoAction.run(undo) });
    }
  };
}
