import type { TFunction } from 'i18next';
import {
  getMissingCount,
  getOverCount,
  getStopStatus,
  hasMixedBaseline,
} from '../domain/stopFigures';
import { getStopTime } from '../domain/stops';
import { getTourEnd, getTourStart } from '../domain/tours';
import type { Stop, Tour, TourReport } from '../domain/types';
import { isSameDay } from '../domain/zonedTime';
import { joinDetails } from '../lib/joinDetails';
import type { DateFormatters } from './dateFormatters';

/** The one source of the names and figures that the screens and the shared text show. */
export function createTourFormatters(t: TFunction, dateFormatters: DateFormatters) {
  const { formatDate, formatTime, formatDateTime } = dateFormatters;

  function formatTourTitle(tour: Tour): string {
    return (
      tour.title.trim() ||
      tour.place?.trim() ||
      t('tour.defaultTitle', { date: formatDate(getTourStart(tour), 'dayMonth') })
    );
  }

  function formatTourPeriod(tour: Tour): string {
    const start = getTourStart(tour);
    const end = getTourEnd(tour);
    const startText = joinDetails(formatDate(start, 'fullDate'), formatTime(start));
    if (end === null) {
      return startText;
    }
    return isSameDay(start, end)
      ? `${startText}–${formatTime(end)}`
      : `${startText} – ${formatDateTime(end)}`;
  }

  function formatStopName(stop: Pick<Stop, 'name' | 'index'>): string {
    return stop.name.trim() || t('stop.defaultName', { number: stop.index + 1 });
  }

  /** Adds the date when the tour's stops span several days. */
  function formatStopTime(stop: Stop, { tour, stops }: Omit<TourReport, 'photos'>): string {
    const isOneDay = isSameDay(getTourStart(tour), getStopTime(stops.at(-1) ?? stop));
    return (isOneDay ? formatTime : formatDateTime)(getStopTime(stop));
  }

  function formatCount({ counted, groupSize }: Stop): string {
    return groupSize === null ? String(counted) : `${counted}/${groupSize}`;
  }

  /** Says why a stop whose count matches its size is not "everyone is here". */
  function formatUnverifiedReason(stop: Stop): string {
    const { counted, anonymousCount, unseenGuestCount } = stop;
    const reasons = [
      anonymousCount > 0 &&
        t('stopStatus.mixedCounts', { readCount: counted - anonymousCount, anonymousCount }),
      unseenGuestCount > 0 && t('stopStatus.unseen', { count: unseenGuestCount }),
      hasMixedBaseline(stop) && t('stopStatus.mixedKeys'),
    ];
    return reasons.filter(Boolean).join(' – ');
  }

  /** The line that explains the large number. */
  function formatFigureCaption(stop: Stop): string {
    const { counted, groupSize, direction } = stop;
    const status = getStopStatus(stop);
    if (status === 'unsized') {
      return t('counter.unsized');
    }
    if (status === 'unverified') {
      return formatUnverifiedReason(stop);
    }
    return joinDetails(
      t(direction === 'up' ? 'counter.ofGroup' : 'counter.progress', { counted, groupSize }),
      status === 'complete' && t('stopStatus.complete'),
    );
  }

  /** Says why a stop is not "everyone is here". Null for a complete stop or one without a size. */
  function formatStopWarning(stop: Stop): string | null {
    switch (getStopStatus(stop)) {
      case 'short':
        return t('counter.missing', { missingCount: getMissingCount(stop) });
      case 'over':
        return t('counter.over', { overCount: getOverCount(stop) });
      case 'unverified':
        return formatUnverifiedReason(stop);
      default:
        return null;
    }
  }

  /** The count and its status as a screen reader says them. */
  function formatSpokenCount(stop: Stop): string {
    const { counted, groupSize } = stop;
    if (groupSize === null) {
      return t('stopStatus.counted', { counted });
    }
    const status = formatStopWarning(stop) ?? t('stopStatus.complete');
    return `${t('counter.progress', { counted, groupSize })}, ${status}`;
  }

  return {
    formatTourTitle,
    formatTourPeriod,
    formatStopName,
    formatStopTime,
    formatCount,
    formatUnverifiedReason,
    formatFigureCaption,
    formatStopWarning,
    formatSpokenCount,
  };
}
