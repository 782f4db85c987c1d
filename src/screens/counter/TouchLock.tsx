import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useLocalization } from '../../i18n/useLocalization';
import { PALETTES } from '../../theme/colors';
import { size, spacing } from '../../theme/tokens';
import { MAX_BANNER_FONT_SCALE } from '../../theme/typography';
import { ThemeContext } from '../../theme/useTheme';
import { CounterLayout } from './CounterLayout';
import { CountReadout } from './CountReadout';
import { DotsArea } from './DotsArea';
import { UnlockSlider } from './UnlockSlider';

interface TouchLockProps {
  onUnlock: () => void;
}

/** Ignores every touch and every way back until the guide slides to unlock. Black saves battery. */
export function TouchLock({ onUnlock }: TouchLockProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();

  usePreventRemove(true, () => undefined);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <ThemeContext value="black">
      <SafeAreaView testID="counter-tap-area" style={styles.screen}>
        <CounterLayout
          header={
            <View style={styles.status}>
              <Icon name="Lock" color="textSecondary" size={16} />
              <AppText
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
                {t('counter.locked')}
              </AppText>
            </View>
          }
          readout={<CountReadout />}
          dots={<DotsArea isLocked />}
          controls={<UnlockSlider onUnlock={onUnlock} />}
        />
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.black.background },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: size.button + spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
