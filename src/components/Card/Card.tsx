import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, shadow } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, boxShadow: shadow.card },
});
