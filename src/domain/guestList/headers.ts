import { foldText } from '../foldText';
import type { ColumnMapping } from './types';

type ColumnRole = 'name' | 'person' | 'firstName' | 'lastName' | 'key' | 'note';

/** Words that do not change what a header means, as in "Ticket no." and "N° de billet". */
const FILLER_WORDS = /\b(de|del|des|du|id|la|n|no|nr|num|number|numero|nummer|of|s)\b/g;
/** As in "Name (required)". */
const REMARK_PATTERN = /\([^()]*\)$/;

const PERSON =
  'guest|passenger|participant|travell?er|customer|pax|gast|gaste|passagier|teilnehmer|kunde|' +
  'passager|voyageur|client|invite|pasajero|viajero|cliente|participante|huesped|' +
  'gjest|gjeste|passasjer|deltaker';
const FULL_NAME =
  'names?|namen|fullname|vollstandigername|noms?|nomcomplet|nom(et)?prenom|' +
  '(last|sur)namefirstname|(nach)?namevorname|vorundnachname|' +
  'nombres?|nombrecompleto|nombreyapellidos?|apellidos?y?nombre|navn|fulltnavn';
const FIRST_NAME = 'first|firstnames?|givennames?|forenames?|vornamen?|prenoms?|fornavn';
const LAST_NAME =
  'last|lastname|surname|familyname|nachname|familienname|nomfamille|etternavn|' +
  '(primer|segundo)?apellido[s12]?';
const CODE = 'code|codigo|kode';
const TICKET =
  'e?ticket|billet|billett|billete|boleto|entrada|qr|bar|barres?|barras|strich|strek|' +
  'badge|card|karte|carte|tarjeta|kort|nfc|uid|wristband|armband|bracelet|pulsera';
const NOTE =
  'notes?|comments?|remarks?|cabin|stateroom|room|seat|phone|mobile|tel|telephone|' +
  'notiz(en)?|bemerkung(en)?|kabinen?|zimmer|sitz(platz)?|platz|telefon|handy|' +
  'remarques?|cabine|chambre|siege|portable|' +
  'notas?|observaciones|camarote|cabina|habitacion|asiento|telefono|movil|' +
  'notat(er)?|merknad(er)?|kommentar|lugar|rom|sete|mobil';

const ROLE_PATTERNS: [ColumnRole, RegExp][] = [
  ['firstName', new RegExp(`^(${PERSON})?(${FIRST_NAME})(${PERSON})?$`)],
  ['lastName', new RegExp(`^(${PERSON})?(${LAST_NAME})(${PERSON})?$`)],
  ['name', new RegExp(`^(${PERSON})?(${FULL_NAME})(${PERSON})?$`)],
  ['person', new RegExp(`^(${PERSON})s?$`)],
  ['key', new RegExp(`^(${CODE}|(${CODE})?(${TICKET}){1,2}(${CODE}|id|no|nr|num[bm]er)?)$`)],
  ['note', new RegExp(`^(${NOTE}){1,2}(no|nr|num[bm]er)?$`)],
];

/** Header words that are also a last name, or stand for an unnamed companion. */
const AMBIGUOUS_WORD_PATTERN = /^(guest|gast|gjest|invite|first|last|pax|kunde)$/;

/** Returns the columns that `cells` name, or null when the row is not a header. */
export function matchHeader(cells: string[], isFirstRow: boolean): ColumnMapping | null {
  const headers = cells.map(normalizeHeader);
  const roles = headers.map(getColumnRole);
  // Taking a guest for the header would drop that guest and everyone above.
  const isAmbiguous = AMBIGUOUS_WORD_PATTERN.test(
    headers.filter((_, index) => roles[index]).join(),
  );
  if (isAmbiguous && (!isFirstRow || cells.some(cell => /\d/.test(cell)))) {
    return null;
  }
  const findColumns = (role: ColumnRole) =>
    roles.flatMap((columnRole, index) => (columnRole === role ? [index] : []));

  const firstName = findColumns('firstName');
  const lastName = findColumns('lastName');
  // "Name" is the last name beside "Vorname", and "Nombre" the first name beside "Apellidos".
  const hasBothParts = firstName.length > 0 && lastName.length > 0;
  const nameParts = [
    ...firstName,
    ...(hasBothParts ? [] : findColumns('name').slice(0, 1)),
    ...lastName,
  ];
  // Beside a name column, "Guest ID" and "Pax" hold numbers.
  const name = nameParts.length > 0 ? nameParts : findColumns('person').slice(0, 1);
  if (name.length === 0) {
    return null;
  }
  return { name, key: findColumns('key').slice(0, 1), note: findColumns('note') };
}

function normalizeHeader(cell: string): string {
  return foldText(cell)
    .replace(REMARK_PATTERN, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(FILLER_WORDS, '')
    .replaceAll(' ', '');
}

function getColumnRole(header: string): ColumnRole | undefined {
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(header))?.[0];
}
