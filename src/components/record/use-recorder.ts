import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { navigateBack } from '@/src/components/ui/navigate-back';
import { useAnalysisStore } from '@/src/hooks/use-stores';
import { useServices } from '@/src/services/services-context';

import { createRecorderStore, hasUnsavedRecording, type RecorderState } from './recorder-store';
import { DISCARD_CONFIRMATION } from './recording-messages';

/** Creates the screen's recorder, and connects it to navigation, the app state and the orientation lock. */
export function useRecorder(): RecorderState {
  const services = useServices();
  const { appLifecycle, screenOrientation, systemDialogs } = services;
  const analyzeRecording = useAnalysisStore((state) => state.analyzeRecording);
  const [store] = useState(() => createRecorderStore(services, analyzeRecording));
  const recorder = useStore(store);
  const { status, stopRecording, discardRecording } = recorder;

  usePreventRemove(hasUnsavedRecording(status), async () => {
    if (await systemDialogs.confirmDestructiveAction(DISCARD_CONFIRMATION)) discardRecording();
  });

  useEffect(() => {
    if (status === 'finished') router.replace('/analysis');
    if (status === 'discarded') navigateBack();
  }, [status]);

  // Both calls reject when Android has destroyed the activity, which leaves no window to rotate.
  useEffect(() => {
    if (status === 'idle') screenOrientation.allowRotation().catch(() => {});
  }, [screenOrientation, status]);
  useEffect(() => {
    return () => {
      screenOrientation.lockPortrait().catch(() => {});
    };
  }, [screenOrientation]);

  // Stopping at `inactive` lets iOS finish the file before it suspends the app.
  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state !== 'active') stopRecording();
    });
    return () => {
      unsubscribe();
      stopRecording();
    };
  }, [appLifecycle, stopRecording]);

  return recorder;
}
