import { createEntry, createKeys, readGuestList } from '../../../test/domain/guestEntries';

const GUESTS = [
  ['Jörg', 'Brühl', '007301', '412'],
  ['Sølvi', 'Ålgård', '007302', '518'],
  ['Jörg', 'Brühl', '007309', '233'],
].map(([first, last, key, note]) => ({ first, last, key, note, name: `${first} ${last}` }));

const EXPECTED_LIST = {
  entries: [
    createEntry('Jörg Brühl', '007301', '412'),
    createEntry('Sølvi Ålgård', '007302', '518'),
    createEntry('Jörg Brühl', '007309', '233'),
  ],
  issues: [],
};

/** Writes a row per guest below `header`. `rowTemplate` names the fields, as in "name,key". */
function formatList(header, rowTemplate) {
  const rows = GUESTS.map((guest, index) =>
    rowTemplate.replace(/[a-z]+/g, field => ({ ...guest, number: index + 1 })[field]),
  );
  return [header, ...rows].join('\n');
}

function readNames(text) {
  return readGuestList(text).entries.map(entry => entry.name);
}

describe('a saved list', () => {
  it.each([
    ['commas', 'Name,Ticket,Cabin', 'name,key,note'],
    ['semicolons', 'Name;Ticket;Cabin', 'name;key;note'],
    ['tabs', 'Name\tTicket\tCabin', 'name\tkey\tnote'],
    ['vertical bars', '| Name | Ticket | Cabin |', '| name | key | note |'],
    ['CRLF line ends', 'Name,Ticket,Cabin\r', 'name,key,note\r'],
    ['CR line ends', 'Name,Ticket,Cabin\r\r', 'name,key,note\r\r'],
    ['another letter case', 'NAME,ticket,CABIN', 'name,key,note'],
    ['spaces around cells', ' Name , Ticket , Cabin ', ' first  last , key , note '],
    ['quoted cells', '"Name","Ticket","Cabin"', '"name","key","note"'],
    ['a space before quotes', '"Name", "Ticket", "Cabin"', '"name", "key", "note"'],
    ['a title', 'Fjord cruise 03.07.2027;;\n;;\nName;Ticket;Cabin', 'name;key;note'],
    ['a title that resembles a header', 'Guests\nName,Ticket,Cabin', 'name,key,note'],
    ['empty rows', '\nName;Ticket;Cabin', ';;\nname;key;note\n'],
    ['empty columns', ',Name,,Ticket,Cabin,', ',name,,key,note,'],
    ['another column order', 'Cabin,Ticket,Name', 'note,key,name'],
    ['an unknown column', 'Name,Age,Ticket,Cabin', 'name,54,key,note'],
    ['a guest number before the name', 'Guest ID,Name,Ticket,Cabin', 'number,name,key,note'],
    ['a separator line', 'sep=;\nName;Ticket;Cabin', 'name;key;note'],
    ['codes as formulas', 'Name,Ticket,Cabin', 'name,="key",note'],
    ['codes after an apostrophe', 'Name,Ticket,Cabin', "name,'key,note"],
    ['a header on every page', '', 'NAME,TICKET,CABIN\nname,key,note'],
    ['no header', '', 'name,key,note'],
    ['no header above split names', '', 'first;last;key;note'],
    ['no header above numbered rows', '', 'number\tname\tkey\tnote'],
  ])('is read with %s', (_, header, rowTemplate) => {
    expect(readGuestList(formatList(header, rowTemplate))).toEqual(EXPECTED_LIST);
  });

  it.each([
    ['Guest name;Barcode;Seat', 'name;key;note'],
    ['Name (required);Ticket #;Cabin #', 'name;key;note'],
    ['Last name, first name;Ticket;Room', 'name;key;note'],
    ['Surname;First name;Ticket no.;Room', 'last;first;key;note'],
    ['NACHNAME;VORNAME;Ticket-Nr.;Kabine', 'last;first;key;note'],
    ['Name;Vorname;Ticketnummer;Zimmer', 'last;first;key;note'],
    ['Name, Vorname;Ticket;Sitzplatz', 'name;key;note'],
    ['Nom;Prénom;N° de billet;Cabine', 'last;first;key;note'],
    ['Nom du passager;Code-barres;Siège', 'name;key;note'],
    ['Nombre;Apellidos;Código;Camarote', 'first;last;key;note'],
    ['Nombre;Primer apellido;Segundo apellido;Billete;Asiento', 'first;last;;key;note'],
    ['Apellidos y nombre;Nº de billete;Habitación', 'name;key;note'],
    ['Navn;Billett;Lugar', 'name;key;note'],
    ['Etternavn;Fornavn;Billettnummer;Merknad', 'last;first;key;note'],
  ])('is read below the header %s', (header, rowTemplate) => {
    expect(readGuestList(formatList(header, rowTemplate))).toEqual(EXPECTED_LIST);
  });

  it.each(['Nr.;Name', 'ID;Name', 'Pax;Name'])('has only the names below %s', header => {
    expect(readNames(`${header}\n1;Ida Lund\n2;Jon Hill`)).toEqual(['Ida Lund', 'Jon Hill']);
  });

  it('keeps the punctuation of a quoted name', () => {
    const { entries } = readGuestList('Name,Ticket\n"Adeyemi, Samuel ""Sam""",B-42');

    expect(entries).toEqual([createEntry('Adeyemi, Samuel "Sam"', 'B-42')]);
  });

  it('keeps the commas of a single name column', () => {
    expect(readNames('Name\nLund, Ida\nHill, Jon')).toEqual(['Lund, Ida', 'Hill, Jon']);
  });

  it('does not take row numbers with a gap for codes', () => {
    const { entries } = readGuestList('1\tIda Lund\t0041\n3\tJon Hill\t0043');

    expect(entries).toEqual([createEntry('Ida Lund', '0041'), createEntry('Jon Hill', '0043')]);
  });
});

describe('typed names', () => {
  it.each([
    'Ida Lund\nJon Hill\nIda Lund',
    '1. Ida Lund\n2. Jon Hill\n\n3. Ida Lund\n',
    '1) Ida Lund\n2 Jon Hill\n3 - Ida Lund',
    '1.\tIda Lund\n2.\tJon Hill\n3.\tIda Lund',
    '•\tIda Lund\n•\tJon Hill\n•\tIda Lund',
    '- Ida Lund\n• Jon Hill\n* Ida Lund',
    '☐ Ida Lund\n[ ] Jon Hill\n- [x] Ida Lund',
    'Guests:\nIda Lund\nJon Hill\nIda Lund',
    'Ida Lund,\nJon Hill,\nIda Lund',
    'Ida Lund, Jon Hill, Ida Lund',
    'Ida Lund; Jon Hill; Ida Lund',
    '  Ida\u00a0Lund \n Jon   Hill\nIda Lund',
    'Ida Lund\n-----\nJon Hill\nIda Lund\n4.',
  ])('are read from %j', text => {
    expect(readGuestList(text).entries).toEqual([
      createEntry('Ida Lund'),
      createEntry('Jon Hill'),
      createEntry('Ida Lund'),
    ]);
  });
});

describe('a name that is also a header word', () => {
  it.each([
    ['Ida\nGuest\nJon', ['Ida', 'Guest', 'Jon']],
    ['Ida,Lund\nKai,Last\nJon,Hill', ['Ida Lund', 'Kai Last', 'Jon Hill']],
    ['Kai,Gast,0041\nJon,Hill,0042', ['Kai Gast', 'Jon Hill']],
  ])('drops nobody from %j', (text, expectedNames) => {
    expect(readNames(text)).toEqual(expectedNames);
  });
});

describe('the limits of a list', () => {
  const formatLongList = guestCount => createKeys(guestCount).join(',Ida\n').concat(',Ida');

  it('allow 999 guests', () => {
    expect(readNames(formatLongList(999))).toHaveLength(999);
  });

  it.each([
    ['no text', 'empty', ' \n'],
    ['only a header', 'empty', 'Name,Ticket\n'],
    ['5,000 guests', 'tooManyGuests', formatLongList(5000)],
    ['more than 1 MB', 'tooLarge', 'x'.repeat(1_048_577)],
  ])('refuse %s as %s', (_, expectedCode, text) => {
    expect(() => readGuestList(text)).toThrow(`code=${expectedCode}`);
  });

  it('refuse an unclosed quote by its row number', () => {
    const text = 'Name;Ticket\nIda;1\n"Jon;2\nKai;3';

    expect(() => readGuestList(text)).toThrow('code=brokenQuote, rowNumber=3');
  });
});
