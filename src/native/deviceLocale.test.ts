import { deviceLocale } from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'nb', countryCode: 'NO', languageTag: 'nb-NO', isRTL: false },
    { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB', isRTL: false },
  ],
}));

it('returns the language tags in order of preference', () => {
  expect(deviceLocale.getLanguageTags()).toEqual(['nb-NO', 'en-GB']);
});
