import { selectArchivedTours, selectTourRecord } from '../../src/store/selectors';
import { loadNextArchivePage } from '../../src/store/thunks/archiveThunks';
import { discardOpenStop } from '../../src/store/thunks/stopThunks';
import { resumeArchivedTour } from '../../src/store/thunks/tourThunks';
import { formatFigures, launchCounter, launchStore } from './launchStore';
import { loadStoredRecords } from './storedData';

function finishAfterMinutes(app, minutes) {
  app.services.clock.advanceMinutes(minutes);
  const tourId = app.finishTour();
  return selectTourRecord(app.getState(), tourId);
}

describe('finishing a tour', () => {
  it('archives it with its duration', async () => {
    const app = await launchCounter();

    const { tour } = finishAfterMinutes(app, 90);

    expect(tour).toMatchObject({
      status: 'archived',
      endedAt: Date.parse('2027-06-12T10:30+02:00'),
      durationSec: 5400,
    });
  });

  it('saves an open stop that has events', async () => {
    const app = await launchCounter();
    app.tapCounter(2);

    const { stops } = finishAfterMinutes(app, 5);

    expect(stops).toMatchObject([{ counted: 2, savedAt: Date.parse('2027-06-12T09:05+02:00') }]);
  });

  it('drops an empty open stop', async () => {
    const app = await launchCounter({ groupSize: 5 });
    app.tapCounter(5);
    app.startNextStop();

    const { stops } = finishAfterMinutes(app, 5);

    expect(stops.map(formatFigures)).toEqual(['5/5']);
  });

  it('works with no stops left', async () => {
    const app = await launchCounter();
    app.dispatch(discardOpenStop());

    const { tour } = finishAfterMinutes(app, 5);

    expect(tour.status).toBe('archived');
  });

  it('gives no negative duration after the clock was set back', async () => {
    const app = await launchCounter();

    const { tour } = finishAfterMinutes(app, -180);

    expect(tour.durationSec).toBe(0);
  });
});

describe('a tour run 09:00–10:00 that is resumed at 14:00', () => {
  let app;
  let tourId;

  beforeEach(async () => {
    app = await launchStore();
    tourId = await app.archiveTour();
    app.services.clock.advanceMinutes(240);
  });

  it('runs again', () => {
    app.dispatch(resumeArchivedTour(tourId));

    expect(app.getRecord().tour).toMatchObject({ id: tourId, status: 'running', endedAt: null });
  });

  it('lasts 2 h when it is finished at 15:00', () => {
    app.dispatch(resumeArchivedTour(tourId));

    const { tour } = finishAfterMinutes(app, 60);

    expect(tour.durationSec).toBe(7200);
  });

  it('keeps its first hour when the clock is set back', () => {
    app.dispatch(resumeArchivedTour(tourId));

    const { tour } = finishAfterMinutes(app, -30);

    expect(tour.durationSec).toBe(3600);
  });

  it('finishes the tour that runs by then, with its count', async () => {
    app.startStop();
    app.tapCounter(7);

    app.dispatch(resumeArchivedTour(tourId));
    await app.flushWrites();

    expect(await loadStoredRecords(app.services)).toMatchObject([
      { tour: { status: 'running' } },
      { tour: { status: 'archived' }, stops: [{ counted: 7 }] },
    ]);
  });
});

describe('the archive', () => {
  it('takes the final count from the last saved stop', async () => {
    const app = await launchCounter({ groupSize: 5 });
    app.tapCounter(5);
    app.startNextStop();
    app.tapCounter(4);
    app.startNextStop();

    app.finishTour();

    expect(selectArchivedTours(app.getState())).toMatchObject([
      { stopCount: 2, finalStop: { counted: 4, groupSize: 5 } },
    ]);
  });

  it('lists every tour once across its pages, newest first', async () => {
    const firstApp = await launchStore();
    const tourIds = [];
    for (let index = 0; index < 25; index += 1) {
      tourIds.unshift(await firstApp.archiveTour());
    }
    const app = await firstApp.restartApp();

    await app.dispatch(loadNextArchivePage());
    await app.dispatch(loadNextArchivePage());

    expect(selectArchivedTours(app.getState()).map(({ tour }) => tour.id)).toEqual(tourIds);
  });

  it('reports a page that cannot be read', async () => {
    const app = await launchStore();
    jest.spyOn(app.services.sqlDriver, 'queryRows').mockRejectedValue(new Error('SQLITE_IOERR'));

    await app.dispatch(loadNextArchivePage());

    expect(app.getState().archive.status).toBe('failed');
  });
});
