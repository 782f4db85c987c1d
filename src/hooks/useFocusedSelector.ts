import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/types';

/** Selects like `useAppSelector`, but does not render a screen that another one covers. */
export function useFocusedSelector<Selected>(selector: (state: RootState) => Selected): Selected {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
