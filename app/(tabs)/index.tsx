import type { ReactElement } from 'react';

import { HomeContent } from '@/src/components/home/HomeContent';
import { HomeHeader } from '@/src/components/home/HomeHeader';
import { LibraryBoundary } from '@/src/components/shell/LibraryBoundary';
import { EDGES_WITHOUT_BOTTOM, Screen } from '@/src/components/ui/Screen';

export default function HomeScreen(): ReactElement {
  return (
    <Screen edges={EDGES_WITHOUT_BOTTOM} testID="home-screen">
      <HomeHeader />
      <LibraryBoundary>
        <HomeContent />
      </LibraryBoundary>
    </Screen>
  );
}
