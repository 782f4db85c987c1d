import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocalization } from '../../i18n/useLocalization';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface SpinnerProps {
  label?: string;
}

export function Spinner({ label }: SpinnerProps) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={label ?? t('common.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.lg },
});
