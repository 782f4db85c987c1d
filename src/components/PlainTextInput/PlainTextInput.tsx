import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { getMaxFontScale, typography, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

export interface PlainTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** A themed input without a box. Its parent draws the box and shows the focus. */
export function PlainTextInput({ variant = 'body', style, ...inputProps }: PlainTextInputProps) {
  const { colors } = useTheme();
  // A lineHeight moves the text of a single-line iOS input off centre.
  const { fontFamily, fontSize } = typography[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      disableFullscreenUI
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
