import { useEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

/** A touch that first moves this many points vertically is left to the enclosing scroll view. */
const DRAG_THRESHOLD = 8;
export const TOUCH_TIMEOUT_MS = 3000;

interface TouchPosition {
  gesture: ComposedGesture;
  /** In points from the view's left edge. It resets to null `TOUCH_TIMEOUT_MS` after the touch ends. */
  touchX: number | null;
}

/** Tracks taps and horizontal drags. The callbacks set React state, so they run on the JavaScript thread. */
export function useTouchPosition(testID: string): TouchPosition {
  const [touch, setTouch] = useState<{ x: number; hasEnded: boolean } | null>(null);

  useEffect(() => {
    if (!touch?.hasEnded) return;
    const timeout = setTimeout(() => setTouch(null), TOUCH_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [touch]);

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId(`${testID}-pan`)
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => setTouch({ x, hasEnded: false }))
      .onEnd(({ x }) => setTouch({ x, hasEnded: true }));
    const tap = Gesture.Tap()
      .withTestId(`${testID}-tap`)
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(({ x }) => setTouch({ x, hasEnded: true }));
    return Gesture.Race(pan, tap);
  }, [testID]);

  return { gesture, touchX: touch?.x ?? null };
}
