import { createSqliteRepository } from '../../src/database/sqliteRepository';
import { getStopStatus } from '../../src/domain/stopFigures';
import { createAppStore } from '../../src/store/createAppStore';
import { selectCurrentStop, selectGuests, selectRunningRecord } from '../../src/store/selectors';
import { recordCount, undoCount } from '../../src/store/thunks/countThunks';
import { addGuests, setGuestExcused } from '../../src/store/thunks/guestThunks';
import { addPhoto } from '../../src/store/thunks/photoThunks';
import { countAgain, saveOpenStop, startCount } from '../../src/store/thunks/stopThunks';
import { launchApp, retryWrites } from '../../src/store/thunks/storageThunks';
import { finishRunningTour } from '../../src/store/thunks/tourThunks';
import { createFakeServices } from '../fakeServices';
import { createTestSqlDriver } from '../sqliteDriver';

const DEFAULT_STOP_SETUP = { name: '', direction: 'up', mode: 'simple', groupSize: null };

/** Resolves with a phone whose repository runs on real SQLite, through its `sqlDriver`. */
export async function createSqliteServices() {
  const sqlDriver = await createTestSqlDriver();
  return createFakeServices({ sqlDriver, repository: createSqliteRepository(sqlDriver) });
}

/** Launches the real store. A second call with the same `services` is a restart of the app. */
export async function launchStore(existingServices) {
  const services = existingServices ?? (await createSqliteServices());
  const { dispatch, getState } = createAppStore(services);
  await dispatch(launchApp());

  const app = {
    services,
    dispatch,
    getState,
    getRecord: () => selectRunningRecord(getState()),
    getTourId: () => app.getRecord().tour.id,
    getStop: () => selectCurrentStop(getState()),
    getEvents: () => app.getRecord().eventsByStopId[app.getStop().id],
    getFigures: () => formatFigures(app.getStop()),
    getStatus: () => getStopStatus(app.getStop()),
    getNotice: () => getState().counter.notice,
    getGuests: () => selectGuests(getState()),
    getGuest: nameOrKey =>
      app
        .getGuests()
        .find(({ name, keys }) => name === nameOrKey || keys.some(({ key }) => key === nameOrKey)),
    listPatterns: () => services.haptics.playPattern.mock.calls.flat(),

    startStop({ title = '', place = null, guests, ...stop } = {}) {
      if (guests !== undefined) {
        dispatch(addGuests(guests));
      }
      dispatch(startCount({ tour: { title, place }, stop: { ...DEFAULT_STOP_SETUP, ...stop } }));
    },
    startNextStop() {
      dispatch(saveOpenStop());
      dispatch(countAgain());
      services.haptics.playPattern.mockClear();
    },
    tapCounter(tapCount = 1) {
      for (let index = 0; index < tapCount; index += 1) {
        dispatch(recordCount({ source: 'tap' }));
      }
    },
    scanCodes: (...keys) =>
      keys.forEach(guestKey => dispatch(recordCount({ source: 'qr', guestKey }))),
    readCard: guestKey => dispatch(recordCount({ source: 'nfc', guestKey })),
    addLateJoiner: () => dispatch(recordCount({ source: 'lateJoiner' })),
    markPresent: name =>
      dispatch(recordCount({ source: 'manual', guestId: app.getGuest(name).id })),
    assignCode(guestKey, name, droppedKeys = []) {
      const assignment = { guestId: app.getGuest(name).id, droppedKeys };
      dispatch(recordCount({ source: 'qr', guestKey, assignment }));
    },
    excuseGuest: name => dispatch(setGuestExcused(app.getGuest(name).id, true)),
    rejoinGuest: name => dispatch(setGuestExcused(app.getGuest(name).id, false)),
    undoCount: () => dispatch(undoCount()),
    addPhoto(bytes) {
      const sourcePath = services.fileSystem.writeTemporaryFile(Uint8Array.from(bytes));
      return dispatch(addPhoto(app.getTourId(), sourcePath));
    },
    /** Returns the id of the finished tour. */
    finishTour() {
      const tourId = app.getTourId();
      dispatch(finishRunningTour());
      return tourId;
    },
    /** Runs a one-hour tour with a stop at 2/3, and resolves with its id once it is stored. */
    async archiveTour({ photos = [], ...setup } = {}) {
      app.startStop({ groupSize: 3, ...setup });
      app.tapCounter(2);
      for (const bytes of photos) {
        await app.addPhoto(bytes);
      }
      services.clock.advanceMinutes(60);
      const tourId = app.finishTour();
      await app.flushWrites();
      return tourId;
    },
    flushWrites: () => dispatch(retryWrites()),
    async restartApp() {
      await app.flushWrites();
      return launchStore(services);
    },
  };
  return app;
}

export async function launchCounter(setup) {
  const app = await launchStore();
  app.startStop(setup);
  await app.flushWrites();
  return app;
}

/** Opens the second stop of a tour whose baseline read `keys`. */
export async function launchAfterBaseline(keys) {
  const app = await launchCounter({ mode: 'identified', groupSize: keys.length });
  app.scanCodes(...keys);
  app.startNextStop();
  return app;
}

export function formatFigures({ counted, groupSize }) {
  return `${counted}/${groupSize ?? '-'}`;
}
