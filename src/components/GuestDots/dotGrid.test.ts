import { fitDotGrid } from './dotGrid';

it('gives a small group large dots', () => {
  expect(fitDotGrid(12, 322, 136)).toEqual({ columnCount: 6, rowCount: 2, cellSize: 42 });
});

it('shrinks the dots for a full coach', () => {
  expect(fitDotGrid(48, 322, 136)).toEqual({ columnCount: 12, rowCount: 4, cellSize: 26 });
});

it('has no grid above 100 guests', () => {
  expect(fitDotGrid(101, 600, 600)).toBeNull();
});

it('has no grid when the height runs out', () => {
  expect(fitDotGrid(48, 322, 20)).toBeNull();
});
