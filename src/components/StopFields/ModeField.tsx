import { StyleSheet, View } from 'react-native';
import { COUNT_MODES, type CountMode } from '../../domain/types';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useLocalization } from '../../i18n/useLocalization';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ScalePressable } from '../ScalePressable';
import { Section } from '../Section';
import { Tile } from '../Tile';

const MODE_ICONS = { simple: 'Pointer', identified: 'ScanQrCode' } as const;

interface ModeFieldProps {
  value: CountMode;
  onChange: (mode: CountMode) => void;
  isLocked: boolean;
}

export function ModeField({ value, onChange, isLocked }: ModeFieldProps) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { isStacked } = useWindowLayout();
  return (
    <Section label={t('setup.mode')}>
      <View
        role="radiogroup"
        aria-label={t('setup.mode')}
        style={[styles.options, !isStacked && styles.row]}>
        {COUNT_MODES.map(mode => {
          const isChecked = mode === value;
          const borderColor = isChecked ? colors.primary : colors.controlBorder;
          return (
            <ScalePressable
              key={mode}
              role="radio"
              aria-label={t(`setup.${mode}`)}
              accessibilityHint={t(`setup.${mode}Hint`)}
              aria-checked={isChecked}
              disabled={isLocked && !isChecked}
              onPress={() => onChange(mode)}
              style={[
                styles.option,
                !isStacked && styles.column,
                { backgroundColor: colors.surface, borderColor },
              ]}>
              <View style={styles.icons}>
                <Tile icon={MODE_ICONS[mode]} />
                {isChecked && <Icon name="CircleCheck" color="primary" size={22} />}
              </View>
              <AppText variant="row">{t(`setup.${mode}`)}</AppText>
              <AppText variant="detail" color="textSecondary">
                {t(`setup.${mode}Hint`)}
              </AppText>
            </ScalePressable>
          );
        })}
      </View>
      {isLocked && (
        <AppText variant="detail" color="textSecondary">
          {t('setup.modeLocked')}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  option: { gap: 2, padding: spacing.md, borderWidth: 2, borderRadius: radius.card },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
});
