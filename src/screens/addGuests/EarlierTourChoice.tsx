import { useEffect, useState } from 'react';
import { Callout } from '../../components/Callout';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { SheetContent } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { getTourStart } from '../../domain/tours';
import type { TourSummary } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { listToursWithGuests } from '../../store/thunks/archiveThunks';

interface EarlierTourChoiceProps {
  onChoose: (tourId: string) => void;
  onCancel: () => void;
}

export function EarlierTourChoice({ onChoose, onCancel }: EarlierTourChoiceProps) {
  const { t, formatTourTitle, formatDate, formatCount } = useLocalization();
  const { logger } = useServices();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [summaries, setSummaries] = useState<TourSummary[]>([]);

  useEffect(() => {
    dispatch(listToursWithGuests()).then(
      tours => {
        setSummaries(tours);
        setStatus('loaded');
      },
      (error: unknown) => {
        logger.logError('Could not list the tours with guests', error);
        setStatus('failed');
      },
    );
  }, [dispatch, logger]);

  return (
    <SheetContent title={t('import.reuseTour')} onCancel={onCancel}>
      {status === 'loading' && <Spinner />}
      {status === 'failed' && <Callout severity="error" message={t('archive.errorTitle')} />}
      {status === 'loaded' && summaries.length === 0 && (
        <Callout severity="info" message={t('import.noReusableTours')} />
      )}
      {summaries.length > 0 && (
        <RowGroup isFlush>
          {summaries.map(({ tour, finalStop }) => (
            <LinkRow
              key={tour.id}
              icon="UsersRound"
              title={formatTourTitle(tour)}
              caption={joinDetails(
                formatDate(getTourStart(tour), 'longDate'),
                finalStop && formatCount(finalStop),
              )}
              onPress={() => onChoose(tour.id)}
            />
          ))}
        </RowGroup>
      )}
    </SheetContent>
  );
}
