import { ServiceError } from '@/src/services/service-error';

const blobsByUri = new Map<string, Blob>();

/** Makes `blob` readable at `uri` until the page reloads. The default URI also works in images and players. */
export function registerBlob(blob: Blob, uri: string = URL.createObjectURL(blob)): string {
  blobsByUri.set(uri, blob);
  return uri;
}

export function getBlob(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) throw new ServiceError('video-unreadable', `No file exists at uri=${uri}`);
  return blob;
}

export function unregisterBlob(uri: string): void {
  blobsByUri.delete(uri);
  URL.revokeObjectURL(uri);
}
