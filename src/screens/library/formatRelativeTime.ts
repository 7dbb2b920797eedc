import moment from 'moment';

export const MINUTE_MS = 60 * 1000;

/** A timestamp after currentTime, which another device's clock can give, reads "Just now". */
export function formatRelativeTime(
  timestamp: string,
  currentTime: number,
): string {
  const time = moment(timestamp);
  if (currentTime - time.valueOf() < MINUTE_MS) {
    return 'Just now';
  }
  const text = time.from(currentTime);
  return text[0].toUpperCase() + text.slice(1);
}
