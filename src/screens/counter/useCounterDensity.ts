import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '../../hooks/useWindowLayout';

/** `minimal` keeps Undo and Save stop, and moves the other buttons into a menu. */
export type CounterDensity = 'regular' | 'compact' | 'minimal';

/** The least space that each density needs at normal text size. */
const REGULAR_SPACE = { width: 350, height: 720 };
const COMPACT_PORTRAIT_SPACE = { width: 290, height: 520 };
const COMPACT_LANDSCAPE_SPACE = { width: 560, height: 310 };

export function useCounterDensity(): CounterDensity {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isPhoneLandscape } = useWindowLayout();
  const hasSpace = (space: typeof REGULAR_SPACE) =>
    width >= space.width * fontScale &&
    height - insets.top - insets.bottom >= space.height * fontScale;

  if (hasSpace(REGULAR_SPACE)) {
    return 'regular';
  }
  return hasSpace(isPhoneLandscape ? COMPACT_LANDSCAPE_SPACE : COMPACT_PORTRAIT_SPACE)
    ? 'compact'
    : 'minimal';
}
