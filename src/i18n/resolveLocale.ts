import { LANGUAGES, type Language, type Settings } from '../domain/settings';

export interface Locale {
  language: Language;
  /** The BCP 47 tag for dates and numbers. It keeps the device's region. */
  languageTag: string;
}

const NORWEGIAN_CODES = ['nb', 'nn', 'no'];

/** Falls back to English when the device has none of the five languages. */
export function resolveLocale(setting: Settings['language'], deviceTags: string[]): Locale {
  const deviceLocales = deviceTags.flatMap(parseLanguageTag);
  const language = setting === 'system' ? (deviceLocales[0]?.language ?? 'en') : setting;
  // Bare "en" formats dates month first, which guides outside the United States do not expect.
  const defaultLocale = { language, languageTag: language === 'en' ? 'en-GB' : language };
  return deviceLocales.find(locale => locale.language === language) ?? defaultLocale;
}

function parseLanguageTag(tag: string): Locale[] {
  const [code = '', ...subtags] = tag.split('-');
  const language = NORWEGIAN_CODES.includes(code) ? 'nb' : LANGUAGES.find(name => name === code);
  if (language === undefined) {
    return [];
  }
  const region = subtags.find(subtag => /^([A-Z]{2}|\d{3})$/.test(subtag));
  return [{ language, languageTag: region === undefined ? language : `${language}-${region}` }];
}
