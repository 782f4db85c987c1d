import { useDeferredValue } from 'react';
import type { Stop } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentStop } from '../../store/selectors';

/** The current stop for memoized parts that render after the large number, so that it never waits. */
export function useDeferredStop(): Stop | null {
  return useDeferredValue(useAppSelector(selectCurrentStop));
}
