import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  getDisplayedFigure,
  getMissingCount,
  getOverCount,
  getStopStatus,
} from '../../domain/stopFigures';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentStop } from '../../store/selectors';
import { radius, spacing } from '../../theme/tokens';
import { MAX_BANNER_FONT_SCALE } from '../../theme/typography';
import { ThemeContext, useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { getFigureColor } from '../CountFigure';

/** Keeps the count and the missing figure in view on the screens above the Counter. */
export function CountSummary() {
  const { t, formatFigureCaption } = useLocalization();
  const { colors, themeName } = useTheme();
  const navigation = useNavigation();
  const { isPhoneLandscape, isSmallPhone } = useWindowLayout();
  const isNarrow = isSmallPhone || isPhoneLandscape;
  const stop = useAppSelector(selectCurrentStop);
  if (stop === null) {
    return null;
  }
  const status = getStopStatus(stop);
  const missingCount = getMissingCount(stop);
  const isComplete = status === 'complete';
  return (
    <View
      style={[
        styles.summary,
        isNarrow && styles.narrowSummary,
        { backgroundColor: isComplete ? colors.success : colors.surface },
      ]}>
      <ThemeContext value={isComplete ? 'success' : themeName}>
        <AppText
          variant="figure"
          color={getFigureColor(stop)}
          allowFontScaling={false}
          style={isNarrow ? styles.narrowFigure : styles.figure}>
          {getDisplayedFigure(stop)}
        </AppText>
        <View style={styles.texts}>
          {status !== 'unverified' && (
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
              {formatFigureCaption(stop)}
            </AppText>
          )}
          {missingCount !== null && (
            <AppText
              variant={isNarrow ? 'button' : 'heading'}
              maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
              {t('counter.missing', { missingCount })}
            </AppText>
          )}
          {status === 'over' && (
            <AppText
              variant="label"
              color="onWarningContainer"
              maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
              {t('counter.over', { overCount: getOverCount(stop) })}
            </AppText>
          )}
        </View>
        <Button
          label={t('common.done')}
          onPress={() => navigation.goBack()}
          style={styles.button}
        />
        {status === 'unverified' && (
          <View style={styles.warning}>
            <Callout
              severity="warning"
              message={formatFigureCaption(stop)}
              maxFontScale={MAX_BANNER_FONT_SCALE}
            />
          </View>
        )}
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.panel,
  },
  narrowSummary: { columnGap: spacing.sm },
  figure: { fontSize: 48, lineHeight: 60 },
  narrowFigure: { fontSize: 38, lineHeight: 48 },
  // The texts take the free width, unless the button wraps onto a line of its own.
  texts: { flexGrow: 99, flexBasis: 80 },
  button: { flexGrow: 1 },
  warning: { width: '100%' },
});
