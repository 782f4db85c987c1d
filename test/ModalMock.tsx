import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

/** Unlike the preset's mock, it hides the screen behind it and reports its dismissal on iOS. */
export function ModalMock({ visible, onDismiss, onRequestClose, children }) {
  const handleDismiss = useEffectEvent(() => Platform.OS === 'ios' && onDismiss?.());
  useEffect(() => {
    if (visible) {
      return () => handleDismiss();
    }
  }, [visible]);
  return (
    visible && (
      <View testID="modal" aria-modal onRequestClose={onRequestClose}>
        {children}
      </View>
    )
  );
}
