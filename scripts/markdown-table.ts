/** Returns a Markdown table with aligned columns. */
export function formatMarkdownTable(header: string[], body: string[][]): string {
  const widths = header.map((_, index) => Math.max(...[header, ...body].map((cells) => cells[index].length)));
  return [header, widths.map((width) => '-'.repeat(width)), ...body]
    .map((cells) => `| ${cells.map((cell, index) => cell.padEnd(widths[index])).join(' | ')} |`)
    .join('\n');
}
