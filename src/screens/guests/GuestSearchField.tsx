import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PlainTextInput } from '../../components/PlainTextInput';
import { useLocalization } from '../../i18n/useLocalization';
import { radius, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface GuestSearchFieldProps {
  value: string;
  onChange: (query: string) => void;
}

export function GuestSearchField({ value, onChange }: GuestSearchFieldProps) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Card style={[styles.field, { borderColor: isFocused ? colors.primary : colors.surface }]}>
      <Icon name="Search" />
      <PlainTextInput
        aria-label={t('guests.search')}
        placeholder={t('guests.search')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="X" label={t('guests.clearSearch')} onPress={() => onChange('')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingLeft: spacing.lg,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
  input: { flex: 1, minHeight: size.touchTarget },
});
