import { useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { Sheet, useSheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { TextField } from '../../components/TextField';
import type { GuestListEntry } from '../../domain/guestList/types';
import { useLocalization } from '../../i18n/useLocalization';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { addGuests } from '../../store/thunks/guestThunks';
import { EarlierTourChoice } from './EarlierTourChoice';
import { GuestPreview } from './GuestPreview';
import { useGuestSource } from './useGuestSource';

export function AddGuestsScreen({ navigation }: RootScreenProps<'AddGuests'>) {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const { source, setSource, errorMessage, isLoading, loadText, loadFile, loadTourGuests } =
    useGuestSource();
  const [text, setText] = useState('');
  const tourSheet = useSheet();
  const isSubmittedRef = useRef(false);
  const hasText = text.trim() !== '';
  const closePreview = () => setSource(null);

  function handleAdd(entries: GuestListEntry[]) {
    if (!isSubmittedRef.current) {
      isSubmittedRef.current = true;
      dispatch(addGuests(entries));
      navigation.goBack();
    }
  }

  return (
    <>
      {source === null ? (
        <Screen
          header={<ScreenHeader title={t('import.title')} onBack={() => navigation.goBack()} />}
          footer={
            <Button
              label={t('common.continue')}
              isDisabled={!hasText || isLoading}
              onPress={() => loadText(text)}
            />
          }>
          <ScrollContent>
            {errorMessage !== null && <Callout severity="error" message={errorMessage} />}
            <TextField
              multiline
              label={t('import.names')}
              placeholder={t('import.namesPlaceholder')}
              autoCapitalize="words"
              autoCorrect={false}
              value={text}
              onChangeText={setText}
            />
            <Section label={t('import.otherSources')}>
              {isLoading ? (
                <Spinner />
              ) : (
                <RowGroup>
                  <LinkRow
                    icon="FileUp"
                    title={t('import.chooseFile')}
                    caption={t('import.chooseFileHint')}
                    onPress={loadFile}
                  />
                  <LinkRow
                    icon="Archive"
                    title={t('import.reuseTour')}
                    caption={t('import.reuseTourHint')}
                    onPress={tourSheet.open}
                  />
                </RowGroup>
              )}
            </Section>
          </ScrollContent>
        </Screen>
      ) : (
        <GuestPreview
          source={source}
          onChange={setSource}
          onBack={closePreview}
          onAdd={handleAdd}
        />
      )}
      <Sheet sheet={tourSheet} label={t('import.reuseTour')}>
        <EarlierTourChoice
          onChoose={tourId => tourSheet.closeThen(() => loadTourGuests(tourId))}
          onCancel={tourSheet.close}
        />
      </Sheet>
      <LeaveConfirmation
        hasInput={hasText || source !== null}
        isSubmittedRef={isSubmittedRef}
        onStepBack={source === null ? undefined : closePreview}
      />
    </>
  );
}
