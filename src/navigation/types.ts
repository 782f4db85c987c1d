import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GuestKey } from '../domain/types';

export type TabParamList = {
  Start: undefined;
  Archive: undefined;
};

export type RootStackParamList = {
  Tutorial: undefined;
  TutorialReplay: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CountSetup: undefined;
  Counter: undefined;
  Scanner: undefined;
  Guests: undefined;
  AssignKey: GuestKey;
  AddGuests: undefined;
  TourDetail: { tourId: string };
  PhotoCapture: { tourId: string };
  PhotoViewer: { tourId: string; photoId: string };
  Settings: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
