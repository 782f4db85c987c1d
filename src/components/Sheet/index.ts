export { Sheet } from './Sheet';
export { SheetConfirmation } from './SheetConfirmation';
export { SheetContent } from './SheetContent';
export { SheetProgress } from './SheetProgress';
export { SheetResult, type OperationResult } from './SheetResult';
export { useSheet, type SheetState } from './useSheet';
