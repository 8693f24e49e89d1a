const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { hour: '2-digit', minute: '2-digit' });

function formatMinutesAndSeconds(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Formats a position on the video's timeline to the nearest 100 ms: 4200 gives `0:04.2`. */
export function formatTimestamp(timeMs: number): string {
  const deciseconds = Math.round(timeMs / 100);
  return `${formatMinutesAndSeconds(Math.floor(deciseconds / 10))}.${deciseconds % 10}`;
}

/** Formats a duration to the nearest second: 20000 gives `0:20`. */
export function formatDuration(durationMs: number): string {
  return formatMinutesAndSeconds(Math.round(durationMs / 1000));
}

/** Formats an ISO 8601 timestamp as a date in the device's time zone: `8 Jan 2027`. */
export function formatDate(isoTimestamp: string): string {
  return DATE_FORMAT.format(new Date(isoTimestamp));
}

/** Formats an ISO 8601 timestamp in the device's time zone: `8 Jan 2027, 14:05`. */
export function formatDateAndTime(isoTimestamp: string): string {
  return `${formatDate(isoTimestamp)}, ${TIME_FORMAT.format(new Date(isoTimestamp))}`;
}
