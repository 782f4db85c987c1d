import { createLocalization } from '../../src/i18n/localization';
import { createTranslator } from '../../src/i18n/translator';

export function createShareOptions(overrides = {}) {
  const localization = createLocalization(createTranslator('en').t, 'en-GB', true);
  return { includesPhotos: true, localization, onProgress: jest.fn(), ...overrides };
}
