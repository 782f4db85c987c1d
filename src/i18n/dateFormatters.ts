import type { TFunction } from 'i18next';
import type { ZonedTime } from '../domain/types';
import { toWallClockDate } from '../domain/zonedTime';

const DATE_STYLES = {
  day: { day: 'numeric' },
  weekday: { weekday: 'short' },
  shortDate: { day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'long' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  longDate: { day: 'numeric', month: 'long', year: 'numeric' },
  fullDate: { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type DateFormatters = ReturnType<typeof createDateFormatters>;

/** Formats each time as the local time where it was recorded, whatever the device's zone is now. */
export function createDateFormatters(t: TFunction, languageTag: string, uses24HourClock: boolean) {
  // Creating an Intl.DateTimeFormat takes milliseconds on Hermes.
  const formatsByStyle = new Map<DateStyle, Intl.DateTimeFormat>();

  function formatDate(time: ZonedTime, style: DateStyle): string {
    const format =
      formatsByStyle.get(style) ??
      new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    formatsByStyle.set(style, format);
    // The caption font has no narrow no-break space.
    return format.format(toWallClockDate(time)).replaceAll('\u202f', '\u00a0');
  }

  function formatTime(time: ZonedTime): string {
    return formatDate(time, uses24HourClock ? 'time24' : 'time12');
  }

  function formatDateTime(time: ZonedTime): string {
    return `${formatDate(time, 'shortDate')}, ${formatTime(time)}`;
  }

  function formatDuration(durationSec: number): string {
    const minutes = Math.floor(durationSec / 60) % 60;
    const hours = Math.floor(durationSec / 3600) % 24;
    const days = Math.floor(durationSec / 86_400);
    if (days > 0) {
      return t('duration.daysHours', { days, hours });
    }
    if (hours === 0) {
      return t('duration.minutes', { minutes });
    }
    return minutes === 0
      ? t('duration.hours', { hours })
      : t('duration.hoursMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
  }

  return { formatDate, formatTime, formatDateTime, formatDuration };
}
