import { COMPONENT_WEIGHTS } from './scoring/curves';
import { findMaxBy } from './series/statistics';
import type { ComponentName, Swing } from './types';

export type ScoreExtreme = 'highest' | 'lowest';

interface ExampleSwing {
  swing: Swing;
  /** The swing's score for the component. */
  score: number;
}

/**
 * Returns the swing with the highest or lowest score for `component`, among those that contribute to its
 * median. A tie returns the first of `swings`.
 */
export function findExampleSwing(
  swings: readonly Swing[],
  component: ComponentName,
  extreme: ScoreExtreme,
): ExampleSwing | null {
  const examples = swings
    .filter(({ graded, excluded, type }) => graded && !excluded && component in COMPONENT_WEIGHTS[type])
    .flatMap((swing) => {
      const score = swing.components[component] ?? null;
      return score === null ? [] : [{ swing, score }];
    });
  return findMaxBy(examples, ({ score }) => (extreme === 'highest' ? score : -score));
}
