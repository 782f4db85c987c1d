import type { GuestListEntry } from '../../src/domain/guestList/types';

const FIRST_NAMES =
  'Anna Bjørn Chloé José Ingrid Daniel Mei Lukas Fatima Oliver Sofia Henrik Priya'.split(' ');
const LAST_NAMES =
  'Müller Ødegård Lefèvre Peña Solberg Okafor Tanaka Novak Haddad Bennett Rossi Lindqvist Sharma Walsh Costa Jansen Kowalski'.split(
    ' ',
  );

export function getTicketCode(index: number): string {
  return String(4417 + index).padStart(6, '0');
}

/** Returns invented guests, each with a cabin and a ticket code. */
export function createGuestEntries(guestCount: number): GuestListEntry[] {
  return Array.from({ length: guestCount }, (_, index) => ({
    name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
    note: `cabin ${5000 + ((3124 + index * 1907) % 4000)}`,
    keys: [{ key: getTicketCode(index), kind: 'qr' }],
  }));
}

export function createGuestListCsv(guestCount: number): string {
  const rows = createGuestEntries(guestCount).map(
    ({ name, note }, index) => `${name},${getTicketCode(index)},${note}`,
  );
  return ['Name,Ticket,Cabin', ...rows].join('\n');
}
