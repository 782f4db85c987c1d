import { useNavigation } from '@react-navigation/native';
import type { ButtonProps } from '../../components/Button';
import { useLocalization } from '../../i18n/useLocalization';
import type { NfcStatus } from '../../services/NfcReader';
import { useAppDispatch } from '../../store/hooks';
import { recordCount, undoCount } from '../../store/thunks/countThunks';
import type { Tone } from '../../theme/colors';
import type { CounterProps } from './types';

const NFC_TONES: Partial<Record<NfcStatus, Tone>> = {
  listening: 'primaryTint',
  disabled: 'warningTint',
  error: 'dangerTint',
};

type ButtonName = 'undo' | 'reset' | 'lateJoiner' | 'guests' | 'nfc' | 'scanner';

/** The Counter's secondary buttons, for its own layouts and for its menu. */
export function useCounterButtons({ nfc, actions }: CounterProps): Record<ButtonName, ButtonProps> {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isDisabled = !actions.hasEvents;
  return {
    undo: {
      icon: 'Undo2',
      label: t('common.undo'),
      isDisabled,
      onPress: () => dispatch(undoCount()),
    },
    reset: {
      icon: 'RotateCcw',
      label: t('counter.reset'),
      isDisabled,
      onPress: () => actions.sheet.open('confirmReset'),
    },
    lateJoiner: {
      icon: 'UserRoundPlus',
      label: t('counter.lateJoiner'),
      onPress: () => dispatch(recordCount({ source: 'lateJoiner' })),
    },
    guests: {
      icon: 'UserRoundSearch',
      label: t('counter.whoIsMissing'),
      onPress: () => navigation.navigate('Guests'),
    },
    nfc: {
      icon: 'Nfc',
      label: t(`nfc.${nfc.status}`),
      tone: NFC_TONES[nfc.status],
      onPress: nfc.toggleListening,
    },
    scanner: {
      icon: 'ScanQrCode',
      label: t('scanner.title'),
      onPress: () => navigation.navigate('Scanner'),
    },
  };
}
