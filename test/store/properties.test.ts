import fc from 'fast-check';
import { parse } from 'valibot';
import { tourRecordSchema } from '../../src/backup/tourRecordSchema';
import { getMissingCount, getStopStatus } from '../../src/domain/stopFigures';
import { selectOpenCount } from '../../src/store/selectors';
import { createSqliteServices, launchStore } from './launchStore';
import { runStep, stepsArbitrary } from './randomSteps';
import { loadStoredRecords } from './storedData';

/** For a longer search: PROPERTY_SEED=7 PROPERTY_RUNS=300 npx jest properties */
const SEED = Number(process.env.PROPERTY_SEED ?? 20270612);
const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 25);

const isCounted = ({ result }) => result !== 'duplicate' && result !== 'unknown';
const listCountedGuestIds = events =>
  events.filter(isCounted).flatMap(({ guestId }) => guestId ?? []);
const getShortfall = ({ stop }) => stop.groupSize - stop.counted;

async function launchPhone() {
  const services = await createSqliteServices();
  const { executeBatch } = services.sqlDriver;
  let idCount = 0;
  services.generateId = () => `id-${(idCount += 1)}`;
  const phone = { app: await launchStore(services), isDiskFull: false };
  services.sqlDriver.executeBatch = statements =>
    phone.isDiskFull ? Promise.reject(new Error('SQLITE_FULL')) : executeBatch(statements);
  return phone;
}

/** Runs random steps, and `assertState` after each one that `isRelevant` accepts. */
function checkEachStep(assertState, isRelevant = () => true) {
  expect.hasAssertions();
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const phone = await launchPhone();
    for (const step of steps) {
      const before = selectOpenCount(phone.app.getState());
      await runStep(phone, step);
      const isQueueEmpty = await phone.app.flushWrites();
      const after = selectOpenCount(phone.app.getState());
      // A restart can bring back an event whose removal was never stored.
      const isAppended =
        step[0] !== 'restartApp' &&
        before !== null &&
        after?.stop.id === before.stop.id &&
        after.events.length > before.events.length;
      const newEvent = isAppended ? after.events.at(-1) : null;
      const records = Object.values(phone.app.getState().tours.recordsById).filter(
        ({ tour }) => tour.deletedAt === null,
      );
      const state = { ...phone, step, before, after, newEvent, records, isQueueEmpty };
      if (isRelevant(state)) {
        await assertState(state);
      }
    }
    phone.app.services.sqlDriver.close();
  });
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

function checkEachStop(assertStop) {
  return checkEachStep(({ records }) => {
    for (const { stops, eventsByStopId } of records) {
      stops.forEach(stop => assertStop(stop, eventsByStopId[stop.id]));
    }
  });
}

describe('after any steps', () => {
  it('the figures of a stop follow from its events', () =>
    checkEachStop((stop, events) => {
      const counted = events.filter(isCounted).length;
      const missingCount = stop.groupSize === null ? null : Math.max(stop.groupSize - counted, 0);

      expect([stop.counted, getMissingCount(stop)]).toEqual([counted, missingCount]);
    }));

  it('no guest counts twice at a stop', () =>
    checkEachStop((_, events) => {
      const guestIds = listCountedGuestIds(events);

      expect(guestIds).toEqual([...new Set(guestIds)]);
    }));

  it('at most one tour runs', () =>
    checkEachStep(({ records }) => {
      const runningRecords = records.filter(({ tour }) => tour.status === 'running');

      expect(runningRecords.length).toBeLessThanOrEqual(1);
    }));

  it('the schema has rejected no write', () =>
    checkEachStep(
      ({ isQueueEmpty }) => expect(isQueueEmpty).toBe(true),
      ({ isDiskFull }) => !isDiskFull,
    ));

  it('the database equals memory once the queue is empty', () =>
    checkEachStep(
      async ({ app, records }) => {
        const { recordsById } = app.getState().tours;
        const storedRecords = (await loadStoredRecords(app.services)).filter(
          ({ tour }) => tour.status === 'running' || tour.id in recordsById,
        );

        expect(new Set(storedRecords)).toEqual(new Set(records));
      },
      ({ isQueueEmpty }) => isQueueEmpty,
    ));

  it("every tour passes the backup's schema unchanged", () =>
    checkEachStep(({ records }) => {
      const json = JSON.parse(JSON.stringify(records));

      expect(json.map(record => parse(tourRecordSchema, record))).toEqual(records);
    }));

  it('a complete identified stop has seen every guest who takes part', () =>
    checkEachStep(
      ({ after: { guests, events } }) => {
        const participants = guests.filter(guest => guest.excusedStopIndex === null);

        expect(listCountedGuestIds(events).sort()).toEqual(participants.map(({ id }) => id).sort());
      },
      ({ after }) => after?.stop.mode === 'identified' && getStopStatus(after.stop) === 'complete',
    ));

  it.each([
    [
      'a guest added without a late joiner',
      (event, { events }) =>
        event.result === 'addedUnknown' &&
        events.findLast(({ source, result }) => source === 'lateJoiner' || result === 'new')
          ?.source !== 'lateJoiner',
    ],
    [
      'a rejoined guest',
      (event, { guests }) =>
        guests.some(guest => guest.id === event.guestId && guest.excusedStopIndex !== null),
    ],
  ])('%s never stands in for a missing one', (_, isOutsideGroup) =>
    checkEachStep(
      ({ before, after }) => expect(getShortfall(after)).toBe(getShortfall(before)),
      ({ before, newEvent }) =>
        newEvent !== null && before.stop.groupSize !== null && isOutsideGroup(newEvent, before),
    ),
  );

  it('Undo restores the exact state before an event', () =>
    checkEachStep(
      ({ app, before, step }) => {
        app.undoCount();

        expect(app.getRecord()).toEqual(before.record);
        // The later steps build on the event.
        runStep({ app }, step);
      },
      ({ newEvent }) => newEvent !== null,
    ));

  it('adding the same list again adds no guest', () =>
    checkEachStep(
      ({ app, after, step }) => {
        runStep({ app }, step);

        expect(app.getGuests()).toHaveLength(after.guests.length);
      },
      ({ after, step: [stepName] }) => after !== null && stepName === 'addGuests',
    ));
});
