import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../animations/useAnimatedNumber';
import { AppText } from '../../components/AppText';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ScrollContent } from '../../components/ScrollContent';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../i18n/useLocalization';
import { spacing } from '../../theme/tokens';
import { ReadPractice } from './ReadPractice';
import { StopsPractice } from './StopsPractice';
import { TapPractice } from './TapPractice';
import { VolumePractice } from './VolumePractice';

export const TUTORIAL_TOPICS = ['volume', 'tap', 'read', 'stops'] as const;

const PRACTICES = {
  volume: VolumePractice,
  tap: TapPractice,
  read: ReadPractice,
  stops: StopsPractice,
};

interface TutorialCardProps {
  topic: (typeof TUTORIAL_TOPICS)[number];
}

export function TutorialCard({ topic }: TutorialCardProps) {
  const { t } = useLocalization();
  const title = t(`tutorial.${topic}.title`);
  const opacity = useAnimatedNumber(1, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const Practice = PRACTICES[topic];
  useAnnouncement(title);
  return (
    <ScrollContent>
      <Animated.View style={[styles.card, fadeStyle]}>
        <Practice />
        <View style={styles.texts}>
          <ScreenTitle title={title} />
          <AppText color="textSecondary">{t(`tutorial.${topic}.message`)}</AppText>
        </View>
      </Animated.View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.lg },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.xs },
});
