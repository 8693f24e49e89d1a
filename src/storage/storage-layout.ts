// Every key and path derives from a generated session id, never from text that a player entered.

export const SESSIONS_DIRECTORY = 'sessions';
export const VIDEO_FILE_PREFIX = 'video.';

export type KeyKind = 'session' | 'swings' | 'corrections' | 'deletion';

export function getSessionKey(kind: Exclude<KeyKind, 'swings'>, sessionId: string): string {
  return `${kind}:${sessionId}`;
}

export function getSwingsKey(sessionId: string, revision: number): string {
  return `swings:${sessionId}:${revision}`;
}

export interface ParsedKey {
  key: string;
  sessionId: string;
  /** NaN unless the kind is `swings`. */
  revision: number;
}

export function parseKeysOfKind(keys: readonly string[], kind: KeyKind): ParsedKey[] {
  return keys
    .filter((key) => key.startsWith(`${kind}:`))
    .map((key) => {
      const [, sessionId, revision] = key.split(':');
      return { key, sessionId, revision: Number(revision) };
    });
}

export function getSessionDirectory(sessionId: string): string {
  return `${SESSIONS_DIRECTORY}/${sessionId}`;
}

/** AVFoundation selects its demuxer by file extension, so a known extension of `sourceFileName` is preserved. */
export function getVideoPath(sessionId: string, sourceFileName: string): string {
  const extension = /\.(mov|m4v|3gp|webm|mkv)$/.exec(sourceFileName.toLowerCase())?.[1] ?? 'mp4';
  return `${getSessionDirectory(sessionId)}/${VIDEO_FILE_PREFIX}${extension}`;
}

export function getThumbnailPath(sessionId: string): string {
  return `${getSessionDirectory(sessionId)}/thumbnail.jpg`;
}

export function getSamplePath(sessionId: string): string {
  return `${getSessionDirectory(sessionId)}/samples.bin`;
}

export function getMetricPath(sessionId: string, revision: number): string {
  return `${getSessionDirectory(sessionId)}/metrics-${revision}.bin`;
}
