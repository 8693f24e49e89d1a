import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ExportProgressEvent, ExportRequest, StrokeMediaModule } from '@/modules/stroke-media';
import type { PoseFrame, PoseTrack } from '@/src/analysis/pose-track';

import { decodeRecords } from './display-list-records';
import { createNativeError } from './native-error';
import { encodeMediaPipePose, encodeVisionPose } from './pose-values';

export interface FakeClip extends PoseTrack {
  hasAudio?: boolean;
}

const EMPTY_TRACK: PoseTrack = { width: 1920, height: 1080, fps: 30, durationMs: 2000, frames: [] };

const encodePose = Platform.OS === 'ios' ? encodeVisionPose : encodeMediaPipePose;

/**
 * The native module, replaying one pose track for every video in the current platform's value format. To make a
 * call fail, spy on its method and reject with `createNativeError`.
 */
export class FakeStrokeMedia implements StrokeMediaModule {
  readonly openReaders = new Map<number, { frames: PoseFrame[]; frameIndex: number }>();
  readonly progressListeners = new Set<(event: ExportProgressEvent) => void>();
  readonly completedExports: (ExportRequest & { records: number[][] })[] = [];
  readonly backupExcludedUris: string[] = [];
  private readonly pendingOutputUris = new Set<string>();
  private readonly track: FakeClip;
  private nextReaderId = 1;

  constructor(track: Partial<FakeClip> = {}) {
    this.track = { ...EMPTY_TRACK, ...track };
  }

  async getVideoInfo(_videoUri: string) {
    const { durationMs, width, height, fps, hasAudio = true } = this.track;
    return { durationMs, width, height, nominalFps: fps, hasAudio };
  }

  async openFrameReader(_videoUri: string, startMs: number, minIntervalMs: number) {
    const frames: PoseFrame[] = [];
    let earliestMs = startMs;
    for (const frame of this.track.frames) {
      if (frame.tMs < earliestMs) continue;
      frames.push(frame);
      earliestMs = frame.tMs + minIntervalMs;
    }
    const readerId = this.nextReaderId++;
    this.openReaders.set(readerId, { frames, frameIndex: -1 });
    return readerId;
  }

  async readNextFrame(readerId: number) {
    const reader = this.openReaders.get(readerId);
    if (!reader) throw createNativeError('ERR_CANCELLED');
    reader.frameIndex += 1;
    const frame = reader.frames[reader.frameIndex];
    return frame ? { frameUri: `frame://${readerId}/${reader.frameIndex}`, tMs: frame.tMs } : null;
  }

  async estimatePose(frameUri: string, _tMs: number) {
    const [readerId, frameIndex] = frameUri.replace('frame://', '').split('/').map(Number);
    const reader = this.openReaders.get(readerId);
    if (reader?.frameIndex !== frameIndex) throw createNativeError('ERR_FRAME_NOT_FOUND');
    const poses = reader.frames[frameIndex].people.map(({ joints }) => encodePose(joints, this.track));
    return { width: this.track.width, height: this.track.height, poses };
  }

  async closeFrameReader(readerId: number) {
    this.openReaders.delete(readerId);
  }

  /** Reports progress of 0.5 and 1, and can be cancelled until the second event has been handled. */
  async exportVideo(request: ExportRequest) {
    const { outputUri, displayListUri } = request;
    this.pendingOutputUris.add(outputUri);
    const records = decodeRecords(await new File(displayListUri).bytes());
    new File(outputUri).create();
    for (const fraction of [0.5, 1]) {
      this.progressListeners.forEach((listener) => listener({ outputUri, fraction }));
      if (!this.pendingOutputUris.has(outputUri)) throw createNativeError('ERR_CANCELLED');
    }
    this.pendingOutputUris.delete(outputUri);
    this.completedExports.push({ ...request, records });
  }

  async cancelExport(outputUri: string) {
    this.pendingOutputUris.delete(outputUri);
  }

  addListener(_eventName: 'onExportProgress', listener: (event: ExportProgressEvent) => void) {
    this.progressListeners.add(listener);
    return { remove: () => this.progressListeners.delete(listener) };
  }

  /** No camera streams under Jest. */
  async estimatePreviewPose(_viewTag: number) {
    return null;
  }

  async excludeFromBackup(directoryUri: string) {
    this.backupExcludedUris.push(directoryUri);
  }
}
