import { resetCount } from '../../src/store/thunks/countThunks';
import { saveOpenStop } from '../../src/store/thunks/stopThunks';
import { launchAfterBaseline, launchCounter } from './launchStore';

describe('the baseline', () => {
  it('is the first stop that has a read', async () => {
    const app = await launchCounter({ mode: 'identified' });
    app.tapCounter();
    app.startNextStop();

    app.scanCodes('T1');
    app.startNextStop();
    app.scanCodes('T1');

    expect(app.getRecord().stops.map(stop => stop.isBaseline)).toEqual([false, true, false]);
  });

  it('counts every key at its first read', async () => {
    const app = await launchCounter({ mode: 'identified', groupSize: 5 });

    app.scanCodes('T1', 'T2', 'T3');

    expect(app.getFigures()).toBe('3/5');
  });

  it('loses the guest of an undone read', async () => {
    const app = await launchCounter({ mode: 'identified' });
    app.scanCodes('T1', 'T2');

    app.undoCount();

    expect(app.getGuests()).toMatchObject([{ keys: [{ key: 'T1' }] }]);
  });

  it('keeps the guest of an undone duplicate', async () => {
    const app = await launchCounter({ mode: 'identified' });
    app.scanCodes('T1', 'T1');

    app.undoCount();

    expect(app.getGuests()).toHaveLength(1);
  });

  it.each([
    ['Reset', app => app.dispatch(resetCount())],
    ['undoing its last read', app => app.undoCount()],
  ])('is cleared with its guests by %s', async (_, clearReads) => {
    const app = await launchCounter({ mode: 'identified' });
    app.tapCounter();
    app.scanCodes('T1');

    clearReads(app);

    expect(app.getRecord()).toMatchObject({ stops: [{ isBaseline: false }], guests: [] });
  });

  it('keeps an added guest after Reset at a later stop', async () => {
    const app = await launchAfterBaseline(['T1']);
    app.scanCodes('X', 'X');
    app.dispatch(resetCount());

    app.scanCodes('X');

    expect(app.getFigures()).toBe('1/2');
  });
});

describe('a count that reaches the group size', () => {
  it('is complete when every known guest was read', async () => {
    const app = await launchAfterBaseline(['T1', 'T2']);

    app.scanCodes('T2', 'T1');

    expect(app.getStatus()).toBe('complete');
  });

  it('is unverified when a tap stands in for an unseen guest', async () => {
    const app = await launchAfterBaseline(['T1', 'T2']);
    app.scanCodes('T1');

    app.tapCounter();

    expect(app.getStatus()).toBe('unverified');
  });

  it('is unverified when taps stand in for every known guest', async () => {
    const app = await launchAfterBaseline(['T1', 'T2']);

    app.tapCounter(2);

    expect(app.getStatus()).toBe('unverified');
  });

  it.each([
    ['a tap', app => app.tapCounter()],
    ['a card', app => app.readCard('04A1B2C3')],
  ])('is unverified when the baseline mixes a ticket with %s', async (_, countSecondGuest) => {
    const app = await launchCounter({ mode: 'identified', groupSize: 2 });
    app.scanCodes('T1');

    countSecondGuest(app);

    expect(app.getStatus()).toBe('unverified');
  });

  it('vibrates with a warning when it is unverified', async () => {
    const app = await launchAfterBaseline(['T1', 'T2']);
    app.tapCounter();

    app.scanCodes('T1');

    expect(app.listPatterns()).toEqual(['tick', 'unverifiedCompletion']);
  });

  it('is still unverified when the saved stop is loaded again', async () => {
    const app = await launchAfterBaseline(['T1', 'T2']);
    app.tapCounter(2);
    app.dispatch(saveOpenStop());

    const restartedApp = await app.restartApp();

    expect(restartedApp.getStatus()).toBe('unverified');
  });
});
