import type { ExportFailureCause } from '@/src/sessions/export-failure';

export type ExportJob =
  | { status: 'idle' }
  /** Includes the permission request that follows the render. `fraction` is from 0 to 1. */
  | { status: 'rendering'; fraction: number }
  /** The photo library is copying the MP4, which cannot be cancelled. */
  | { status: 'saving' }
  | { status: 'completed' }
  /** Nothing was added to the photo library. */
  | { status: 'failed'; cause: ExportFailureCause };

export function isExportActive({ status }: ExportJob): boolean {
  return status === 'rendering' || status === 'saving';
}
