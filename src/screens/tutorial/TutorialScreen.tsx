import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InlineAction } from '../../components/InlineAction';
import { Screen } from '../../components/Screen';
import { usePageSwipe } from '../../hooks/usePageSwipe';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useLocalization } from '../../i18n/useLocalization';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { updateSettings } from '../../store/thunks/settingsThunks';
import { spacing } from '../../theme/tokens';
import { PageDots } from './PageDots';
import { TUTORIAL_TOPICS, TutorialCard } from './TutorialCard';
import { TutorialText } from './TutorialText';

export function TutorialScreen({
  navigation,
  route,
}: RootScreenProps<'Tutorial' | 'TutorialReplay'>) {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const [pageIndex, setPageIndex] = useState(0);
  const pageCount = TUTORIAL_TOPICS.length;
  const topic = TUTORIAL_TOPICS[pageIndex] ?? TUTORIAL_TOPICS[0];
  const { isPhoneLandscape } = useWindowLayout();

  function finishTutorial() {
    if (route.name === 'Tutorial') {
      dispatch(updateSettings({ tutorialDone: true }));
    } else {
      navigation.popTo('Tabs', { screen: 'Start' });
    }
  }

  function stepPage(step: 1 | -1) {
    if (pageIndex + step === pageCount) {
      finishTutorial();
    } else {
      setPageIndex(Math.max(pageIndex + step, 0));
    }
  }
  const swipeGesture = usePageSwipe(stepPage);

  return (
    <Screen
      header={
        <View style={styles.header}>
          <AppText variant="caption" color="textSecondary">
            {t('tutorial.position', { number: pageIndex + 1, total: pageCount })}
          </AppText>
          <InlineAction
            label={t('tutorial.skip')}
            color="onPrimaryContainer"
            onPress={finishTutorial}
          />
        </View>
      }
      footer={
        <>
          {isPhoneLandscape && (
            <ScrollView>
              <TutorialText topic={topic} />
            </ScrollView>
          )}
          <PageDots pageCount={pageCount} pageIndex={pageIndex} />
          <Button label={t('common.continue')} onPress={() => stepPage(1)} />
        </>
      }>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.page}>
          <TutorialCard key={topic} topic={topic}>
            {!isPhoneLandscape && <TutorialText topic={topic} />}
          </TutorialCard>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  page: { flex: 1 },
});
