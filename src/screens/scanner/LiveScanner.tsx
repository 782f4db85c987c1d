import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CameraShade } from '../../components/CameraShade';
import { CountSummary } from '../../components/CountSummary';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { recordCount } from '../../store/thunks/countThunks';
import { spacing } from '../../theme/tokens';
import { ScanFrame } from './ScanFrame';
import { ScanResult } from './ScanResult';

interface LiveScannerProps {
  stopName: string;
  onError: (error: Error) => void;
}

export function LiveScanner({ stopName, onError }: LiveScannerProps) {
  const { t } = useLocalization();
  const { CodeScannerView } = useServices().camera;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCloseUp, setIsCloseUp] = useState(false);

  // The system switches the torch off whenever the camera stops, and the toggle has to follow.
  useAppStateListener(() => setIsTorchOn(false));
  useEffect(() => navigation.addListener('blur', () => setIsTorchOn(false)), [navigation]);

  return (
    <Screen
      backdrop={
        <>
          {isFocused && (
            <CodeScannerView
              isTorchOn={isTorchOn}
              isCloseUp={isCloseUp}
              onRead={guestKey => dispatch(recordCount({ source: 'qr', guestKey }))}
              onError={onError}
            />
          )}
          <CameraShade />
        </>
      }
      header={
        <ScreenHeader
          isCompact
          title={t('scanner.title')}
          caption={stopName}
          onBack={() => navigation.goBack()}>
          <IconButton
            icon={isTorchOn ? 'Flashlight' : 'FlashlightOff'}
            tone={isTorchOn ? 'inverse' : 'surface'}
            label={t('scanner.torch')}
            isChecked={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </ScreenHeader>
      }
      footer={
        <>
          <ScanResult />
          <CountSummary />
        </>
      }>
      <View style={styles.viewfinder}>
        <ScanFrame />
        <Button
          variant="small"
          icon="ZoomIn"
          tone={isCloseUp ? 'inverse' : 'surface'}
          label={t('scanner.closeUp')}
          isChecked={isCloseUp}
          onPress={() => setIsCloseUp(!isCloseUp)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
});
