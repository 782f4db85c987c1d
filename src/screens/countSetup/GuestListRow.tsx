import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { useLocalization } from '../../i18n/useLocalization';

interface GuestListRowProps {
  guestCount: number;
}

export function GuestListRow({ guestCount }: GuestListRowProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <LinkRow
        icon="UsersRound"
        title={t('setup.guestList')}
        caption={
          guestCount === 0
            ? t('setup.guestListHint')
            : t('guests.guestCount', { count: guestCount })
        }
        onPress={() => navigation.navigate('AddGuests')}
      />
    </RowGroup>
  );
}
