import { useNavigation } from '@react-navigation/native';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppSelector } from '../../store/hooks';
import { selectUnknownKey } from '../../store/selectors';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

export interface AssignKeyButtonProps {
  isIconOnly?: boolean;
}

/** Renders only while the result banner reports an unknown key. */
export function AssignKeyButton({ isIconOnly = false }: AssignKeyButtonProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const guestKey = useAppSelector(selectUnknownKey);
  if (guestKey === null) {
    return null;
  }
  const buttonProps = {
    icon: 'Link',
    tone: 'surface',
    label: t('notice.assign'),
    onPress: () => navigation.navigate('AssignKey', guestKey),
  } as const;
  return isIconOnly ? <IconButton {...buttonProps} /> : <Button {...buttonProps} variant="small" />;
}
