import { useWindowDimensions } from 'react-native';

const MAX_PHONE_LANDSCAPE_HEIGHT = 500;
const MIN_REGULAR_WIDTH = 350;
const MIN_ROW_WIDTH = 280;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    /** The window has no height to spare for actions below the content. */
    isPhoneLandscape: width > height && height < MAX_PHONE_LANDSCAPE_HEIGHT,
    isSmallPhone: width < MIN_REGULAR_WIDTH,
    /** A line holds as little text as on a small phone, because of the width or the text size. */
    hasShortLines: width / fontScale < MIN_REGULAR_WIDTH,
    /** Text is so large for the width that labels which sit side by side must stack. */
    isStacked: width / fontScale < MIN_ROW_WIDTH,
  };
}
