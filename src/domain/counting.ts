import { findGuestCount, isCounted } from './countEvents';
import { IGNORED_OUTCOME, type CountOutcome } from './countOutcome';
import { getKeyRejection, normalizeKey } from './guestKeys';
import { createGuest, findGuest, findGuestByKey, getNextGuestNumber, isExcused } from './guests';
import { buildCountChange, shiftGroupSize, type CountEdit, type OpenCount } from './openCount';
import type { ChangeContext, CountEvent, Guest, GuestKey, KeyKind, TourChange } from './types';

interface KeyAssignment {
  guestId: string;
  /** Keys of that guest that stop being valid, such as a lost wristband's. */
  droppedKeys: string[];
}

interface ReadInput {
  source: KeyKind;
  /** The raw UID or payload. */
  guestKey: string;
  /** Links an unknown key to a known guest. */
  assignment?: KeyAssignment;
}

export type CountInput =
  | { source: 'tap' | 'volume' }
  | { source: 'lateJoiner' }
  | { source: 'manual'; guestId: string }
  | ReadInput;

type CountContext = OpenCount & ChangeContext;
type EventFields = Pick<CountEvent, 'source'> & Partial<CountEvent>;

/** Decides what one input from any source does to the open stop. */
export function classifyInput(
  count: OpenCount,
  input: CountInput,
  changeContext: ChangeContext,
): CountOutcome {
  const context = { ...count, ...changeContext };
  switch (input.source) {
    case 'tap':
    case 'volume':
      return { change: appendEvent(context, { source: input.source }), notice: null };
    case 'lateJoiner':
      return addLateJoiner(context);
    case 'manual':
      return markGuestPresent(context, input.guestId);
    case 'nfc':
    case 'qr':
      return classifyRead(context, input);
  }
}

function addLateJoiner(context: CountContext): CountOutcome {
  if (context.stop.groupSize === null) {
    return IGNORED_OUTCOME;
  }
  return {
    change: appendEvent(context, { source: 'lateJoiner', result: 'unknown', groupSizeDelta: 1 }),
    notice: { type: 'lateJoiner' },
  };
}

function markGuestPresent(context: CountContext, guestId: string): CountOutcome {
  const guest = findGuest(context.guests, guestId);
  if (context.stop.mode !== 'identified' || guest === undefined) {
    return IGNORED_OUTCOME;
  }
  return countKnownGuest(context, guest, { source: 'manual' });
}

function classifyRead(context: CountContext, input: ReadInput): CountOutcome {
  if (context.stop.mode !== 'identified') {
    return IGNORED_OUTCOME;
  }
  const key = normalizeKey(input.source, input.guestKey);
  const guestKey = { key, kind: input.source };
  const rejection = getKeyRejection(guestKey);
  if (rejection !== null) {
    return { change: null, notice: { type: 'rejected', rejection } };
  }
  const guest = findGuestByKey(context.guests, key);
  if (guest !== undefined) {
    return countKnownGuest(context, guest, { source: input.source, guestKey: key });
  }
  if (input.assignment !== undefined) {
    return assignKey(context, guestKey, input.assignment);
  }
  if (context.stop.isBaseline || context.guests.length === 0) {
    return addBaselineGuest(context, guestKey);
  }
  if (context.events.filter(event => event.guestKey === key).at(-1)?.result === 'unknown') {
    return addUnknownGuest(context, guestKey);
  }
  return {
    change: appendEvent(context, { source: input.source, result: 'unknown', guestKey: key }),
    notice: { type: 'unknown', guestKey },
  };
}

function countKnownGuest(context: CountContext, guest: Guest, fields: EventFields): CountOutcome {
  const guestId = guest.id;
  const earlierCount = findGuestCount(context.events, guestId);
  if (earlierCount !== undefined) {
    const duplicate: EventFields = { ...fields, guestId, result: 'duplicate' };
    return {
      change: appendEvent(context, duplicate, { guests: [guest] }),
      notice: { type: 'duplicate', guestId, countedAt: earlierCount.at },
    };
  }
  // An excused guest rejoins with a raised size, so that they never offset a missing one.
  const event: EventFields = {
    ...fields,
    guestId,
    groupSizeDelta: isExcused(guest) ? 1 : 0,
    previousExcusedStopIndex: guest.excusedStopIndex,
  };
  return {
    change: appendEvent(context, event, { guests: [{ ...guest, excusedStopIndex: null }] }),
    notice: { type: isExcused(guest) ? 'rejoined' : 'counted', guestId },
  };
}

function assignKey(
  context: CountContext,
  guestKey: GuestKey,
  { guestId, droppedKeys }: KeyAssignment,
): CountOutcome {
  const guest = findGuest(context.guests, guestId);
  if (guest === undefined) {
    return IGNORED_OUTCOME;
  }
  const keptKeys = guest.keys.filter(({ key }) => !droppedKeys.includes(key));
  const { change } = countKnownGuest(
    context,
    { ...guest, keys: [...keptKeys, guestKey] },
    { source: guestKey.kind, guestKey: guestKey.key, previousKeys: guest.keys },
  );
  return { change, notice: { type: 'assigned', guestId } };
}

function addBaselineGuest(context: CountContext, guestKey: GuestKey): CountOutcome {
  const guest = createReadGuest(context, guestKey);
  const event = { source: guestKey.kind, guestKey: guestKey.key, guestId: guest.id };
  return {
    change: appendEvent(context, event, { guests: [guest], stop: { isBaseline: true } }),
    notice: { type: 'counted', guestId: guest.id },
  };
}

/** Raises the size with the count, so that the added guest never offsets a missing one. */
function addUnknownGuest(context: CountContext, guestKey: GuestKey): CountOutcome {
  const guest = { ...createReadGuest(context, guestKey), joinedLate: true };
  const event: EventFields = {
    source: guestKey.kind,
    result: 'addedUnknown',
    guestKey: guestKey.key,
    guestId: guest.id,
    groupSizeDelta: countPendingLateJoiners(context.events) > 0 ? 0 : 1,
  };
  return {
    change: appendEvent(context, event, { guests: [guest] }),
    notice: { type: 'added', guestId: guest.id },
  };
}

/** Counts the late joiners who are in `groupSize` already and cannot have been counted yet. */
function countPendingLateJoiners(events: CountEvent[]): number {
  let pendingCount = 0;
  for (const event of events) {
    if (event.source === 'lateJoiner') {
      pendingCount += event.groupSizeDelta;
    } else if (event.result === 'addedUnknown') {
      pendingCount = Math.max(pendingCount - 1, 0);
    } else if (isCounted(event)) {
      pendingCount = 0;
    }
  }
  return pendingCount;
}

function createReadGuest(context: CountContext, guestKey: GuestKey): Guest {
  return createGuest({
    id: context.generateId(),
    tourId: context.stop.tourId,
    number: getNextGuestNumber(context.guests),
    keys: [guestKey],
    firstSeenStopId: context.stop.id,
  });
}

function appendEvent(context: CountContext, fields: EventFields, edit: CountEdit = {}): TourChange {
  const event: CountEvent = {
    id: context.generateId(),
    stopId: context.stop.id,
    sequenceNumber: (context.events.at(-1)?.sequenceNumber ?? 0) + 1,
    at: context.now.timestamp,
    result: 'new',
    guestKey: null,
    guestId: null,
    groupSizeDelta: 0,
    previousKeys: null,
    previousExcusedStopIndex: null,
    ...fields,
  };
  const groupSize = shiftGroupSize(context.stop, event.groupSizeDelta);
  return buildCountChange(context, { ...edit, events: [event], stop: { ...edit.stop, groupSize } });
}
