import { selectOpenCount } from '../../src/store/selectors';
import {
  countAgain,
  discardOpenStop,
  editOpenStop,
  reopenCurrentStop,
  saveOpenStop,
} from '../../src/store/thunks/stopThunks';
import { formatFigures, launchAfterBaseline, launchCounter, launchStore } from './launchStore';
import { loadStoredRecords } from './storedData';

async function loadStopFiguresByTour(app) {
  await app.flushWrites();
  const records = await loadStoredRecords(app.services);
  return records.map(record => record.stops.map(formatFigures));
}

describe('starting a count', () => {
  it('adds a stop to the running tour', async () => {
    const app = await launchCounter({ groupSize: 5 });
    app.dispatch(saveOpenStop());

    app.startStop({ groupSize: 6 });

    expect(await loadStopFiguresByTour(app)).toEqual([['0/5', '0/6']]);
  });

  it('twice makes one tour with one stop', async () => {
    const app = await launchStore();

    app.startStop({ groupSize: 5 });
    app.startStop({ groupSize: 5 });

    expect(await loadStopFiguresByTour(app)).toEqual([['0/5']]);
  });
});

describe('"Count again"', () => {
  it("takes the previous stop's setup without its name", async () => {
    const setup = { groupSize: 5, direction: 'down', mode: 'identified' };
    const app = await launchCounter({ ...setup, name: 'Pier' });
    app.dispatch(saveOpenStop());

    app.dispatch(countAgain());

    expect(app.getStop()).toMatchObject({ ...setup, name: '', index: 1 });
  });

  it("keeps the tour's details", async () => {
    const app = await launchCounter({ title: 'Fjord', place: 'Flåm' });

    app.startNextStop();

    expect(app.getRecord().tour).toMatchObject({ title: 'Fjord', place: 'Flåm' });
  });

  it('twice makes one stop', async () => {
    const app = await launchCounter({ groupSize: 5 });
    app.dispatch(saveOpenStop());

    app.dispatch(countAgain());
    app.dispatch(countAgain());

    expect(await loadStopFiguresByTour(app)).toEqual([['0/5', '0/5']]);
  });

  it('never starts a tour', async () => {
    const app = await launchStore();

    app.dispatch(countAgain());

    expect(await loadStopFiguresByTour(app)).toEqual([]);
  });
});

describe('an open stop', () => {
  it('continues at 31/48 after a restart', async () => {
    const app = await launchCounter({ groupSize: 48 });
    app.tapCounter(31);

    const restartedApp = await app.restartApp();

    expect(formatFigures(selectOpenCount(restartedApp.getState()).stop)).toBe('31/48');
  });

  it('can be discarded without the saved ones', async () => {
    const app = await launchAfterBaseline(['T1', 'T2']);
    app.scanCodes('T1');

    app.dispatch(discardOpenStop());
    app.dispatch(discardOpenStop());

    expect(await loadStopFiguresByTour(app)).toEqual([['2/2']]);
  });

  it('is discarded with the guests that it added', async () => {
    const app = await launchAfterBaseline(['T1']);
    app.scanCodes('X', 'X');

    app.dispatch(discardOpenStop());

    expect(app.getGuests()).toMatchObject([{ keys: [{ key: 'T1' }] }]);
  });
});

describe('saving a stop', () => {
  it('twice makes no second stop', async () => {
    const app = await launchCounter({ groupSize: 5 });
    app.tapCounter(4);

    app.dispatch(saveOpenStop());
    app.dispatch(saveOpenStop());

    expect(await loadStopFiguresByTour(app)).toEqual([['4/5']]);
  });

  it('with an over-count as its size passes that size on', async () => {
    const app = await launchCounter({ groupSize: 2 });
    app.tapCounter(3);

    app.dispatch(editOpenStop({ groupSize: 3 }));
    app.startNextStop();

    expect(await loadStopFiguresByTour(app)).toEqual([['3/3', '0/3']]);
  });

  it('can be taken back to count on', async () => {
    const app = await launchCounter({ groupSize: 5 });
    app.tapCounter(4);
    app.dispatch(saveOpenStop());

    app.dispatch(reopenCurrentStop());
    app.tapCounter();

    expect(await loadStopFiguresByTour(app)).toEqual([['5/5']]);
  });
});
