import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { describeNotice, ResultBanner } from '../../components/ResultBanner';
import { ScalePressable } from '../../components/ScalePressable';
import { useLocalization } from '../../i18n/useLocalization';
import { radius, shadow, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { PracticePanel } from './PracticePanel';
import { usePracticeTour } from './usePracticeTour';

const PRACTICE_KEY = 'A-0017';
const PROMPTS = ['prompt', 'promptAgain'] as const;

export function ReadPractice() {
  const localization = useLocalization();
  const { t } = localization;
  const { colors } = useTheme();
  const { count, notice, recordInput } = usePracticeTour('identified');
  return (
    <PracticePanel prompt={t(`tutorial.read.${PROMPTS[count.events.length] ?? 'done'}`)}>
      <ScalePressable
        onPress={() => recordInput({ source: 'qr', guestKey: PRACTICE_KEY })}
        style={[styles.ticket, { backgroundColor: colors.surface }]}>
        <Icon name="QrCode" size={72} />
        <View style={[styles.stub, { borderColor: colors.border }]}>
          <AppText variant="heading" allowFontScaling={false}>
            {t('tutorial.read.ticket')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {PRACTICE_KEY}
          </AppText>
        </View>
      </ScalePressable>
      <View style={styles.result}>
        {notice && <ResultBanner description={describeNotice(notice, count, localization)} />}
      </View>
    </PracticePanel>
  );
}

const styles = StyleSheet.create({
  ticket: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    boxShadow: shadow.floating,
  },
  stub: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
  },
  result: { minHeight: 68 },
});
