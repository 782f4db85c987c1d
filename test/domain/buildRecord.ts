/** Returns an archived tour with one of each entity. Their ids start with `tourId`. */
export function buildRecord(tourId, tourFields = {}) {
  const stopId = `${tourId}-stop`;
  const guestId = `${tourId}-guest`;
  const tour = {
    id: tourId,
    title: 'Fjord',
    status: 'archived',
    startedAt: 1000,
    utcOffsetMinutes: -210,
    segmentStartedAt: 2000,
    endedAt: 9000,
    endedUtcOffsetMinutes: 60,
    durationSec: 7,
    place: null,
    rating: 3,
    notes: '',
    createdAt: 1000,
    updatedAt: 9000,
    deletedAt: null,
    ...tourFields,
  };
  const stop = {
    id: stopId,
    tourId,
    index: 0,
    name: 'Pier',
    direction: 'down',
    mode: 'identified',
    groupSize: 2,
    counted: 1,
    anonymousCount: 0,
    unseenGuestCount: 0,
    hasMixedKeyKinds: false,
    isBaseline: true,
    startedAt: 1000,
    savedAt: 3000,
    utcOffsetMinutes: -210,
    missingGuestIds: [],
    excusedGuestIds: [],
  };
  const event = {
    id: `${tourId}-event`,
    stopId,
    sequenceNumber: 9,
    source: 'qr',
    result: 'new',
    guestKey: 'T1',
    guestId,
    at: 2500,
    groupSizeDelta: 0,
    previousKeys: [{ key: 'T0', kind: 'qr' }],
    previousExcusedStopIndex: null,
  };
  const guest = {
    id: guestId,
    tourId,
    number: 1,
    name: 'Ida',
    note: '007',
    keys: [
      { key: 'T1', kind: 'qr' },
      { key: '04A1B2C3', kind: 'nfc' },
    ],
    firstSeenStopId: stopId,
    joinedLate: false,
    excusedStopIndex: null,
  };
  const photo = {
    id: `${tourId}-photo`,
    tourId,
    filePath: `photos/${tourId}.jpg`,
    width: 1600,
    height: 1200,
    bytes: 4,
    createdAt: 4000,
  };
  const eventsByStopId = { [stopId]: [event] };
  return { tour, stops: [stop], eventsByStopId, guests: [guest], photos: [photo] };
}
