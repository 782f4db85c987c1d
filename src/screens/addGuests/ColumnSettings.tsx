import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { OptionRow } from '../../components/OptionRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Sheet, SheetContent, useSheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import {
  getDataRows,
  getHeaderRow,
  listColumnIndexes,
  toggleColumn,
} from '../../domain/guestList/guestTable';
import type { ColumnMapping, GuestTable } from '../../domain/guestList/types';
import { useLocalization } from '../../i18n/useLocalization';

const FIELDS = ['name', 'key', 'note'] as const;

interface ColumnSettingsProps {
  table: GuestTable;
  onChange: (table: GuestTable) => void;
}

/** Shows which columns were recognized, and lets the guide choose others. */
export function ColumnSettings({ table, onChange }: ColumnSettingsProps) {
  const { t } = useLocalization();
  const sheet = useSheet<keyof ColumnMapping>();
  const editedField = sheet.content;
  const columnIndexes = listColumnIndexes(table.rows);
  const fieldLabels = { name: t('guests.name'), key: t('import.key'), note: t('guests.note') };
  const getColumnLabel = (index: number) =>
    getHeaderRow(table)?.cells[index] || t('import.column', { number: index + 1 });

  return (
    <Section label={t('import.columns')}>
      <RowGroup>
        {columnIndexes.length > 1 &&
          FIELDS.map(field => (
            <Row
              key={field}
              title={fieldLabels[field]}
              caption={table.columns[field].map(getColumnLabel).join(' + ') || t('import.noColumn')}
              trailing={<Icon name="ChevronDown" />}
              onPress={() => sheet.open(field)}
            />
          ))}
        <SwitchRow
          title={t('import.hasHeader')}
          isChecked={table.hasHeader}
          onChange={hasHeader => onChange({ ...table, hasHeader })}
        />
      </RowGroup>
      <Sheet sheet={sheet} label={t('import.columns')}>
        {editedField !== null && (
          <SheetContent title={fieldLabels[editedField]}>
            <RowGroup isFlush>
              {columnIndexes.map(index => (
                <OptionRow
                  key={index}
                  role="checkbox"
                  title={getColumnLabel(index)}
                  caption={getDataRows(table)[0]?.cells[index]}
                  isChecked={table.columns[editedField].includes(index)}
                  onPress={() => onChange(toggleColumn(table, editedField, index))}
                />
              ))}
            </RowGroup>
            <Button label={t('common.done')} onPress={sheet.close} />
          </SheetContent>
        )}
      </Sheet>
    </Section>
  );
}
