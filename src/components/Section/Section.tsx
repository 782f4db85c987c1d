import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';

export interface SectionProps extends PropsWithChildren {
  label: string;
}

export function Section({ label, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <AppText variant="sectionLabel" color="onPrimaryContainer" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
});
