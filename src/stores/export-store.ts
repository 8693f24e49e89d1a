import { createStore, type StoreApi } from 'zustand/vanilla';

import { getExportFailureCause } from '@/src/sessions/export-failure';
import { exportSession } from '@/src/sessions/export-session';
import type { WorkflowContext } from '@/src/sessions/workflow-context';
import type { Session } from '@/src/storage/session-schema';

import { isExportActive, type ExportJob } from './export-job';
import { findSession, type LibraryStore } from './library-store';
import { throttleProgress } from './throttle-progress';

export interface ExportState {
  job: ExportJob;
  /** Does nothing while another export is active, or when the library has no such session. */
  startExport(sessionId: string): void;
  /** Aborts an active export, and returns to idle from every status. */
  cancelExport(): void;
}

export type ExportStore = StoreApi<ExportState>;

export function createExportStore(context: WorkflowContext, library: LibraryStore): ExportStore {
  return createStore<ExportState>((set, get) => {
    let controller: AbortController | null = null;

    async function runExport(session: Session, signal: AbortSignal): Promise<void> {
      function setJob(job: ExportJob): void {
        if (!signal.aborted) set({ job });
      }

      const unsubscribeFromLibrary = library.subscribe(() => {
        if (!signal.aborted && !findSession(library.getState(), session.id)) get().cancelExport();
      });
      let wasBackgrounded = false;
      const unsubscribeFromLifecycle = context.appLifecycle.subscribe((state) => {
        const { job } = get();
        // Android's permission dialog, which opens at fraction 1, also puts the app in the background.
        if (state === 'background' && job.status === 'rendering' && job.fraction < 1) wasBackgrounded = true;
      });
      setJob({ status: 'rendering', fraction: 0 });
      try {
        await exportSession(context, session, {
          signal,
          onProgress: throttleProgress((fraction) => setJob({ status: 'rendering', fraction })),
          onRenderEnd: () => setJob({ status: 'rendering', fraction: 1 }),
          onSaveStart: () => setJob({ status: 'saving' }),
        });
        setJob({ status: 'completed' });
      } catch (error) {
        setJob({ status: 'failed', cause: getExportFailureCause(error, wasBackgrounded) });
      } finally {
        unsubscribeFromLibrary();
        unsubscribeFromLifecycle();
      }
    }

    return {
      job: { status: 'idle' },

      startExport(sessionId) {
        const session = findSession(library.getState(), sessionId);
        if (!session || isExportActive(get().job)) return;
        controller = new AbortController();
        void runExport(session, controller.signal);
      },

      cancelExport() {
        controller?.abort();
        set({ job: { status: 'idle' } });
      },
    };
  });
}
