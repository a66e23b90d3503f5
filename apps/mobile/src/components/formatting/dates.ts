import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const DAYS_PER_WEEK = 7;
const TIME_PATTERNS = { h12: 'h:mm\u00a0a', h23: 'HH:mm' };

export type HourCycle = keyof typeof TIME_PATTERNS;

/** `14:32` or `2:32 PM` */
export function formatTime(time: number, hourCycle: HourCycle): string {
  return format(time, TIME_PATTERNS[hourCycle]);
}

/** `8 Jan 2027` */
export function formatDate(time: number): string {
  return format(time, 'd MMM yyyy');
}

/** `Today`, `Yesterday`, `Tue`, `2 Jan` or `2 Nov 2026`, relative to `now`. */
export function formatDay(time: number, now: number): string {
  const elapsedDays = differenceInCalendarDays(now, time);
  if (elapsedDays === 0) {
    return 'Today';
  }
  if (elapsedDays === 1) {
    return 'Yesterday';
  }
  if (elapsedDays > 0 && elapsedDays < DAYS_PER_WEEK) {
    return format(time, 'EEE');
  }
  return isSameYear(time, now) ? format(time, 'd MMM') : formatDate(time);
}

/** The time of day if `time` is today, otherwise the day. For list rows. */
export function formatTimestamp(time: number, now: number, hourCycle: HourCycle): string {
  return differenceInCalendarDays(now, time) === 0
    ? formatTime(time, hourCycle)
    : formatDay(time, now);
}
