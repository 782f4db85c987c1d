import { View } from 'react-native';
import { LinkRow } from '../../components/LinkRow';
import { OptionRow } from '../../components/OptionRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet, SheetContent, useSheet } from '../../components/Sheet';
import { LANGUAGES, type Language, type Settings } from '../../domain/settings';
import { useLocalization } from '../../i18n/useLocalization';

/** Each in its own language, so that a guide finds theirs whichever one is set. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  nb: 'Norsk bokmål',
};

interface LanguageRowProps {
  value: Settings['language'];
  onChange: (language: Settings['language']) => void;
}

export function LanguageRow({ value, onChange }: LanguageRowProps) {
  const { t } = useLocalization();
  const sheet = useSheet();
  const labels = { system: t('settings.systemLanguage'), ...LANGUAGE_NAMES };

  function chooseLanguage(language: Settings['language']) {
    onChange(language);
    sheet.close();
  }

  return (
    <>
      <LinkRow
        icon="Languages"
        title={t('settings.language')}
        caption={labels[value]}
        onPress={sheet.open}
      />
      <Sheet sheet={sheet} label={t('settings.language')}>
        <SheetContent title={t('settings.language')} onCancel={sheet.close}>
          <View role="radiogroup" aria-label={t('settings.language')}>
            <RowGroup isFlush>
              {(['system', ...LANGUAGES] as const).map(language => (
                <OptionRow
                  key={language}
                  role="radio"
                  title={labels[language]}
                  isChecked={language === value}
                  onPress={() => chooseLanguage(language)}
                />
              ))}
            </RowGroup>
          </View>
        </SheetContent>
      </Sheet>
    </>
  );
}
