import type { ReactElement } from 'react';

import { LibraryHeader } from '@/src/components/library/LibraryHeader';
import { LibraryList } from '@/src/components/library/LibraryList';
import { LibraryBoundary } from '@/src/components/shell/LibraryBoundary';
import { EDGES_WITHOUT_BOTTOM, Screen } from '@/src/components/ui/Screen';

export default function LibraryScreen(): ReactElement {
  return (
    <Screen edges={EDGES_WITHOUT_BOTTOM} testID="library-screen">
      <LibraryHeader />
      <LibraryBoundary>
        <LibraryList />
      </LibraryBoundary>
    </Screen>
  );
}
