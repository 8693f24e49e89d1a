import { existsSync } from 'node:fs';
import { readFootageClips, readMocapClips } from './evaluation/dataset';
import { buildInformationalRows } from './evaluation/informational-rows';
import { formatTable, getRowStatus } from './evaluation/table';
import { buildTargetRows } from './evaluation/target-rows';

/** Prints the accuracy table and returns the exit code, which is 1 when a row has regressed. */
function printEvaluation(directory: string | undefined): number {
  if (directory === undefined || !existsSync(directory)) {
    console.error('Usage: npm run evaluate -- <directory that contains footage/ and mocap/>');
    return 2;
  }
  const footageClips = readFootageClips(directory);
  const mocapClips = readMocapClips(directory);
  const rows = [
    ...buildTargetRows(footageClips, mocapClips),
    ...buildInformationalRows(footageClips, mocapClips),
  ];
  console.log(formatTable(rows));
  return rows.some((row) => getRowStatus(row) === 'REGRESSED') ? 1 : 0;
}

process.exitCode = printEvaluation(process.argv[2]);
