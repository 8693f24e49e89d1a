import { analyzeTrack } from '@/src/analysis/analyze-track';
import { readTrackFile, TrackFileError } from './track-file';

/** Prints one JSON line per file and returns the exit code. It stops at a bad file, so line N is always file N. */
function printAnalyses(filePaths: string[]): number {
  if (filePaths.length === 0) {
    console.error('Usage: npm run analyze-track -- <track.json>...');
    return 2;
  }
  try {
    for (const filePath of filePaths) {
      const { swings, summary } = analyzeTrack(readTrackFile(filePath));
      const { medianScore, coaching, slowMotionSuspected } = summary;
      console.log(JSON.stringify({ swings, medianScore, coaching, slowMotionSuspected }));
    }
    return 0;
  } catch (error) {
    if (!(error instanceof TrackFileError)) throw error;
    console.error(error.message);
    return 1;
  }
}

process.exitCode = printAnalyses(process.argv.slice(2));
