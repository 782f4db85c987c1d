import { StyleSheet, View } from 'react-native';
import { CountFigure } from '../../components/CountFigure';
import { GuestDots } from '../../components/GuestDots';
import { getStopStatus } from '../../domain/stopFigures';
import { useVolumeButtons } from '../../hooks/useVolumeButtons';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useLocalization } from '../../i18n/useLocalization';
import { radius, spacing } from '../../theme/tokens';
import { ThemeContext, useTheme } from '../../theme/useTheme';
import { getCountPrompt } from './getCountPrompt';
import { PracticePanel } from './PracticePanel';
import { PRACTICE_GROUP_SIZE } from './practiceTour';
import { usePracticeTour } from './usePracticeTour';

const DOTS_HEIGHT = 26;

export function VolumePractice() {
  const localization = useLocalization();
  const { colors, themeName } = useTheme();
  const { isPhoneLandscape, isSmallPhone } = useWindowLayout();
  const isCompact = isSmallPhone || isPhoneLandscape;
  const {
    count: { stop },
    recordInput,
  } = usePracticeTour('simple');
  useVolumeButtons(true, () => recordInput({ source: 'volume' }));
  const isComplete = getStopStatus(stop) === 'complete';
  const buttonStyle = [styles.volumeButton, { backgroundColor: colors.primary }];
  return (
    <PracticePanel prompt={getCountPrompt('volume', stop, localization)}>
      <View
        style={[
          styles.phone,
          isCompact && styles.compactPhone,
          {
            borderColor: colors.text,
            backgroundColor: isComplete ? colors.success : colors.surface,
          },
        ]}>
        <View style={styles.volumeButtons}>
          <View style={buttonStyle} />
          <View style={buttonStyle} />
        </View>
        <ThemeContext value={isComplete ? 'success' : themeName}>
          <View style={styles.figure}>
            <CountFigure stop={stop} />
          </View>
          <GuestDots
            counted={stop.counted}
            groupSize={PRACTICE_GROUP_SIZE}
            maxHeight={DOTS_HEIGHT}
          />
        </ThemeContext>
      </View>
    </PracticePanel>
  );
}

const styles = StyleSheet.create({
  phone: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    width: 172,
    minHeight: 160,
    maxHeight: 310,
    paddingHorizontal: spacing.xs,
    borderWidth: 5,
    borderRadius: radius.panel,
  },
  compactPhone: { width: 112, borderRadius: radius.card },
  volumeButtons: { position: 'absolute', top: '18%', left: -15, height: '36%', gap: spacing.sm },
  volumeButton: { flex: 1, width: 10, borderRadius: radius.pill },
  figure: { height: 88 },
});
