import { Callout } from '../../components/Callout';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useSheet } from '../../components/Sheet';
import { StopAbsences } from '../../components/StopAbsences';
import { StopRow } from '../../components/StopRow';
import { StopSheet } from '../../components/StopSheet';
import type { TourRecord } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';

const MAX_ABSENCE_LINE_COUNT = 3;

interface StopSectionProps {
  record: TourRecord;
}

export function StopSection({ record }: StopSectionProps) {
  const { t } = useLocalization();
  const sheet = useSheet<string>();
  return (
    <Section label={t('stop.list')}>
      {record.stops.length === 0 ? (
        <Callout severity="info" message={t('detail.noStops')} />
      ) : (
        <RowGroup>
          {record.stops.map(stop => (
            <StopRow key={stop.id} stop={stop} report={record} onPress={() => sheet.open(stop.id)}>
              <StopAbsences
                stop={stop}
                guests={record.guests}
                maxLineCount={MAX_ABSENCE_LINE_COUNT}
              />
            </StopRow>
          ))}
        </RowGroup>
      )}
      <StopSheet record={record} sheet={sheet} />
    </Section>
  );
}
