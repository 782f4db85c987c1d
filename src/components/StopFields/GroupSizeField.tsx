import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { stepGroupSize, type GroupSizeError, type StopFormValues } from '../../domain/stopForm';
import type { StopSetup } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { PlainTextInput } from '../PlainTextInput';
import { Section } from '../Section';

interface GroupSizeFieldProps {
  control: Control<StopFormValues, unknown, StopSetup>;
  isOptional: boolean;
}

export function GroupSizeField({ control, isOptional }: GroupSizeFieldProps) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'groupSize' });
  const error = fieldState.error?.message as GroupSizeError | undefined;
  const focusColor = isFocused ? colors.primary : colors.controlBorder;
  return (
    <Section
      label={joinDetails(
        t('setup.groupSize'),
        isOptional && value === '' && t('setup.groupSizeOptional'),
      )}>
      <Card style={[styles.card, { borderColor: error ? colors.onDangerContainer : focusColor }]}>
        <IconButton
          icon="Minus"
          tone="primaryTint"
          label={t('setup.decrease')}
          onPress={() => onChange(stepGroupSize(value, -1))}
        />
        <PlainTextInput
          ref={ref}
          aria-label={t('setup.groupSize')}
          variant="figure"
          inputMode="numeric"
          returnKeyType="done"
          placeholder={isFocused ? '' : '?'}
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <IconButton
          icon="Plus"
          tone="primaryTint"
          label={t('setup.increase')}
          onPress={() => onChange(stepGroupSize(value, 1))}
        />
      </Card>
      {error && <Callout severity="error" message={t(`setup.${error}`)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
  },
  input: { flex: 1, height: 76, textAlign: 'center' },
});
