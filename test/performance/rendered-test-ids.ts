import { screen } from 'expo-router/testing-library';

type Element = typeof screen.root;

function listHostElements(): Element[] {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

function findClosestTestId({ props, parent }: Element): string {
  return props.testID ?? (parent ? findClosestTestId(parent) : 'root');
}

/**
 * Returns the closest `testID` of each host element that `runAction` mounts or re-renders, sorted and unique.
 * A render gives an element a new `props` object.
 */
export async function listRenderedTestIds(runAction: () => Promise<void>): Promise<string[]> {
  const initialProps = new Set(listHostElements().map(({ props }) => props));
  await runAction();
  const renderedElements = listHostElements().filter(({ props }) => !initialProps.has(props));
  return [...new Set(renderedElements.map(findClosestTestId))].sort();
}
