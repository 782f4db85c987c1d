import type { TFunction } from 'i18next';
import { createDateFormatters } from './dateFormatters';
import { createGuestFormatters } from './guestFormatters';
import { createTourFormatters } from './tourFormatters';

export type Localization = ReturnType<typeof createLocalization>;

/**
 * Bundles `t` with the formatters of one locale. A translation takes text that the guide typed only
 * as its single placeholder, because i18next would find a second placeholder inside that text.
 */
export function createLocalization(t: TFunction, languageTag: string, uses24HourClock: boolean) {
  const dateFormatters = createDateFormatters(t, languageTag, uses24HourClock);
  const numberFormat = new Intl.NumberFormat(languageTag);
  return {
    t,
    formatNumber: (value: number) => numberFormat.format(value).replaceAll('\u202f', '\u00a0'),
    ...dateFormatters,
    ...createTourFormatters(t, dateFormatters),
    ...createGuestFormatters(t),
  };
}
