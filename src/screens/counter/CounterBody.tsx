import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { useAppDispatch } from '../../store/hooks';
import { recordCount } from '../../store/thunks/countThunks';
import { CounterControls } from './CounterControls';
import { CounterLayout } from './CounterLayout';
import { CountReadout } from './CountReadout';
import { DotsArea } from './DotsArea';
import { TapArea } from './TapArea';
import type { CounterProps } from './types';

interface CounterBodyProps extends CounterProps {
  onLock: () => void;
}

export function CounterBody({ stop, nfc, actions, onLock }: CounterBodyProps) {
  const { t, formatStopName } = useLocalization();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const countTap = () => dispatch(recordCount({ source: 'tap' }));
  const direction = t(stop.direction === 'up' ? 'counter.countingUp' : 'counter.countingDown');
  return (
    <TapArea isComplete={stop.isComplete} isCovered={actions.sheet.isOpen} onTap={countTap}>
      <CounterLayout
        header={
          <ScreenHeader
            isCompact
            title={formatStopName(stop)}
            caption={joinDetails(
              stop.name.trim() !== '' && t('stop.number', { number: stop.index + 1 }),
              direction,
            )}
            onBack={() => navigation.goBack()}>
            <IconButton
              icon="Pencil"
              label={t('counter.edit')}
              onPress={() => actions.sheet.open('edit')}
            />
            <IconButton icon="LockOpen" label={t('counter.lock')} onPress={onLock} />
          </ScreenHeader>
        }
        readout={<CountReadout onTap={countTap} />}
        dots={<DotsArea />}
        controls={<CounterControls stop={stop} nfc={nfc} actions={actions} />}
        hasTallControls={stop.mode === 'identified'}
      />
    </TapArea>
  );
}
