import { useRef, useState } from 'react';

export interface BottomSheetController {
  /** Spread these onto the `BottomSheet`. */
  sheetProps: { isVisible: boolean; onClose: () => void; onDismiss: () => void };
  openSheet: () => void;
  /**
   * Closes the sheet and calls `action` once it has left the screen. iOS cannot present a picker, an alert or
   * another sheet from a modal that is being dismissed.
   */
  closeSheetAndRun: (action: () => void) => void;
}

export function useBottomSheet(): BottomSheetController {
  const [isVisible, setIsVisible] = useState(false);
  const pendingActionRef = useRef<(() => void) | null>(null);

  function closeSheetAndRun(action: () => void): void {
    pendingActionRef.current = action;
    setIsVisible(false);
  }

  function runPendingAction(): void {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    action?.();
  }

  return {
    sheetProps: { isVisible, onClose: () => setIsVisible(false), onDismiss: runPendingAction },
    openSheet: () => setIsVisible(true),
    closeSheetAndRun,
  };
}
