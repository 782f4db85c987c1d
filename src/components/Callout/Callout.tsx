import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONES } from '../../theme/colors';
import { radius, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const SEVERITIES = {
  info: { tone: TONES.primaryTint, icon: 'Info' },
  warning: { tone: TONES.warningTint, icon: 'TriangleAlert' },
  error: { tone: TONES.dangerTint, icon: 'CircleAlert' },
} as const;

export interface CalloutProps {
  severity: keyof typeof SEVERITIES;
  message: string;
  icon?: IconName;
  action?: ReactNode;
  maxFontScale?: number;
}

export function Callout({ severity, message, icon, action, maxFontScale = 2 }: CalloutProps) {
  const { colors } = useTheme();
  const { tone, icon: defaultIcon } = SEVERITIES[severity];
  useAnnouncement(severity === 'error' ? message : null);
  return (
    <View style={[styles.callout, { backgroundColor: colors[tone.background] }]}>
      <Icon name={icon ?? defaultIcon} color={tone.foreground} size={22} />
      <AppText
        variant="detail"
        color={tone.foreground}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.message}>
        {message}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
