import { createContext, use } from 'react';

export const OpenVideoSpeedSheetContext = createContext<(() => void) | null>(null);

/** Returns a function that opens the "Video speed" sheet of the enclosing `session/[id]` route. */
export function useOpenVideoSpeedSheet(): () => void {
  const openSheet = use(OpenVideoSpeedSheetContext);
  if (!openSheet) throw new Error('useOpenVideoSpeedSheet requires an OpenVideoSpeedSheetContext provider');
  return openSheet;
}
