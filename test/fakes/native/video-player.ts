import type { VideoPlayerStatus } from 'expo-video';
import { Platform } from 'react-native';

type Listener = (event: object) => void;

/** expo-video's `preferredTimescale` for a seek on iOS. */
const IOS_TIMESCALE = 2 ** 31 - 1;

/**
 * Models expo-video's player on Jest's fake timers, with the differences between its Swift and Kotlin sources.
 * It stays in the `loading` status until a test calls `completeLoad` or `setStatus`.
 */
export class FakeVideoPlayer {
  status: VideoPlayerStatus = 'loading';
  playing = false;
  muted = false;
  audioMixingMode = Platform.OS === 'ios' ? 'doNotMix' : 'auto';
  scrubbingModeOptions = { scrubbingModeEnabled: false };
  isReleased = false;

  private listeners = new Set<{ eventName: string; listener: Listener }>();
  private durationMs = 0;
  private rate = 1;
  private playWhenReady = false;
  /** The position at the clock time `anchorClockMs`. */
  private anchorPositionMs = 0;
  private anchorClockMs = 0;
  private endTimer?: ReturnType<typeof setTimeout>;

  constructor(readonly uri: string) {}

  get positionMs(): number {
    return this.anchorPositionMs + (this.playing ? (Date.now() - this.anchorClockMs) * this.rate : 0);
  }

  get currentTime(): number {
    this.assertNotReleased();
    return this.positionMs / 1000;
  }

  /** Rounds down, as both platforms can. Stricter than they are, it drops a seek before the load. */
  set currentTime(seconds: number) {
    const timescale = Platform.OS === 'ios' ? IOS_TIMESCALE : 1000;
    const timeMs = (Math.trunc(seconds * timescale) * 1000) / timescale;
    this.applyChange(() => (this.anchorPositionMs = Math.min(timeMs, this.durationMs)));
  }

  get playbackRate(): number {
    return this.rate;
  }

  /** On iOS this assigns `AVPlayer.rate`, which starts playback. */
  set playbackRate(rate: number) {
    this.applyChange(() => (this.rate = rate));
    if (Platform.OS === 'ios') this.play();
  }

  play(): void {
    this.applyChange(() => (this.playWhenReady = true));
  }

  pause(): void {
    this.applyChange(() => (this.playWhenReady = false));
  }

  addListener(eventName: string, listener: Listener) {
    const entry = { eventName, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  release(): void {
    clearTimeout(this.endTimer);
    this.isReleased = true;
  }

  completeLoad(durationMs: number): void {
    this.durationMs = durationMs;
    this.setStatus('readyToPlay');
  }

  setStatus(status: VideoPlayerStatus): void {
    this.applyChange(() => (this.status = status));
  }

  /** Runs `change` at the current position, then derives the playing state and emits the resulting events. */
  private applyChange(change: () => void): void {
    this.assertNotReleased();
    const { playing: wasPlaying, status: oldStatus } = this;
    this.anchorPositionMs = this.positionMs;
    this.anchorClockMs = Date.now();
    change();

    const remainingMs = this.durationMs - this.anchorPositionMs;
    const isLoaded = this.status === 'readyToPlay' || this.status === 'idle';
    const hasEnded = isLoaded && remainingMs <= 0;
    // At the end, AVPlayer pauses. ExoPlayer reports `idle` and resumes on the next seek.
    if (Platform.OS === 'ios' && hasEnded) this.playWhenReady = false;
    if (Platform.OS === 'android' && isLoaded) this.status = hasEnded ? 'idle' : 'readyToPlay';
    const isSuppressed = Platform.OS === 'android' && this.scrubbingModeOptions.scrubbingModeEnabled;
    this.playing = this.playWhenReady && isLoaded && !hasEnded && !isSuppressed;

    clearTimeout(this.endTimer);
    if (this.playing) {
      const moveToEnd = () => this.applyChange(() => (this.anchorPositionMs = this.durationMs));
      this.endTimer = setTimeout(moveToEnd, remainingMs / this.rate);
    }

    if (hasEnded && wasPlaying) this.emitEvent('playToEnd', {});
    if (this.status !== oldStatus) this.emitEvent('statusChange', { status: this.status, oldStatus });
    if (this.playing !== wasPlaying) this.emitEvent('playingChange', { isPlaying: this.playing });
  }

  /** Native events reach JavaScript asynchronously. */
  private emitEvent(eventName: string, event: object): void {
    void Promise.resolve().then(() => {
      for (const entry of this.listeners) if (entry.eventName === eventName) entry.listener(event);
    });
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error(`The player for uri=${this.uri} was used after its release`);
  }
}
