import * as Haptics from 'expo-haptics';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CameraController } from '@/src/services/camera';
import type { Services } from '@/src/services/services';
import type { PickedVideo } from '@/src/services/video-picker';
import { MAX_CLIP_DURATION_MS } from '@/src/sessions/clip-limits';

import { getLowStorageMessage, RECORDING_FAILED_MESSAGE } from './recording-messages';

/**
 * The free space at which a recording ends, because Android rejects one that fills the disk. It covers the
 * analysis files and the system's reserve, which Android reports as available.
 */
const RESERVED_BYTE_COUNT = 300e6;
/** The reserve, and 80 s of video at 20 Mbit/s. */
const MIN_AVAILABLE_BYTE_COUNT = RESERVED_BYTE_COUNT + 200e6;

export type RecorderStatus =
  'idle' | 'starting' | 'countdown' | 'recording' | 'stopping' | 'finished' | 'discarded';

export interface RecorderState {
  status: RecorderStatus;
  remainingCountdownSeconds: number;
  elapsedMs: number;
  startRecording(controller: CameraController, countdownSeconds: number): Promise<void>;
  /** Cancels the countdown, or ends the recording and keeps it. */
  stopRecording(): void;
  /** Ends the recording and deletes it. Does nothing once it has finished. */
  discardRecording(): void;
}

export function hasUnsavedRecording(status: RecorderStatus): boolean {
  return status === 'recording' || status === 'stopping';
}

export function createRecorderStore(
  { fileStorage, screenOrientation, systemDialogs }: Services,
  onRecorded: (video: PickedVideo) => void,
): StoreApi<RecorderState> {
  return createStore<RecorderState>((set, get) => {
    let stopController = new AbortController();
    let isDiscardRequested = false;
    let tickTimer: ReturnType<typeof setInterval> | undefined;

    /** Resolves at zero, or as soon as `stopSignal` is aborted. */
    async function runCountdown(countdownSeconds: number, stopSignal: AbortSignal): Promise<void> {
      if (countdownSeconds === 0 || stopSignal.aborted) return;
      set({ status: 'countdown', remainingCountdownSeconds: countdownSeconds });
      await new Promise<void>((resolve) => {
        stopSignal.addEventListener('abort', () => resolve());
        tickTimer = setInterval(() => {
          const remainingCountdownSeconds = get().remainingCountdownSeconds - 1;
          if (remainingCountdownSeconds === 0) resolve();
          else set({ remainingCountdownSeconds });
        }, 1000);
      });
      clearInterval(tickTimer);
      set({ status: 'starting' });
    }

    function handleRecordingStart(): void {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      const startTimeMs = Date.now();
      tickTimer = setInterval(
        () => set({ elapsedMs: Math.min(Date.now() - startTimeMs, MAX_CLIP_DURATION_MS) }),
        1000,
      );
      set({ status: 'recording' });
    }

    /** Resolves to the final status. */
    async function runRecording(
      controller: CameraController,
      countdownSeconds: number,
    ): Promise<RecorderStatus> {
      const availableByteCount = await fileStorage.getAvailableByteCount();
      if (availableByteCount < MIN_AVAILABLE_BYTE_COUNT) {
        systemDialogs.showMessage(getLowStorageMessage(availableByteCount, MIN_AVAILABLE_BYTE_COUNT));
        return 'idle';
      }
      const stopSignal = stopController.signal;
      await runCountdown(countdownSeconds, stopSignal);
      if (stopSignal.aborted) return 'idle';

      // After the countdown, in which the player can still turn the phone. A rejected lock does not block recording.
      await screenOrientation.lockCurrentOrientation().catch(() => {});
      const video = await controller.recordVideo({
        maxDurationMs: MAX_CLIP_DURATION_MS,
        maxByteCount: availableByteCount - RESERVED_BYTE_COUNT,
        stopSignal,
        onStart: handleRecordingStart,
      });
      if (!video) return 'idle';
      if (isDiscardRequested) {
        await fileStorage.deleteTemporaryFile(video.uri);
        return 'discarded';
      }
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      onRecorded(video);
      return 'finished';
    }

    return {
      status: 'idle',
      remainingCountdownSeconds: 0,
      elapsedMs: 0,

      async startRecording(controller, countdownSeconds) {
        if (get().status !== 'idle') return;
        stopController = new AbortController();
        isDiscardRequested = false;
        set({ status: 'starting' });
        try {
          set({ status: await runRecording(controller, countdownSeconds) });
        } catch {
          if (!isDiscardRequested) systemDialogs.showMessage(RECORDING_FAILED_MESSAGE);
          set({ status: isDiscardRequested ? 'discarded' : 'idle', elapsedMs: 0 });
        } finally {
          clearInterval(tickTimer);
        }
      },

      stopRecording() {
        if (get().status === 'recording') set({ status: 'stopping' });
        stopController.abort();
      },

      discardRecording() {
        isDiscardRequested = true;
        get().stopRecording();
      },
    };
  });
}
