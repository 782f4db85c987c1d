import { useCallback, useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Spinner } from '../../components/Spinner';
import { StatePanel } from '../../components/StatePanel';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useLocalization } from '../../i18n/useLocalization';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { selectTourRecord } from '../../store/selectors';
import { loadTour } from '../../store/thunks/tourThunks';
import { TourDetail } from './TourDetail';

export function TourDetailScreen({ navigation, route }: RootScreenProps<'TourDetail'>) {
  const { tourId } = route.params;
  const { t } = useLocalization();
  const { logger } = useServices();
  const dispatch = useAppDispatch();
  const record = useFocusedSelector(state => selectTourRecord(state, tourId));
  const [hasFailed, setHasFailed] = useState(false);

  const loadRecord = useCallback(() => {
    dispatch(loadTour(tourId)).catch((error: unknown) => {
      logger.logError(`Could not load a tour: tourId=${tourId}`, error);
      setHasFailed(true);
    });
  }, [dispatch, logger, tourId]);
  useEffect(loadRecord, [loadRecord]);

  if (record !== null) {
    return <TourDetail record={record} />;
  }
  return (
    <Screen
      header={<ScreenHeader onBack={() => navigation.goBack()} />}
      footer={hasFailed && <Button label={t('common.tryAgain')} onPress={loadRecord} />}>
      {hasFailed ? (
        <StatePanel
          icon="DatabaseZap"
          title={t('detail.errorTitle')}
          message={t('archive.errorMessage')}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
