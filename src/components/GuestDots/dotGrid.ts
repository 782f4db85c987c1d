const MAX_DOT_COUNT = 100;
const COLUMN_COUNTS = [6, 8, 10, 12, 16, 20, 25];
const MAX_CELL_SIZE = 42;
const MIN_CELL_SIZE = 11;

interface DotGrid {
  columnCount: number;
  rowCount: number;
  cellSize: number;
}

/** Returns the grid with the largest dots that fits, or null when there is none. */
export function fitDotGrid(dotCount: number, width: number, maxHeight: number): DotGrid | null {
  if (dotCount > MAX_DOT_COUNT) {
    return null;
  }
  const grids = COLUMN_COUNTS.map(maxColumnCount => {
    const rowCount = Math.max(Math.ceil(dotCount / maxColumnCount), 1);
    const cellSize = Math.min(Math.floor(width / maxColumnCount), MAX_CELL_SIZE);
    return { columnCount: Math.ceil(dotCount / rowCount), rowCount, cellSize };
  });
  return (
    grids.find(
      ({ rowCount, cellSize }) => cellSize >= MIN_CELL_SIZE && rowCount * cellSize <= maxHeight,
    ) ?? null
  );
}
