import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoubleTapGuard } from '../components/DoubleTapGuard';
import { SegmentedControl } from '../components/SegmentedControl';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { useLocalization } from '../i18n/useLocalization';
import { size, spacing } from '../theme/tokens';

const BAR_WIDTH = 244;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocalization();
  const { isPhoneLandscape } = useWindowLayout();
  const safeArea = {
    left: insets.left,
    right: insets.right,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };
  const onHeightChange = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
      style={[styles.container, safeArea]}>
      <DoubleTapGuard style={isPhoneLandscape ? styles.sideBar : styles.bar}>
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
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: { width: BAR_WIDTH },
  sideBar: { alignSelf: 'flex-end', width: size.sideColumnWidth, paddingRight: spacing.gutter },
});
