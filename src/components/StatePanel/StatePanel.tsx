import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { ScrollContent } from '../ScrollContent';

export interface StatePanelProps {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
}

/** The whole content of an empty, error or permission state. */
export function StatePanel({ title, message, icon, illustration }: StatePanelProps) {
  const { colors } = useTheme();
  return (
    <ScrollContent>
      <View style={styles.state}>
        <View style={[styles.panel, { backgroundColor: colors.primaryContainer }]}>
          {illustration}
          {icon && (
            <View style={[styles.iconTile, { backgroundColor: colors.surface }]}>
              <Icon name={icon} color="primary" size={52} />
            </View>
          )}
        </View>
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        </View>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  panel: {
    flexGrow: 1,
    minHeight: 128,
    maxHeight: 250,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
  },
  iconTile: { padding: spacing.xl, borderRadius: radius.panel },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
