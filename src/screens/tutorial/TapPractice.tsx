import { StyleSheet, View } from 'react-native';
import { CountFigure } from '../../components/CountFigure';
import { GuestDots } from '../../components/GuestDots';
import { MissingPills } from '../../components/MissingPills';
import { getStopStatus } from '../../domain/stopFigures';
import { useLocalization } from '../../i18n/useLocalization';
import { getCountPrompt } from './getCountPrompt';
import { PracticePanel } from './PracticePanel';
import { PRACTICE_GROUP_SIZE } from './practiceTour';
import { usePracticeTour } from './usePracticeTour';

const DOTS_HEIGHT = 36;

export function TapPractice() {
  const localization = useLocalization();
  const {
    count: { stop },
    recordInput,
  } = usePracticeTour('simple');
  return (
    <PracticePanel
      prompt={getCountPrompt('tap', stop, localization)}
      isComplete={getStopStatus(stop) === 'complete'}
      onPress={() => recordInput({ source: 'tap' })}>
      <View style={styles.figure}>
        <CountFigure stop={stop} />
      </View>
      <MissingPills stop={stop} isCompact />
      <GuestDots counted={stop.counted} groupSize={PRACTICE_GROUP_SIZE} maxHeight={DOTS_HEIGHT} />
    </PracticePanel>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, height: 64, maxHeight: 150 },
});
