import {useRef} from 'react';

interface SheetAction {
  closeAndRun: (action: () => void) => void;
  onHidden: () => void;
}

/** Runs the chosen action once, after its sheet has closed, so that it can present a picker or another sheet. */
export const useSheetAction = (onClose: () => void): SheetAction => {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    closeAndRun: action => {
      pendingAction.current = action;
      onClose();
    },
    onHidden: () => {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
};
