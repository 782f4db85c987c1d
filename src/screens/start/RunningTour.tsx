import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useSheet } from '../../components/Sheet';
import { StopRow } from '../../components/StopRow';
import { StopSheet } from '../../components/StopSheet';
import { getElapsedSec } from '../../domain/tours';
import type { Timestamp, TourRecord } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { RunningTourCard } from './RunningTourCard';
import { TourMenuSheet, type TourMenuStep } from './TourMenuSheet';

interface RunningTourProps {
  record: TourRecord;
  now: Timestamp;
}

export function RunningTour({ record, now }: RunningTourProps) {
  const { t } = useLocalization();
  const menuSheet = useSheet<TourMenuStep>();
  const stopSheet = useSheet<string>();
  const elapsedSec = getElapsedSec(record.tour, now);
  return (
    <>
      <ScrollContent>
        <RunningTourCard
          record={record}
          elapsedSec={elapsedSec}
          onOpenMenu={() => menuSheet.open('menu')}
        />
        {record.stops.length > 0 && (
          <Section label={t('stop.list')}>
            <RowGroup>
              {[...record.stops].reverse().map(stop => (
                <StopRow
                  key={stop.id}
                  stop={stop}
                  report={record}
                  onPress={() => stopSheet.open(stop.id)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollContent>
      <TourMenuSheet record={record} elapsedSec={elapsedSec} sheet={menuSheet} />
      <StopSheet record={record} sheet={stopSheet} />
    </>
  );
}
