export const NEWER_VERSION_MESSAGE =
  'This was saved by a newer version of CourtCoil. Update the app to use it.';

export const RETRY_MESSAGE = 'Try again, and restart CourtCoil if it keeps happening.';
