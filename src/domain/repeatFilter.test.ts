import {
  CONTACT_REPEAT_INTERVAL_MS,
  CONTINUOUS_REPEAT_INTERVAL_MS,
  createRepeatFilter,
} from './repeatFilter';

it('accepts a code that is held in view for 10 s once', () => {
  const filter = createRepeatFilter(CONTINUOUS_REPEAT_INTERVAL_MS);
  const detectionTimes = Array.from({ length: 101 }, (_, index) => index * 100);

  const acceptedTimes = detectionTimes.filter(time => filter.acceptDetection('T1', time));

  expect(acceptedTimes).toEqual([0]);
});

it('accepts each of two codes in view once', () => {
  const filter = createRepeatFilter(CONTINUOUS_REPEAT_INTERVAL_MS);

  const acceptedKeys = ['T1', 'T2', 'T1', 'T2'].filter(key => filter.acceptDetection(key, 0));

  expect(acceptedKeys).toEqual(['T1', 'T2']);
});

it.each([
  ['continuous', 1499, false, CONTINUOUS_REPEAT_INTERVAL_MS],
  ['continuous', 1500, true, CONTINUOUS_REPEAT_INTERVAL_MS],
  ['contact', 499, false, CONTACT_REPEAT_INTERVAL_MS],
  ['contact', 500, true, CONTACT_REPEAT_INTERVAL_MS],
])('on a %s reader, a repeat after %i ms has isAccepted=%s', (_, gapMs, isAccepted, intervalMs) => {
  const filter = createRepeatFilter(intervalMs);
  filter.acceptDetection('T1', 0);

  expect(filter.acceptDetection('T1', gapMs)).toBe(isAccepted);
});
