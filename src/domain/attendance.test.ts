import { createEntry } from '../../test/domain/guestEntries';
import { createGuestSearch } from './attendance';

const ATTENDANCE = [
  createEntry('Søren Åkesson', 'QX-4417', 'Cabin 8124'),
  createEntry('Zoë Weiß'),
  createEntry('Zoe Muñoz (child)'),
].map(guest => ({ guest }));

describe('the guest search', () => {
  it.each([
    ['ZOE', ['Zoë Weiß', 'Zoe Muñoz (child)']],
    ['zoë m', ['Zoe Muñoz (child)']],
    ['soren', ['Søren Åkesson']],
    ['weiss', ['Zoë Weiß']],
    [' akes  søren ', ['Søren Åkesson']],
    ['8124', ['Søren Åkesson']],
    ['qx-44', ['Søren Åkesson']],
    ['(', ['Zoe Muñoz (child)']],
    ['.*', []],
    [' ', ['Søren Åkesson', 'Zoë Weiß', 'Zoe Muñoz (child)']],
  ])('for "%s" finds %j', (query, expectedNames) => {
    const searchGuests = createGuestSearch(ATTENDANCE, guest => guest.name);

    const matches = searchGuests(query);

    expect(matches.map(({ guest }) => guest.name)).toEqual(expectedNames);
  });
});
