import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../i18n/useLocalization';
import { spacing } from '../../theme/tokens';
import type { TutorialTopic } from './TutorialCard';

interface TutorialTextProps {
  topic: TutorialTopic;
}

export function TutorialText({ topic }: TutorialTextProps) {
  const { t } = useLocalization();
  const title = t(`tutorial.${topic}.title`);
  useAnnouncement(title);
  return (
    <View style={styles.texts}>
      <ScreenTitle title={title} />
      <AppText color="textSecondary">{t(`tutorial.${topic}.message`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, paddingHorizontal: spacing.xs },
});
