import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ScrollContent } from '../../components/ScrollContent';
import { Sheet, SheetContent, useSheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { PlaceField, TitleField } from '../../components/TourTextFields';
import { MAX_NOTES_LENGTH } from '../../domain/limits';
import type { TourRecord } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { useAppDispatch } from '../../store/hooks';
import { updateTourDetails, type TourDetails } from '../../store/thunks/tourThunks';
import { PhotoSection } from './PhotoSection';
import { RatingField } from './RatingField';
import { StopSection } from './StopSection';
import { TourActions } from './TourActions';
import { TourStatistics } from './TourStatistics';

interface TourDetailProps {
  record: TourRecord;
}

export function TourDetail({ record }: TourDetailProps) {
  const { tour } = record;
  const { t, formatTourTitle, formatTourPeriod } = useLocalization();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const editSheet = useSheet();
  const updateDetails = (details: TourDetails) => dispatch(updateTourDetails(tour.id, details));
  return (
    <Screen
      header={
        <ScreenHeader onBack={() => navigation.goBack()}>
          <IconButton icon="Pencil" label={t('detail.edit')} onPress={editSheet.open} />
        </ScreenHeader>
      }
      footer={<TourActions record={record} />}>
      <ScrollContent>
        <View>
          <ScreenTitle title={formatTourTitle(tour)} />
          <AppText variant="caption" color="textSecondary">
            {joinDetails(
              formatTourPeriod(tour),
              tour.status === 'running' && t('tour.running'),
              tour.place,
            )}
          </AppText>
        </View>
        <TourStatistics record={record} />
        <StopSection record={record} />
        <RatingField value={tour.rating} onChange={rating => updateDetails({ rating })} />
        <TextField
          multiline
          label={t('detail.notes')}
          placeholder={t('detail.notesPlaceholder')}
          maxLength={MAX_NOTES_LENGTH}
          value={tour.notes}
          onChangeText={notes => updateDetails({ notes })}
        />
        <PhotoSection tourId={tour.id} photos={record.photos} />
      </ScrollContent>
      <Sheet sheet={editSheet} label={t('detail.edit')}>
        <SheetContent title={t('detail.edit')}>
          <TitleField value={tour.title} onChange={title => updateDetails({ title })} />
          <PlaceField value={tour.place} onChange={place => updateDetails({ place })} />
          <Button label={t('common.done')} onPress={editSheet.close} />
        </SheetContent>
      </Sheet>
    </Screen>
  );
}
