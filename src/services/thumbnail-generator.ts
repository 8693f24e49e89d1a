export interface ThumbnailGenerator {
  /** Writes a temporary JPEG of a frame near `timeMs` and returns its URI. */
  createThumbnail(videoUri: string, timeMs: number): Promise<string>;
}
