import { useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settings } from '../domain/settings';
import { useAppStateListener } from '../hooks/useAppStateListener';
import type { DeviceLocale } from '../services/DeviceLocale';
import { useServices } from '../services/ServicesContext';
import { createLocalization } from './localization';
import { resolveLocale } from './resolveLocale';
import { createTranslator } from './translator';
import { LocalizationContext } from './useLocalization';

export interface LocalizationProviderProps extends PropsWithChildren {
  setting: Settings['language'];
}

export function LocalizationProvider({ setting, children }: LocalizationProviderProps) {
  const { locale } = useServices();
  const [{ languageTags, uses24HourClock }, setPreferences] = useState(() =>
    readPreferences(locale),
  );
  // The guide can change the phone's language or clock format while the app is in the background.
  useAppStateListener(() => setPreferences(readPreferences(locale)));

  const { language, languageTag } = resolveLocale(setting, languageTags);
  const translator = useMemo(() => createTranslator(language), [language]);
  const { t } = useTranslation(undefined, { i18n: translator });
  const localization = useMemo(
    () => createLocalization(t, languageTag, uses24HourClock),
    [t, languageTag, uses24HourClock],
  );
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

function readPreferences(locale: DeviceLocale) {
  return { languageTags: locale.getLanguageTags(), uses24HourClock: locale.uses24HourClock() };
}
