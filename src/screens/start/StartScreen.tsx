import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { displayName } from '../../../app.json';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatePanel } from '../../components/StatePanel';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppSelector } from '../../store/hooks';
import { selectRunningRecord } from '../../store/selectors';
import { CoachIllustration } from './CoachIllustration';
import { LatestTours } from './LatestTours';
import { RunningTour } from './RunningTour';
import { StartActions } from './StartActions';

export function StartScreen() {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const tabBarHeight = useBottomTabBarHeight();
  const now = useCurrentTime();
  const record = useFocusedSelector(selectRunningRecord);
  const hasArchive = useAppSelector(state => state.archive.tourCount > 0);
  return (
    <Screen
      bottomInset={tabBarHeight}
      header={
        <ScreenHeader title={displayName} caption={formatDate(now, 'weekdayDayMonth')}>
          <IconButton
            icon="Settings"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </ScreenHeader>
      }
      footer={<StartActions currentStop={record?.stops.at(-1)} />}>
      {record !== null && <RunningTour record={record} now={now.timestamp} />}
      {record === null && hasArchive && <LatestTours />}
      {record === null && !hasArchive && (
        <StatePanel
          illustration={<CoachIllustration />}
          title={t('start.emptyTitle')}
          message={t('start.emptyMessage')}
        />
      )}
    </Screen>
  );
}
