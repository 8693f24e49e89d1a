import { JOINT_NAMES } from '@/src/analysis/joints';

import { findCaptures, type NativeSource, removeComments } from './native-source';

/** Poses cross the bridge as plain arrays, so a different order would swap joints without an error. */
export function findJointOrderViolations(swiftSources: NativeSource[]): string[] {
  const actualOrder = swiftSources
    .flatMap((source) => findCaptures(removeComments(source).text, /\.JointName\] = \[([^\]]*)\]/g))
    .flatMap((list) => findCaptures(list, /\.(\w+)/g))
    .join(', ');
  const expectedOrder = JOINT_NAMES.join(', ');
  return actualOrder === expectedOrder ? [] : [`Expected joints [${expectedOrder}], got [${actualOrder}]`];
}
