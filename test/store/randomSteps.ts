import fc from 'fast-check';
import { recordCount, resetCount } from '../../src/store/thunks/countThunks';
import { discardRunningTour } from '../../src/store/thunks/deletionThunks';
import {
  addGuests,
  deleteGuest,
  setGuestExcused,
  unmarkGuest,
} from '../../src/store/thunks/guestThunks';
import {
  countAgain,
  discardOpenStop,
  editOpenStop,
  reopenCurrentStop,
  saveOpenStop,
} from '../../src/store/thunks/stopThunks';
import { finishRunningTour, loadTour, resumeArchivedTour } from '../../src/store/thunks/tourThunks';
import { createEntry, createKeys } from '../domain/guestEntries';

// Few keys, names and sizes, so that duplicates, namesakes and completions are frequent.
const key = fc.constantFrom(...createKeys(5));
const name = fc.constantFrom('Ida', 'Jon', 'Kai');
const groupSize = fc.option(fc.integer({ min: 1, max: 4 }));
const mode = fc.constantFrom('identified', 'identified', 'identified', 'simple');
const source = fc.constantFrom('qr', 'qr', 'qr', 'nfc');
const index = fc.nat(5);

const guestListArbitrary = fc
  .uniqueArray(fc.tuple(name, key, fc.boolean()), {
    minLength: 1,
    maxLength: 3,
    selector: ([, guestKey]) => guestKey,
  })
  .map(rows =>
    rows.map(([guestName, guestKey, hasKey]) => createEntry(guestName, hasKey ? guestKey : '')),
  );

function defineStep(weight, parameters, run) {
  return { weight, parameters, run };
}

function defineThunkStep(weight, parameters, createThunk) {
  return defineStep(weight, parameters, ({ app }, values) => app.dispatch(createThunk(values)));
}

/** Defines a step on one of the running tour's guests. It does nothing without guests. */
function defineGuestStep(weight, parameters, createThunk) {
  return defineStep(weight, { ...parameters, index }, ({ app }, values) => {
    const guests = app.getGuests();
    if (guests.length > 0) {
      app.dispatch(createThunk(guests[values.index % guests.length], values));
    }
  });
}

const STEPS = {
  tap: defineThunkStep(3, { source: fc.constantFrom('tap', 'volume') }, recordCount),
  read: defineThunkStep(24, { source, guestKey: key }, recordCount),
  addLateJoiner: defineStep(3, {}, ({ app }) => app.addLateJoiner()),
  markPresent: defineGuestStep(3, {}, ({ id }) => recordCount({ source: 'manual', guestId: id })),
  unmarkGuest: defineGuestStep(2, {}, ({ id }) => unmarkGuest(id)),
  assignKey: defineGuestStep(4, { source, key, dropsKeys: fc.boolean() }, (guest, values) => {
    const droppedKeys = values.dropsKeys ? guest.keys.map(guestKey => guestKey.key) : [];
    const assignment = { guestId: guest.id, droppedKeys };
    return recordCount({ source: values.source, guestKey: values.key, assignment });
  }),
  excuseGuest: defineGuestStep(5, {}, ({ id }) => setGuestExcused(id, true)),
  rejoinGuest: defineGuestStep(2, {}, ({ id }) => setGuestExcused(id, false)),
  removeGuest: defineGuestStep(2, { lowersGroupSize: fc.boolean() }, (guest, values) =>
    deleteGuest({ guestId: guest.id, lowersGroupSize: values.lowersGroupSize }),
  ),
  addGuests: defineThunkStep(3, { entries: guestListArbitrary }, ({ entries }) =>
    addGuests(entries),
  ),
  editSize: defineThunkStep(2, { groupSize }, editOpenStop),
  editMode: defineThunkStep(1, { mode }, editOpenStop),
  undoCount: defineStep(6, {}, ({ app }) => app.undoCount()),
  resetCount: defineThunkStep(1, {}, resetCount),
  startStop: defineStep(8, { groupSize, mode }, ({ app }, setup) => app.startStop(setup)),
  startNextStop: defineStep(4, {}, ({ app }) => app.startNextStop()),
  countAgain: defineThunkStep(4, {}, countAgain),
  saveStop: defineThunkStep(1, {}, saveOpenStop),
  reopenStop: defineThunkStep(8, {}, reopenCurrentStop),
  discardStop: defineThunkStep(2, {}, discardOpenStop),
  endTour: defineThunkStep(1, { isDiscarded: fc.boolean() }, ({ isDiscarded }) =>
    isDiscarded ? discardRunningTour() : finishRunningTour(),
  ),
  resumeTour: defineStep(3, { index }, async ({ app }, values) => {
    const tourIds = await app.services.repository.listArchivedTourIds();
    if (tourIds.length > 0) {
      const { tour } = await app.dispatch(loadTour(tourIds[values.index % tourIds.length]));
      app.dispatch(resumeArchivedTour(tour.id));
    }
  }),
  moveClock: defineStep(2, { minutes: fc.integer({ min: -90, max: 90 }) }, ({ app }, values) =>
    app.services.clock.advanceMinutes(values.minutes),
  ),
  setDiskFull: defineStep(3, { isDiskFull: fc.boolean() }, (phone, { isDiskFull }) => {
    phone.isDiskFull = isDiskFull;
  }),
  restartApp: defineStep(2, {}, async phone => {
    phone.app = await phone.app.restartApp();
  }),
};

function createStepArbitrary(stepName) {
  return fc.tuple(fc.constant(stepName), fc.record(STEPS[stepName].parameters));
}

const anyStep = fc.oneof(
  ...Object.entries(STEPS).map(([stepName, { weight }]) => ({
    weight,
    arbitrary: createStepArbitrary(stepName),
  })),
);

export const stepsArbitrary = fc
  .tuple(createStepArbitrary('startStop'), fc.array(anyStep, { maxLength: 80, size: 'max' }))
  .map(([firstStep, laterSteps]) => [firstStep, ...laterSteps]);

export function runStep(phone, [stepName, values]) {
  return STEPS[stepName].run(phone, values);
}
