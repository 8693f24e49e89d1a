import type { ViewProps } from 'react-native';

import type { ShareSheet } from '@/src/services/share-sheet';

export interface FakeShareSheet extends ShareSheet {
  /** The `testID` of each shared view. */
  sharedTestIds: (string | undefined)[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedTestIds: FakeShareSheet['sharedTestIds'] = [];
  return {
    sharedTestIds,
    async shareViewImage(viewRef) {
      // Under Jest, a `View` ref is an instance of React Native's mock class component.
      const { props } = viewRef.current as unknown as { props: ViewProps };
      sharedTestIds.push(props.testID);
    },
  };
}
