import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AnalysisState } from '@/src/stores/analysis-store';
import type { AppStores } from '@/src/stores/app-stores';
import type { ExportState } from '@/src/stores/export-store';
import type { LibraryState } from '@/src/stores/library-store';
import type { SettingsState } from '@/src/stores/settings-store';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useAnalysisStore<Selection>(selector: (state: AnalysisState) => Selection): Selection {
  return useStore(useStores().analysis, selector);
}

export function useExportStore<Selection>(selector: (state: ExportState) => Selection): Selection {
  return useStore(useStores().videoExport, selector);
}

export function useLibraryStore<Selection>(selector: (state: LibraryState) => Selection): Selection {
  return useStore(useStores().library, selector);
}

export function useSettingsStore<Selection>(selector: (state: SettingsState) => Selection): Selection {
  return useStore(useStores().settings, selector);
}
