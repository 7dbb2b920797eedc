import moment from 'moment';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the local calendar date of a timestamp, as YYYY-MM-DD. */
export function getCalendarDate(time: number | string): string {
  return moment(time).format(CALENDAR_DATE_FORMAT);
}

export function isCalendarDate(text: string): boolean {
  return moment(text, CALENDAR_DATE_FORMAT, true).isValid();
}

/** Formats a calendar date or a timestamp as "11 January 2027". */
export function formatLongDate(date: number | string): string {
  return moment(date).format('D MMMM YYYY');
}

/** Formats a calendar date or a timestamp as "11 Jan 2027". */
export function formatShortDate(date: number | string): string {
  return moment(date).format('D MMM YYYY');
}
