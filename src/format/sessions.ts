import { formatDate } from './time';

export const NEWER_VERSION_MESSAGE =
  'This was saved by a newer version of CourtCoil. Update the app to use it.';

const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { hour: '2-digit', minute: '2-digit' });

/** Formats an ISO 8601 timestamp in the device's time zone: `8 Jan 2027, 14:05`. */
export function formatDateAndTime(isoTimestamp: string): string {
  return `${formatDate(isoTimestamp)}, ${TIME_FORMAT.format(new Date(isoTimestamp))}`;
}

export function formatSessionCount(sessionCount: number): string {
  return `${sessionCount} ${sessionCount === 1 ? 'session' : 'sessions'}`;
}
