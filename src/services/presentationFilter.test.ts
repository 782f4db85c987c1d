import { setUpDevice } from '../../test/device';
import { createPresentationFilter } from './presentationFilter';

function startFilter() {
  setUpDevice('ios');
  const filter = createPresentationFilter({ kind: 'qr', isContinuous: true, startupMs: 2000 });
  filter.resume();
  jest.advanceTimersByTime(2000);
  return filter;
}

it.each([
  [1499, false],
  [1500, true],
])('after %d ms without a detection, accepts the same key: %s', (gapMs, expected) => {
  const filter = startFilter();
  filter.acceptDetection('A');

  jest.advanceTimersByTime(gapMs);

  expect(filter.acceptDetection('A')).toBe(expected);
});

it('treats two spellings of a key as one', () => {
  const filter = startFilter();

  filter.acceptDetection('036000291452');

  expect(filter.acceptDetection('0036000291452')).toBe(false);
});

it('does not count the time in which the thread was blocked', () => {
  const filter = startFilter();
  filter.acceptDetection('A');
  const unblockedAt = performance.now() + 5000;
  const clockSpy = jest.spyOn(performance, 'now').mockReturnValue(unblockedAt);

  jest.runOnlyPendingTimers();
  const isAccepted = filter.acceptDetection('A');
  clockSpy.mockRestore();

  expect(isAccepted).toBe(false);
});

it('keeps a key that is detected just before the end of a long suspension', () => {
  const filter = startFilter();
  filter.suspend();
  jest.advanceTimersByTime(60_000);
  filter.acceptDetection('A');

  filter.resume();

  expect(filter.acceptDetection('A')).toBe(false);
});
