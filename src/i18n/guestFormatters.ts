import type { TFunction } from 'i18next';
import type { Guest, GuestKey } from '../domain/types';
import { joinDetails } from '../lib/joinDetails';

const MAX_WHOLE_KEY_LENGTH = 6;
const KEY_SUFFIX_LENGTH = 4;

export function createGuestFormatters(t: TFunction) {
  function formatGuestName(guest: Pick<Guest, 'name' | 'number'>): string {
    return guest.name.trim() || t('guests.defaultName', { number: guest.number });
  }

  function formatKey({ key, kind }: GuestKey): string {
    const characters = [...key];
    const suffix = characters.slice(-KEY_SUFFIX_LENGTH).join('');
    const code = characters.length > MAX_WHOLE_KEY_LENGTH ? `…${suffix}` : key;
    return `${t(`guests.keyKind.${kind}`)} ${code}`;
  }

  /** The guest's note and, for an unnamed guest, the end of their key. */
  function formatGuestDetails({ name, note, keys: [key] }: Guest): string {
    return joinDetails(name.trim() === '' && key && formatKey(key), note.trim());
  }

  return { formatGuestName, formatKey, formatGuestDetails };
}
