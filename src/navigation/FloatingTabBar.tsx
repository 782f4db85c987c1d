import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoubleTapGuard } from '../components/DoubleTapGuard';
import { SegmentedControl } from '../components/SegmentedControl';
import { useLocalization } from '../i18n/useLocalization';
import { spacing } from '../theme/tokens';

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocalization();
  const onHeightChange = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <DoubleTapGuard style={styles.bar}>
        <SegmentedControl
          role="tab"
          variant="floating"
          options={[
            { value: 'Start', label: t('tabs.start'), icon: 'Flag' },
            { value: 'Archive', label: t('tabs.archive'), icon: 'Archive' },
          ]}
          value={state.routeNames[state.index] ?? 'Start'}
          onChange={routeName => navigation.navigate(routeName)}
        />
      </DoubleTapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: { width: 244 },
});
