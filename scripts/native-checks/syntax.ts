import type { SgNode } from '@ast-grep/napi';

import { type NativeSource, parseSource } from './native-source';

export function findSyntaxViolations(source: NativeSource): string[] {
  return findErrorNodes(parseSource(source)).map(
    (node) => `${source.filePath}:${node.range().start.line + 1}: syntax error`,
  );
}

function findErrorNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  // tree-sitter represents an omitted token as a zero-width leaf, not as an ERROR node.
  const isOmittedToken = node.isLeaf() && start.index === end.index;
  return node.kind() === 'ERROR' || isOmittedToken ? [node] : node.children().flatMap(findErrorNodes);
}
