import { createLocalization } from './localization';
import { createTranslator } from './translator';

const AFTERNOON = { timestamp: Date.UTC(2027, 5, 12, 13, 5), utcOffsetMinutes: 120 };

function localize(language, languageTag = language, uses24HourClock = true) {
  return createLocalization(createTranslator(language).t, languageTag, uses24HourClock);
}

it('formats a time for a 24-hour clock', () => {
  expect(localize('en', 'en-US', true).formatTime(AFTERNOON)).toBe('15:05');
});

it('formats a time for a 12-hour clock', () => {
  expect(localize('en', 'en-US', false).formatTime(AFTERNOON)).toMatch(/^3:05\sPM$/);
});

it('formats the date at the recorded UTC offset', () => {
  const time = { ...AFTERNOON, utcOffsetMinutes: 720 };

  expect(localize('en', 'en-GB').formatDate(time, 'dayMonth')).toBe('13 June');
});

it.each([
  ['de', '12. Juni'],
  ['fr', '12 juin'],
  ['es', '12 de junio'],
  ['nb', '12. juni'],
])('formats a date in %s', (language, expectedDate) => {
  expect(localize(language).formatDate(AFTERNOON, 'dayMonth')).toBe(expectedDate);
});

it.each([
  [59, '0 min'],
  [7200, '2 h'],
  [14_700, '4 h 05 min'],
  [8 * 86_400 + 3 * 3600, '8 d 3 h'],
])('formats a duration of %i seconds', (durationSec, expectedText) => {
  expect(localize('en').formatDuration(durationSec)).toBe(expectedText);
});

it.each([
  ['de', 1, '1 Gast'],
  ['de', 2, '2 Gäste'],
  ['fr', 0, '0 participant'],
  ['nb', 0, '0 gjester'],
])('chooses the plural in %s for %i', (language, count, expectedText) => {
  expect(localize(language).t('guests.guestCount', { count })).toBe(expectedText);
});
