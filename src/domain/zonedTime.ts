import type { ZonedTime } from './types';

/** Returns a Date whose UTC fields are the local date and time where `time` was recorded. */
export function toWallClockDate(time: ZonedTime): Date {
  return new Date(time.timestamp + time.utcOffsetMinutes * 60_000);
}

/** Returns the local date as YYYY-MM-DD. */
export function toIsoDate(time: ZonedTime): string {
  return toWallClockDate(time).toISOString().slice(0, 10);
}

export function isSameDay(first: ZonedTime, second: ZonedTime): boolean {
  return toIsoDate(first) === toIsoDate(second);
}

export function isSameMonth(first: ZonedTime, second: ZonedTime): boolean {
  return toIsoDate(first).slice(0, 7) === toIsoDate(second).slice(0, 7);
}
