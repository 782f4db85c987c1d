import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddGuestsScreen } from '../screens/addGuests/AddGuestsScreen';
import { CounterScreen } from '../screens/counter/CounterScreen';
import { CountSetupScreen } from '../screens/countSetup/CountSetupScreen';
import { AssignKeyScreen } from '../screens/guests/AssignKeyScreen';
import { GuestsScreen } from '../screens/guests/GuestsScreen';
import { PhotoCaptureScreen } from '../screens/photos/PhotoCaptureScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TourDetailScreen } from '../screens/tourDetail/TourDetailScreen';
import { TutorialScreen } from '../screens/tutorial/TutorialScreen';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/selectors';
import { useTheme } from '../theme/useTheme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { colors, themeName } = useTheme();
  const tutorialDone = useAppSelector(state => selectSettings(state).tutorialDone);
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: themeName === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      {/* iOS 26 swipes back from anywhere by default, which a sliding thumb would do by accident. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        {tutorialDone ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="CountSetup" component={CountSetupScreen} />
            <Stack.Screen name="Counter" component={CounterScreen} />
            <Stack.Screen name="Scanner" component={ScannerScreen} />
            <Stack.Screen name="Guests" component={GuestsScreen} />
            <Stack.Screen name="AssignKey" component={AssignKeyScreen} />
            <Stack.Screen name="AddGuests" component={AddGuestsScreen} />
            <Stack.Screen name="TourDetail" component={TourDetailScreen} />
            <Stack.Screen name="PhotoCapture" component={PhotoCaptureScreen} />
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="TutorialReplay" component={TutorialScreen} />
          </>
        ) : (
          <Stack.Screen name="Tutorial" component={TutorialScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
