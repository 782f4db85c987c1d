import { getDisplayedFigure, getMissingCount, getOverCount, getStopStatus } from './stopFigures';

describe.each([
  { counted: 0, groupSize: 48, missingCount: 48, overCount: 0, status: 'short' },
  { counted: 47, groupSize: 48, missingCount: 1, overCount: 0, status: 'short' },
  { counted: 48, groupSize: 48, missingCount: 0, overCount: 0, status: 'complete' },
  { counted: 50, groupSize: 48, missingCount: 0, overCount: 2, status: 'over' },
  { counted: 50, groupSize: null, missingCount: null, overCount: 0, status: 'unsized' },
])('a stop at $counted/$groupSize', ({ counted, groupSize, missingCount, overCount, status }) => {
  const stop = { mode: 'simple', counted, groupSize };

  it(`has missingCount=${missingCount}`, () => {
    expect(getMissingCount(stop)).toBe(missingCount);
  });

  it(`has overCount=${overCount}`, () => {
    expect(getOverCount(stop)).toBe(overCount);
  });

  it(`is ${status}`, () => {
    expect(getStopStatus(stop)).toBe(status);
  });
});

it('never calls a stop with nobody counted complete', () => {
  expect(getStopStatus({ mode: 'simple', counted: 0, groupSize: 0 })).not.toBe('complete');
});

it.each([
  ['up', 2, 2],
  ['down', 2, 3],
  ['down', 6, 0],
])('counting %s with %i of 5 counted displays %i', (direction, counted, expectedFigure) => {
  expect(getDisplayedFigure({ direction, counted, groupSize: 5 })).toBe(expectedFigure);
});
