import type { SessionSamples } from '@/src/analysis/frame-samples';
import type { Swing } from '@/src/analysis/types';
import type { Services } from '@/src/services/services';
import { createWorkflowContext } from '@/src/sessions/workflow-context';
import { readSessionSamples } from '@/src/storage/sample-storage';
import type { Session } from '@/src/storage/session-schema';

import { createAnalysisStore, type AnalysisStore } from './analysis-store';
import { createExportStore, type ExportStore } from './export-store';
import { createLibraryStore, type LibraryStore } from './library-store';
import { createOpenSessionStore, type OpenSessionStore } from './open-session-store';
import { createSettingsStore, type SettingsStore } from './settings-store';

export interface AppStores {
  analysis: AnalysisStore;
  library: LibraryStore;
  settings: SettingsStore;
  samples: OpenSessionStore<SessionSamples>;
  swings: OpenSessionStore<Swing[]>;
  videoExport: ExportStore;
}

/** Creates all in-memory state of one launch. No store is a module singleton. */
export function createAppStores(services: Services): AppStores {
  const context = createWorkflowContext(services);
  const library = createLibraryStore(context);
  const settings = createSettingsStore(services.keyValueStorage);
  return {
    analysis: createAnalysisStore(context, library, settings),
    library,
    settings,
    samples: createOpenSessionStore(
      (session) => readSessionSamples(services.fileStorage, session),
      haveSameSamples,
    ),
    swings: createOpenSessionStore((session) => context.repository.readSwings(session)),
    videoExport: createExportStore(context, library),
  };
}

/** Compares two revisions of one session. Excluding a swing changes no per-frame value. */
function haveSameSamples(first: Session, second: Session): boolean {
  return (
    first.frameCount === second.frameCount &&
    first.scoringVersion === second.scoringVersion &&
    first.slowMotionFactor === second.slowMotionFactor
  );
}
