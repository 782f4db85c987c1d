import { getLocales, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../services/DeviceLocale';

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  uses24HourClock,
};
