import { router } from 'expo-router';

import type { IconName } from '@/src/components/ui/icon-name';
import { useAnalysisStore } from '@/src/hooks/use-stores';

export interface CaptureOption {
  id: 'record' | 'import';
  icon: IconName;
  title: string;
  description: string;
  startCapture: () => void;
}

/** Returns the ways to start a session, in display order. */
export function useCaptureOptions(): CaptureOption[] {
  const importVideo = useAnalysisStore((state) => state.importVideo);

  async function startImport(): Promise<void> {
    const hasJob = await importVideo();
    if (hasJob) router.push('/analysis');
  }

  return [
    {
      id: 'record',
      icon: 'videocam',
      title: 'Record',
      description: 'Film a few strokes on court',
      startCapture: () => router.navigate('/record'),
    },
    {
      id: 'import',
      icon: 'images',
      title: 'Import',
      description: 'Use a clip up to 5 minutes long',
      startCapture: startImport,
    },
  ];
}
