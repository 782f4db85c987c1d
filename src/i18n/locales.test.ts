import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import nb from './locales/nb.json';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return flattenMessages(messages).map(([key]) => key);
}

function listPlaceholders(messages) {
  return flattenMessages(messages).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]);
}

describe.each(Object.entries({ de, es, fr, nb }))('%s', (_language, messages) => {
  it('has the keys of English', () => {
    expect(listKeys(messages)).toEqual(listKeys(en));
  });

  it('has the placeholders of English', () => {
    expect(listPlaceholders(messages)).toEqual(listPlaceholders(en));
  });

  it('has no empty message', () => {
    expect(flattenMessages(messages).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
