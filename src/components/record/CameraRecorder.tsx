import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraController, CameraFacing } from '@/src/services/camera';
import { useServices } from '@/src/services/services-context';
import { colors } from '@/src/theme/colors';

import { BodyOutline } from './BodyOutline';
import { CountdownButton, FacingButton, type CountdownSeconds } from './CameraOptionButtons';
import { CameraUnavailable } from './CameraUnavailable';
import { CountdownOverlay } from './CountdownOverlay';
import { FullBodyWarning } from './FullBodyWarning';
import { hasUnsavedRecording } from './recorder-store';
import { RecorderLayout } from './RecorderLayout';
import { RecordingTimer } from './RecordingTimer';
import { ShutterButton } from './ShutterButton';
import { TipChips } from './TipChips';
import { useFullBodyWarning } from './use-full-body-warning';
import { useRecorder } from './use-recorder';

export function CameraRecorder(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { camera } = useServices();
  const [controller, setController] = useState<CameraController | null>(null);
  const [hasCameraError, setHasCameraError] = useState(false);
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [countdownSeconds, setCountdownSeconds] = useState<CountdownSeconds>(0);
  const { status, remainingCountdownSeconds, elapsedMs, startRecording, stopRecording } = useRecorder();
  const isWarningVisible = useFullBodyWarning(controller);
  const isIdle = status === 'idle';

  function handleCameraError(): void {
    setController(null);
    setHasCameraError(true);
    stopRecording();
  }

  // Only while idle, because unmounting the preview can lose a recording in progress.
  if (hasCameraError && isIdle) return <CameraUnavailable onRetry={() => setHasCameraError(false)} />;

  return (
    <View style={styles.screen} testID="record-screen">
      <camera.Preview facing={facing} onReady={setController} onError={handleCameraError} />
      {status === 'countdown' && <CountdownOverlay remainingSeconds={remainingCountdownSeconds} />}
      <RecorderLayout
        timer={<RecordingTimer elapsedMs={elapsedMs} isRecording={hasUnsavedRecording(status)} />}
        outline={isIdle && <BodyOutline color={isWarningVisible ? colors.warning : colors.white} />}
        warning={isWarningVisible && status !== 'countdown' && <FullBodyWarning />}
        tips={isIdle && <TipChips />}
      >
        {isIdle && <CountdownButton value={countdownSeconds} onChange={setCountdownSeconds} />}
        <ShutterButton
          status={status}
          elapsedMs={elapsedMs}
          onStart={controller && (() => startRecording(controller, countdownSeconds))}
          onStop={stopRecording}
        />
        {isIdle && <FacingButton value={facing} onChange={setFacing} />}
      </RecorderLayout>
      {status === 'recording' && <View style={styles.recordingBorder} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  /** Shows a player who is too far away to read the timer that the recording has started. */
  recordingBorder: {
    ...StyleSheet.absoluteFill,
    borderWidth: 6,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
});
