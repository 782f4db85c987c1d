import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { ShareFlow, useShareFlow } from '../../components/ShareFlow';
import { Sheet, SheetContent, useSheet } from '../../components/Sheet';
import type { Tour, TourRecord } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRunningRecord } from '../../store/selectors';
import { prepareTourShare } from '../../store/thunks/shareThunks';
import { resumeArchivedTour } from '../../store/thunks/tourThunks';

interface TourActionsProps {
  record: TourRecord;
}

export function TourActions({ record: { tour, photos } }: TourActionsProps) {
  const { t, formatTourTitle } = useLocalization();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runningTour = useAppSelector(state => selectRunningRecord(state)?.tour);
  const shareFlow = useShareFlow(options => prepareTourShare(tour.id, options));
  const finishSheet = useSheet<Tour>();

  function resumeTour() {
    dispatch(resumeArchivedTour(tour.id));
    navigation.navigate('Tabs', { screen: 'Start' }, { pop: true });
  }

  function handleShare() {
    if (photos.length > 0) {
      shareFlow.openChoice();
    } else {
      void shareFlow.shareContent(false);
    }
  }

  return (
    <DoubleTapGuard>
      <ButtonRow>
        {tour.status === 'archived' && (
          <Button
            tone="surface"
            icon="Play"
            label={t('detail.resume')}
            onPress={runningTour === undefined ? resumeTour : () => finishSheet.open(runningTour)}
          />
        )}
        <Button icon="Share" label={t('share.title')} onPress={handleShare} />
      </ButtonRow>
      <ShareFlow flow={shareFlow} />
      <Sheet sheet={finishSheet} label={t('detail.resumeBlockedTitle')}>
        {finishSheet.content && (
          <SheetContent
            title={t('detail.resumeBlockedTitle')}
            message={t('detail.resumeBlockedMessage', {
              title: formatTourTitle(finishSheet.content),
            })}
            onCancel={finishSheet.close}>
            <Button
              icon="Flag"
              label={t('detail.finishAndResume')}
              onPress={() => finishSheet.closeThen(resumeTour)}
            />
          </SheetContent>
        )}
      </Sheet>
    </DoubleTapGuard>
  );
}
