import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

/** Keeps the previous `children` while the tab is hidden, so that new props cause no render until it is shown. */
export function DeferredTabContent({ children }: { children: ReactElement }): ReactElement {
  const isFocused = useIsFocused();
  const [displayedChildren, setDisplayedChildren] = useState(children);
  if (isFocused && displayedChildren !== children) setDisplayedChildren(children);
  return displayedChildren;
}
