import { Easing } from 'react-native-reanimated';

const easing = Easing.out(Easing.cubic);

/** Configurations of `withTiming`, which skips the animation when the system reduces motion. */
export const timing = {
  short: { duration: 120, easing },
  medium: { duration: 220, easing },
};
