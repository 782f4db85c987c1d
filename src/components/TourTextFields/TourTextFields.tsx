import { MAX_PLACE_LENGTH, MAX_TITLE_LENGTH } from '../../domain/limits';
import { useLocalization } from '../../i18n/useLocalization';
import { TextField } from '../TextField';

export interface TitleFieldProps {
  value: string;
  onChange: (title: string) => void;
}

export function TitleField({ value, onChange }: TitleFieldProps) {
  const { t } = useLocalization();
  return (
    <TextField
      label={t('tour.title')}
      placeholder={t('tour.titlePlaceholder')}
      maxLength={MAX_TITLE_LENGTH}
      value={value}
      onChangeText={onChange}
    />
  );
}

export interface PlaceFieldProps {
  value: string | null;
  onChange: (place: string | null) => void;
  autoFocus?: boolean;
}

export function PlaceField({ value, onChange, autoFocus }: PlaceFieldProps) {
  const { t } = useLocalization();
  return (
    <TextField
      label={t('tour.place')}
      placeholder={t('tour.placePlaceholder')}
      maxLength={MAX_PLACE_LENGTH}
      autoFocus={autoFocus}
      value={value ?? ''}
      onChangeText={text => onChange(text.trim() === '' ? null : text)}
    />
  );
}
