import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { PlaceField, TitleField } from '../../components/TourTextFields';
import type { TourSetup } from '../../domain/tours';
import { useLocalization } from '../../i18n/useLocalization';
import { spacing } from '../../theme/tokens';

interface TourFieldsProps {
  value: TourSetup;
  onChange: (value: TourSetup) => void;
  hasTitleField: boolean;
}

export function TourFields({ value, onChange, hasTitleField }: TourFieldsProps) {
  const { t } = useLocalization();
  const [hasPlaceField, setHasPlaceField] = useState(value.place !== null);
  return (
    <>
      {hasTitleField && (
        <TitleField value={value.title} onChange={title => onChange({ ...value, title })} />
      )}
      {hasPlaceField ? (
        <PlaceField
          autoFocus={value.place === null}
          value={value.place}
          onChange={place => onChange({ ...value, place })}
        />
      ) : (
        <Button
          tone="plain"
          icon="MapPinPlus"
          label={t('setup.addPlace')}
          onPress={() => setHasPlaceField(true)}
          style={styles.addPlace}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addPlace: { alignSelf: 'flex-start', marginTop: -spacing.lg, paddingHorizontal: spacing.xs },
});
