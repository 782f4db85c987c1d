import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { GuestAvatar } from '../../components/GuestAvatar';
import { Row } from '../../components/Row';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { extractEntries } from '../../domain/guestList/extractEntries';
import { previewGuests } from '../../domain/guestList/mergeGuests';
import type { GuestListEntry } from '../../domain/guestList/types';
import { MAX_LISTED_GUEST_COUNT } from '../../domain/limits';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { selectExpectedGuests } from '../../store/selectors';
import { ColumnSettings } from './ColumnSettings';
import { RowIssues } from './RowIssues';
import type { GuestSource } from './useGuestSource';

interface GuestPreviewProps {
  source: GuestSource;
  onChange: (source: GuestSource) => void;
  onBack: () => void;
  onAdd: (entries: GuestListEntry[]) => void;
}

export function GuestPreview({ source, onChange, onBack, onAdd }: GuestPreviewProps) {
  const { t, formatGuestName } = useLocalization();
  const guests = useFocusedSelector(selectExpectedGuests);
  const { entries, issues } = useMemo(
    () =>
      source.type === 'table'
        ? extractEntries(source.table)
        : { entries: source.entries, issues: [] },
    [source],
  );
  const totalCount = useMemo(() => previewGuests(guests, [entries]).length, [guests, entries]);
  const newCount = totalCount - guests.length;
  const existingCount = entries.length - newCount;
  const isOverLimit = newCount > 0 && totalCount > MAX_LISTED_GUEST_COUNT;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('import.title')}
          caption={joinDetails(source.name, t('guests.guestCount', { count: entries.length }))}
          onBack={onBack}
        />
      }
      footer={
        <DoubleTapGuard>
          <Button
            label={
              newCount === 0 && existingCount > 0
                ? t('import.update')
                : t('import.add', { count: newCount })
            }
            isDisabled={isOverLimit || entries.length === 0}
            onPress={() => onAdd(entries)}
          />
        </DoubleTapGuard>
      }>
      <RowList
        header={
          <>
            {isOverLimit && <Callout severity="error" message={t('import.error.tooManyGuests')} />}
            {source.type === 'table' && (
              <ColumnSettings
                table={source.table}
                onChange={table => onChange({ ...source, table })}
              />
            )}
            <RowIssues issues={issues} />
            {existingCount > 0 && (
              <Callout severity="info" message={t('import.existing', { count: existingCount })} />
            )}
          </>
        }
        sections={[{ key: 'preview', label: t('import.preview'), data: entries }]}
        getKey={(_, index) => String(index)}
        renderRow={({ name, note, keys }, index) => (
          <Row
            title={formatGuestName({ name, number: index + 1 })}
            caption={joinDetails(...keys.map(({ key }) => key), note)}
            maxCaptionLines={2}
            leading={<GuestAvatar guest={{ name, number: index + 1 }} />}
          />
        )}
      />
    </Screen>
  );
}
