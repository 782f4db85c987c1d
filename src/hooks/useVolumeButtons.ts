import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/ServicesContext';

/** Listens only while the screen is focused: it stays mounted under the screens that it opens. */
export function useVolumeButtons(isEnabled: boolean, onPress: () => void): void {
  const { volumeButtons } = useServices();
  const isListening = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (isListening) {
      return volumeButtons.subscribe(() => handlePress());
    }
  }, [volumeButtons, isListening]);
}
