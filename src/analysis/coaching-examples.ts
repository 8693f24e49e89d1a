import { COMPONENT_WEIGHTS } from './scoring/curves';
import type { ComponentName, Swing } from './types';

export type ScoreExtreme = 'highest' | 'lowest';

export interface ExampleSwing {
  swing: Swing;
  /** The swing's score for the component. */
  score: number;
}

/**
 * Returns the swing with the highest or lowest score for `component`, among those that contribute to its
 * median. The earliest swing wins a tie.
 */
export function findExampleSwing(
  swings: readonly Swing[],
  component: ComponentName,
  extreme: ScoreExtreme,
): ExampleSwing | null {
  const direction = extreme === 'lowest' ? 1 : -1;
  const examples = swings
    .filter(({ graded, excluded, type }) => graded && !excluded && component in COMPONENT_WEIGHTS[type])
    .flatMap((swing) => {
      const score = swing.components[component] ?? null;
      return score === null ? [] : [{ swing, score }];
    })
    .sort(
      (first, second) => direction * (first.score - second.score) || first.swing.index - second.swing.index,
    );
  return examples[0] ?? null;
}
