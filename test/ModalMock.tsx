import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, View } from 'react-native';

/**
 * Unlike the preset's mock, it hides the screen behind it and reports its dismissal on iOS.
 * As on a phone, a modal that is unmounted while visible reports nothing.
 */
export function ModalMock({ visible, onDismiss, onRequestClose, children }) {
  const wasVisibleRef = useRef(false);
  const handleDismiss = useEffectEvent(() => Platform.OS === 'ios' && onDismiss?.());
  useEffect(() => {
    if (wasVisibleRef.current && !visible) {
      handleDismiss();
    }
    wasVisibleRef.current = visible;
  }, [visible]);
  return (
    visible && (
      <View testID="modal" aria-modal onRequestClose={onRequestClose}>
        {children}
      </View>
    )
  );
}
