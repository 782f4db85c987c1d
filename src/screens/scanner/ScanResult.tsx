import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AssignKeyButton } from '../../components/AssignKeyButton';
import { ResultBanner, useNoticeDescription } from '../../components/ResultBanner';
import { useLocalization } from '../../i18n/useLocalization';
import { spacing } from '../../theme/tokens';

/** Reserves the space of a banner with its button, so that the frame stays where the guide aims. */
const RESERVED_HEIGHT = 130;

export function ScanResult() {
  const { t } = useLocalization();
  const description = useNoticeDescription();
  return (
    <View style={styles.result}>
      {description === null ? (
        <AppText isCentered style={styles.hint}>
          {t('scanner.hint')}
        </AppText>
      ) : (
        <ResultBanner description={description} />
      )}
      <AssignKeyButton />
    </View>
  );
}

const styles = StyleSheet.create({
  result: { minHeight: RESERVED_HEIGHT, justifyContent: 'flex-end', gap: spacing.sm },
  hint: { paddingBottom: spacing.lg },
});
