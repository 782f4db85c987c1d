import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useLocalization } from '../../i18n/useLocalization';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export function LateJoinerTag() {
  const { t } = useLocalization();
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors.primaryContainer }]}>
      <AppText variant="caption" color="onPrimaryContainer">
        {t('guests.lateJoiner')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    marginTop: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
