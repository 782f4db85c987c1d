import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ArchiveScreen } from '../screens/archive/ArchiveScreen';
import { StartScreen } from '../screens/start/StartScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} />}>
      <Tab.Screen name="Start" component={StartScreen} />
      <Tab.Screen name="Archive" component={ArchiveScreen} />
    </Tab.Navigator>
  );
}
