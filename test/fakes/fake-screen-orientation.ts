import type { ScreenOrientation } from '@/src/services/screen-orientation';

export interface FakeScreenOrientation extends ScreenOrientation {
  lock: 'portrait' | 'current' | 'none';
}

export function createFakeScreenOrientation(): FakeScreenOrientation {
  const orientation: FakeScreenOrientation = {
    lock: 'portrait',
    async allowRotation() {
      orientation.lock = 'none';
    },
    async lockCurrentOrientation() {
      orientation.lock = 'current';
    },
    async lockPortrait() {
      orientation.lock = 'portrait';
    },
  };
  return orientation;
}
