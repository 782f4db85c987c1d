import { foldText } from '../foldText';
import type { ColumnMapping } from './types';

type ColumnRole = 'name' | 'firstName' | 'lastName' | 'key' | 'note';

/** Words that do not change what a header means, as in "Ticket no." and "N° de billet". */
const FILLER_WORDS = /\b(de|del|des|du|id|la|n|no|nr|num|number|numero|nummer|of|s)\b/g;

const PERSON =
  'guest|passenger|participant|travell?er|customer|pax|gast|gaste|passagier|teilnehmer|' +
  'passager|voyageur|client|invite|pasajero|viajero|cliente|participante|huesped|' +
  'gjest|gjeste|passasjer|deltaker';
const FULL_NAME =
  'names?|namen|fullname|vollstandigername|noms?|nomcomplet|nom(et)?prenom|' +
  'nombres?|nombrecompleto|nombreyapellidos?|navn|fulltnavn';
const FIRST_NAME = 'first|firstnames?|givennames?|forenames?|vornamen?|prenoms?|fornavn';
const LAST_NAME =
  'last|lastname|surname|familyname|nachname|familienname|nomfamille|apellidos?|etternavn';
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
  ['name', new RegExp(`^((${PERSON})s?|(${PERSON})?(${FULL_NAME})(${PERSON})?)$`)],
  ['key', new RegExp(`^(${CODE}|(${CODE})?(${TICKET}){1,2}(${CODE}|id|no|nr|num[bm]er)?)$`)],
  ['note', new RegExp(`^(${NOTE}){1,2}(no|nr|num[bm]er)?$`)],
];

/** Returns the columns that `cells` name, or null when the row is not a header. */
export function matchHeader(cells: string[]): ColumnMapping | null {
  const roles = cells.map(getColumnRole);
  const findColumns = (role: ColumnRole) =>
    roles.flatMap((columnRole, index) => (columnRole === role ? [index] : []));

  const firstName = findColumns('firstName');
  const lastName = findColumns('lastName');
  // "Name" is the last name beside "Vorname", and "Nombre" the first name beside "Apellidos".
  const hasBothParts = firstName.length > 0 && lastName.length > 0;
  const name = [
    ...firstName,
    ...(hasBothParts ? [] : findColumns('name').slice(0, 1)),
    ...lastName,
  ];
  if (name.length === 0) {
    return null;
  }
  return { name, key: findColumns('key').slice(0, 1), note: findColumns('note') };
}

function getColumnRole(cell: string): ColumnRole | undefined {
  const words = foldText(cell).replace(/[^a-z0-9]+/g, ' ');
  const header = words.replace(FILLER_WORDS, '').replaceAll(' ', '');
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(header))?.[0];
}
