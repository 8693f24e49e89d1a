import { collectMatches, type ClipResult } from './clip-result';

/** `value` is NaN when `sampleSize` is 0. */
export interface Figure {
  value: number;
  sampleSize: number;
}

/** Returns the mean of the entries of `values` that are not NaN. */
export function computeMean(values: number[]): Figure {
  const presentValues = values.filter((value) => !Number.isNaN(value));
  const sum = presentValues.reduce((total, value) => total + value, 0);
  return { value: sum / presentValues.length, sampleSize: presentValues.length };
}

export function computeShare<Item>(items: Item[], predicate: (item: Item) => boolean): Figure {
  return computeMean(items.map((item) => Number(predicate(item))));
}

export function computeCount<Item>(items: Item[], getCount: (item: Item) => number): Figure {
  return { value: items.reduce((total, item) => total + getCount(item), 0), sampleSize: items.length };
}

export function computePrecision(results: ClipResult[]): Figure {
  const hitCount = collectMatches(results).length;
  const falsePositiveCount = computeCount(
    results,
    ({ swings, matches }) => swings.length - matches.length,
  ).value;
  return { value: hitCount / (hitCount + falsePositiveCount), sampleSize: hitCount + falsePositiveCount };
}

export function computeRecall(results: ClipResult[]): Figure {
  const labelCount = results.flatMap(({ clip }) => clip.swings).filter(({ unsure }) => !unsure).length;
  return { value: collectMatches(results).length / labelCount, sampleSize: labelCount };
}

export function computeTypeAccuracy(results: ClipResult[]): Figure {
  return computeShare(collectMatches(results), ({ label, swing }) => swing.type === label.type);
}

export function computeArmAccuracy(results: ClipResult[]): Figure {
  return computeShare(collectMatches(results), ({ label, swing }) => swing.hittingArm === label.hittingArm);
}

export function computeFlaggedShare(results: ClipResult[]): Figure {
  return computeShare(results, ({ summary }) => summary.slowMotionSuspected);
}

/** Returns the mean absolute score difference of the swings that both runs grade. Both list the same clips. */
export function computeScoreChange(firstResults: ClipResult[], secondResults: ClipResult[]): Figure {
  const differences = firstResults.flatMap(({ matches }, clipIndex) =>
    matches.map(({ label, swing }) => {
      const secondMatch = secondResults[clipIndex].matches.find((match) => match.label === label);
      return Math.abs((swing.score ?? NaN) - (secondMatch?.swing.score ?? NaN));
    }),
  );
  return computeMean(differences);
}
