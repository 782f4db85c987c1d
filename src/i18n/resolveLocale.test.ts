import { resolveLocale } from './resolveLocale';

it('follows the device language', () => {
  expect(resolveLocale('system', ['de-AT'])).toEqual({ language: 'de', languageTag: 'de-AT' });
});

it('falls back to English for an unsupported language', () => {
  expect(resolveLocale('system', ['ja-JP']).language).toBe('en');
});

it('takes the first supported language of several', () => {
  expect(resolveLocale('system', ['ca-ES', 'es-ES', 'en-US']).language).toBe('es');
});

it.each(['nb-NO', 'nn-NO', 'no'])('maps %s to Norwegian Bokmål', languageTag => {
  expect(resolveLocale('system', [languageTag]).language).toBe('nb');
});

it('prefers the setting to the device language', () => {
  expect(resolveLocale('fr', ['de-DE'])).toEqual({ language: 'fr', languageTag: 'fr' });
});
