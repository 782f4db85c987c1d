import { useState } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useLocalization } from '../../i18n/useLocalization';
import { radius, size, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { PlainTextInput } from '../PlainTextInput';
import { Section } from '../Section';

export interface TextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'maxLength' | 'multiline' | 'autoFocus' | 'autoCapitalize' | 'autoCorrect'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function TextField({ label, ...inputProps }: TextFieldProps) {
  const { colors } = useTheme();
  const { formatNumber } = useLocalization();
  const [isFocused, setIsFocused] = useState(false);
  const { value, maxLength, multiline } = inputProps;
  return (
    <Section label={label}>
      <View
        style={[
          styles.box,
          !multiline && styles.singleLineBox,
          {
            backgroundColor: colors.surface,
            borderColor: isFocused ? colors.primary : colors.controlBorder,
          },
        ]}>
        <PlainTextInput
          {...inputProps}
          aria-label={label}
          returnKeyType={multiline ? 'default' : 'done'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={multiline ? styles.multilineInput : styles.singleLineInput}
        />
        {maxLength !== undefined && (
          <AppText
            variant="caption"
            color="textSecondary"
            style={multiline && styles.multilineLength}>
            {formatNumber(value.length)}/{formatNumber(maxLength)}
          </AppText>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.lg, borderRadius: radius.input, borderWidth: 1.5 },
  singleLineBox: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  singleLineInput: { flex: 1, minHeight: size.touchTarget },
  multilineInput: {
    minHeight: 112,
    maxHeight: 220,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  multilineLength: { alignSelf: 'flex-end', paddingBottom: spacing.sm },
});
