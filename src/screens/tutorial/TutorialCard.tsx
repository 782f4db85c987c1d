import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../animations/useAnimatedNumber';
import { ScrollContent } from '../../components/ScrollContent';
import { spacing } from '../../theme/tokens';
import { ReadPractice } from './ReadPractice';
import { StopsPractice } from './StopsPractice';
import { TapPractice } from './TapPractice';
import { VolumePractice } from './VolumePractice';

export const TUTORIAL_TOPICS = ['volume', 'tap', 'read', 'stops'] as const;

export type TutorialTopic = (typeof TUTORIAL_TOPICS)[number];

const PRACTICES = {
  volume: VolumePractice,
  tap: TapPractice,
  read: ReadPractice,
  stops: StopsPractice,
};

interface TutorialCardProps extends PropsWithChildren {
  topic: TutorialTopic;
}

export function TutorialCard({ topic, children }: TutorialCardProps) {
  const opacity = useAnimatedNumber(1, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const Practice = PRACTICES[topic];
  return (
    <ScrollContent>
      <Animated.View style={[styles.card, fadeStyle]}>
        <Practice />
        {children}
      </Animated.View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
