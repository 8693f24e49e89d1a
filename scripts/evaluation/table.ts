import { formatMarkdownTable } from '@/scripts/markdown-table';
import type { Figure } from './measures';

export interface Target {
  operator: '>=' | '<=';
  value: number;
  /** Only for a missed target: the recorded figure. A worse figure is a regression. */
  limit?: number;
}

const DECIMAL_COUNTS = { share: 3, count: 0, points: 1, degrees: 1 };

export interface Row {
  measure: string;
  figure: Figure;
  unit: keyof typeof DECIMAL_COUNTS;
  /** An informational row has none. */
  target?: Target;
}

export type RowStatus = 'met' | 'missed' | 'REGRESSED' | 'info';

export function createRow(measure: string, figure: Figure, unit: Row['unit'], target?: Target): Row {
  return { measure, figure, unit, target };
}

export function requireAtLeast(value: number, limit?: number): Target {
  return { operator: '>=', value, limit };
}

export function requireAtMost(value: number, limit?: number): Target {
  return { operator: '<=', value, limit };
}

/** A figure of NaN, which has no samples, satisfies no bound. */
export function getRowStatus({ figure, target }: Row): RowStatus {
  if (!target) return 'info';
  const satisfiesBound = (bound: number): boolean =>
    target.operator === '>=' ? figure.value >= bound : figure.value <= bound;
  if (satisfiesBound(target.value)) return 'met';
  return target.limit !== undefined && satisfiesBound(target.limit) ? 'missed' : 'REGRESSED';
}

function formatTarget({ operator, value, limit }: Target): string {
  return `${operator} ${value}${limit === undefined ? '' : ` (limit ${limit})`}`;
}

export function formatTable(rows: Row[]): string {
  const header = ['Measure', 'Figure', 'Target', 'Sample size', 'Status'];
  const body = rows.map((row) => [
    row.unit === 'points' || row.unit === 'degrees' ? `${row.measure} (${row.unit})` : row.measure,
    row.figure.value.toFixed(DECIMAL_COUNTS[row.unit]),
    row.target ? formatTarget(row.target) : '',
    String(row.figure.sampleSize),
    getRowStatus(row),
  ]);
  return formatMarkdownTable(header, body);
}
