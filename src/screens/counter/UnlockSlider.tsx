import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { timing } from '../../animations/timing';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocalization } from '../../i18n/useLocalization';
import { radius, size } from '../../theme/tokens';
import { MAX_BANNER_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

const TRACK_PADDING = 6;
/** The share of the track that a slide must cover. */
const UNLOCK_FRACTION = 0.75;

interface UnlockSliderProps {
  onUnlock: () => void;
}

export function UnlockSlider({ onUnlock }: UnlockSliderProps) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutSize();
  const maxOffset = Math.max(width - size.touchTarget - 2 * TRACK_PADDING, size.touchTarget);
  const offset = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = usePanGesture({
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(clamp(translationX, 0, maxOffset));
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && translationX >= maxOffset * UNLOCK_FRACTION) {
        scheduleOnRN(onUnlock);
      } else {
        offset.set(withTiming(0, timing.medium));
      }
    },
  });

  return (
    <View
      accessible
      role="button"
      aria-label={t('counter.unlock')}
      accessibilityActions={[{ name: 'activate', label: t('counter.unlock') }]}
      onAccessibilityAction={onUnlock}
      onAccessibilityTap={onUnlock}
      onLayout={onLayout}
      style={[styles.track, { backgroundColor: colors.surface }]}>
      <View style={styles.label}>
        <AppText variant="row" maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE} isCentered>
          {t('counter.unlock')}
        </AppText>
      </View>
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.primary }, thumbStyle]}>
          <Icon name="ChevronsRight" color="onPrimary" size={24} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: TRACK_PADDING, borderRadius: radius.pill },
  label: {
    position: 'absolute',
    top: 0,
    right: size.button,
    bottom: 0,
    left: size.button,
    justifyContent: 'center',
  },
  thumb: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
