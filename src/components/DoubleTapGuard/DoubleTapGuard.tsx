import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;

export interface DoubleTapGuardProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/**
 * Covers its buttons briefly when they appear. Without it, the second half of a double tap on
 * "Start counting" would press "Save stop", which has the same position on the next screen.
 */
export function DoubleTapGuard({ style, children }: DoubleTapGuardProps) {
  const [isBlocking, setIsBlocking] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timeout);
        setIsBlocking(true);
      };
    }, []),
  );
  return (
    <View style={style}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
