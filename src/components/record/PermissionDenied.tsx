import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { useAnalysisStore } from '@/src/hooks/use-stores';
import type { CameraPermission } from '@/src/services/camera';
import { useServices } from '@/src/services/services-context';

const DENIAL_MESSAGES = {
  'camera-denied': {
    icon: 'videocam-off',
    title: 'Camera access is off',
    message: 'To film your strokes, allow Camera and Microphone in Settings. Your videos stay on this phone.',
  },
  'microphone-denied': {
    icon: 'mic-off',
    title: 'Microphone access is off',
    message: 'CourtCoil records sound so you can hear each hit. Allow Microphone in Settings to record.',
  },
} as const;

interface PermissionDeniedProps {
  permission: Exclude<CameraPermission, 'granted'>;
}

export function PermissionDenied({ permission }: PermissionDeniedProps): ReactElement {
  const { systemDialogs } = useServices();
  const importVideo = useAnalysisStore((state) => state.importVideo);

  async function startImport(): Promise<void> {
    if (await importVideo()) router.replace('/analysis');
  }

  return (
    <EmptyState {...DENIAL_MESSAGES[permission]} testID="record-permission-denied">
      <ActionButton label="Open Settings" icon="settings" onPress={() => systemDialogs.openAppSettings()} />
      <ActionButton label="Import a clip" icon="images" variant="neutral" onPress={startImport} />
    </EmptyState>
  );
}
