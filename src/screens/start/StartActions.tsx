import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import type { Stop } from '../../domain/types';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppDispatch } from '../../store/hooks';
import { countAgain } from '../../store/thunks/stopThunks';

interface StartActionsProps {
  currentStop: Stop | undefined;
}

export function StartActions({ currentStop }: StartActionsProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isSmallPhone } = useWindowLayout();
  const hasOpenStop = currentStop?.savedAt === null;
  const canCountAgain = currentStop !== undefined && !hasOpenStop;
  // In a narrow window, two buttons fit side by side only without their icons.
  const hasIcons = !(isSmallPhone && canCountAgain);

  function handleCountAgain() {
    dispatch(countAgain());
    navigation.navigate('Counter');
  }

  return (
    <DoubleTapGuard>
      <ButtonRow>
        {hasOpenStop ? (
          <Button
            icon="Play"
            label={t('start.continueCount')}
            onPress={() => navigation.navigate('Counter')}
          />
        ) : (
          <Button
            icon={hasIcons ? 'Plus' : undefined}
            tone={canCountAgain ? 'surface' : 'primary'}
            label={t('start.newCount')}
            onPress={() => navigation.navigate('CountSetup')}
          />
        )}
        {canCountAgain && (
          <Button
            icon={hasIcons ? 'Repeat' : undefined}
            label={t('start.countAgain')}
            onPress={handleCountAgain}
          />
        )}
      </ButtonRow>
    </DoubleTapGuard>
  );
}
