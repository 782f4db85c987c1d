import { getStopStatus } from '../domain/stopFigures';
import { getElapsedSec } from '../domain/tours';
import type { Rating, Stop, Timestamp, TourReport } from '../domain/types';
import type { Localization } from '../i18n/localization';

const RATING_EMOJIS: Record<Rating, string> = { 1: '🙁', 2: '😐', 3: '🙂', 4: '😄' };

export function buildShareText(
  { tour, stops }: TourReport,
  now: Timestamp,
  localization: Localization,
): string {
  const { t, formatTourTitle, formatTourPeriod, formatDuration } = localization;
  const header = [
    formatTourTitle(tour),
    formatTourPeriod(tour),
    t('share.duration', { duration: formatDuration(getElapsedSec(tour, now)) }),
    tour.place !== null && t('share.place', { place: tour.place }),
    tour.rating !== null && t('share.rating', { emoji: RATING_EMOJIS[tour.rating] }),
  ];
  const sections = [
    header.filter(Boolean).join('\n'),
    tour.notes.trim(),
    stops.map(stop => buildStopLine(stop, { tour, stops }, localization)).join('\n'),
  ];
  return sections.filter(Boolean).join('\n\n');
}

function buildStopLine(
  stop: Stop,
  report: Omit<TourReport, 'photos'>,
  { t, formatStopName, formatStopTime, formatCount }: Localization,
): string {
  const line = `${formatStopName(stop)} – ${formatStopTime(stop, report)} – ${formatCount(stop)}`;
  // Without the remark, "48/48" would tell the receiver that everyone was there.
  return getStopStatus(stop) === 'unverified' ? `${line} (${t('stopStatus.unverified')})` : line;
}
