import { getMissingCount, getStopStatus } from '../../src/domain/stopFigures';
import { countAgain, saveOpenStop } from '../../src/store/thunks/stopThunks';
import { createKeys, readGuestList } from '../domain/guestEntries';
import { formatFigures, launchCounter } from './launchStore';
import { loadStoredRecords } from './storedData';

const KEYS = createKeys(34);
const NAMES_BY_KEY = { T5: 'Edda', T6: 'Finn', T12: 'Lars', T20: 'Tove' };
const GUEST_LIST = [
  'Name;Wristband',
  ...KEYS.map(key => `${NAMES_BY_KEY[key] ?? `Holder of ${key}`};${key}`),
].join('\n');

function scanAllExcept(app, ...absentKeys) {
  app.scanCodes(...KEYS.filter(key => !absentKeys.includes(key)));
}

const STOPS = [
  {
    day: 1,
    title: 'everyone boards',
    countGuests: app => scanAllExcept(app),
    expected: { figures: '34/34', missingCount: 0, missingNames: [], status: 'complete' },
  },
  {
    day: 2,
    title: 'a wristband read twice does not hide that Tove is late',
    countGuests(app) {
      scanAllExcept(app, 'T20');
      app.scanCodes('T1');
    },
    expected: { figures: '33/34', missingCount: 1, missingNames: ['Tove'], status: 'short' },
  },
  {
    day: 3,
    title: 'two guests sit out the afternoon',
    countGuests(app) {
      app.excuseGuest('Edda');
      app.excuseGuest('Finn');
      scanAllExcept(app, 'T5', 'T6');
    },
    expected: { figures: '32/32', missingCount: 0, missingNames: [], status: 'complete' },
  },
  {
    day: 3,
    title: 'Finn comes anyway without standing in for Tove',
    countGuests: app => scanAllExcept(app, 'T5', 'T20'),
    expected: { figures: '32/33', missingCount: 1, missingNames: ['Tove'], status: 'short' },
  },
  {
    day: 4,
    title: 'Edda is expected again after she rejoins',
    countGuests(app) {
      app.rejoinGuest('Edda');
      scanAllExcept(app, 'T5');
    },
    expected: { figures: '33/34', missingCount: 1, missingNames: ['Edda'], status: 'short' },
  },
  {
    day: 5,
    title: 'Lars replaces his lost wristband',
    countGuests(app) {
      scanAllExcept(app, 'T12');
      app.scanCodes('SPARE');
      app.assignCode('SPARE', 'Lars', ['T12']);
    },
    expected: { figures: '34/34', missingCount: 0, missingNames: [], status: 'complete' },
  },
  {
    day: 6,
    title: 'the lost wristband no longer counts Lars',
    countGuests: app => scanAllExcept(app),
    expected: { figures: '33/34', missingCount: 1, missingNames: ['Lars'], status: 'short' },
  },
  {
    day: 7,
    title: 'a stray tap does not confirm Lars',
    countGuests(app) {
      app.tapCounter();
      scanAllExcept(app, 'T12');
    },
    expected: { figures: '34/34', missingCount: 0, missingNames: ['Lars'], status: 'unverified' },
  },
  {
    day: 8,
    title: 'Lars is marked "Here"',
    countGuests(app) {
      app.markPresent('Lars');
      scanAllExcept(app, 'T12');
    },
    expected: { figures: '34/34', missingCount: 0, missingNames: [], status: 'complete' },
  },
  {
    day: 9,
    title: 'the new wristband counts Lars',
    countGuests(app) {
      app.scanCodes('SPARE');
      scanAllExcept(app, 'T12');
    },
    expected: { figures: '34/34', missingCount: 0, missingNames: [], status: 'complete' },
  },
];

/** Counts every stop, with a restart after each, and resolves with the stored tour. */
async function runCoachTour() {
  let app = await launchCounter({ mode: 'identified', guests: readGuestList(GUEST_LIST).entries });
  let currentDay = 1;
  for (const { day, countGuests } of STOPS) {
    app.services.clock.advanceMinutes((day - currentDay) * 24 * 60);
    currentDay = day;
    app.dispatch(countAgain());
    countGuests(app);
    app.dispatch(saveOpenStop());
    app = await app.restartApp();
  }
  app.finishTour();
  await app.flushWrites();
  const [record] = await loadStoredRecords(app.services);
  return record;
}

describe('a nine-day coach tour with 34 imported guests', () => {
  let record;

  beforeAll(async () => {
    record = await runCoachTour();
  });

  it.each(STOPS)('day $day: $title', plannedStop => {
    const stop = record.stops[STOPS.indexOf(plannedStop)];

    expect({
      figures: formatFigures(stop),
      missingCount: getMissingCount(stop),
      missingNames: record.guests
        .filter(guest => stop.missingGuestIds.includes(guest.id))
        .map(guest => guest.name),
      status: getStopStatus(stop),
    }).toEqual(plannedStop.expected);
  });

  it('ends with 34 guests', () => {
    expect(record.guests).toHaveLength(34);
  });
});
