import { recordCount, resetCount } from '../../src/store/thunks/countThunks';
import { editOpenStop, reopenCurrentStop, saveOpenStop } from '../../src/store/thunks/stopThunks';
import { formatFigures, launchCounter } from './launchStore';

describe('counting', () => {
  it.each(['tap', 'volume'])('counts one guest per %s', async source => {
    const app = await launchCounter({ groupSize: 5 });

    app.dispatch(recordCount({ source }));
    app.dispatch(recordCount({ source }));

    expect(app.getFigures()).toBe('2/5');
  });

  it('ignores a tap after the stop is saved', async () => {
    const app = await launchCounter({ groupSize: 5 });
    app.dispatch(saveOpenStop());

    app.tapCounter();

    expect(app.getFigures()).toBe('0/5');
  });

  it('counts past 999', async () => {
    const app = await launchCounter({ groupSize: 999 });

    app.tapCounter(1001);

    expect(app.getFigures()).toBe('1001/999');
  });
});

describe('vibration', () => {
  it('tells a count from completion from an over-count', async () => {
    const app = await launchCounter({ groupSize: 3 });

    app.tapCounter(5);

    expect(app.listPatterns()).toEqual(['tick', 'tick', 'completion', 'overCount', 'overCount']);
  });

  it('only ticks without a group size', async () => {
    const app = await launchCounter();

    app.tapCounter(2);

    expect(app.listPatterns()).toEqual(['tick', 'tick']);
  });

  it.each([
    ['Undo', app => app.undoCount()],
    ['Reset', app => app.dispatch(resetCount())],
    ['a late joiner', app => app.addLateJoiner()],
    ['a larger typed size', app => app.dispatch(editOpenStop({ groupSize: 2 }))],
  ])('completes again after %s', async (_, rearmCompletion) => {
    const app = await launchCounter({ groupSize: 1 });
    app.tapCounter();
    rearmCompletion(app);

    app.tapCounter();

    expect(app.listPatterns()).toEqual(['completion', 'completion']);
  });

  it.each([
    ['Undo', app => app.undoCount()],
    ['a late joiner', app => app.addLateJoiner()],
    ['a size edit', app => app.dispatch(editOpenStop({ groupSize: 2 }))],
  ])('does not complete when %s removes an over-count', async (_, removeOverCount) => {
    const app = await launchCounter({ groupSize: 1 });
    app.tapCounter(2);

    removeOverCount(app);

    expect(app.listPatterns()).toEqual(['completion', 'overCount']);
  });

  it('does not complete again when a complete stop is reopened', async () => {
    const app = await launchCounter({ groupSize: 1 });
    app.tapCounter();
    app.dispatch(saveOpenStop());

    app.dispatch(reopenCurrentStop());

    expect(app.listPatterns()).toEqual(['completion']);
  });
});

describe('a late joiner', () => {
  it.each([
    [48, '1/49'],
    [999, '1/1000'],
  ])('raises only the size of a group of %i', async (groupSize, expectedFigures) => {
    const app = await launchCounter({ groupSize });
    app.tapCounter();

    app.addLateJoiner();

    expect(app.getFigures()).toBe(expectedFigures);
  });

  it('is stored as an event with the result unknown', async () => {
    const app = await launchCounter({ groupSize: 48 });

    app.addLateJoiner();

    expect(app.getEvents()).toMatchObject([{ source: 'lateJoiner', result: 'unknown' }]);
  });

  it('is reported', async () => {
    const app = await launchCounter({ groupSize: 48 });

    app.addLateJoiner();

    expect(app.getNotice()).toEqual({ type: 'lateJoiner' });
  });

  it('is ignored without a group size', async () => {
    const app = await launchCounter();

    app.addLateJoiner();

    expect(app.getEvents()).toEqual([]);
  });
});

describe('Undo', () => {
  it('removes the newest event although the clock was set back', async () => {
    const app = await launchCounter({ groupSize: 48 });
    app.tapCounter();
    app.services.clock.advanceMinutes(-60);
    app.addLateJoiner();

    app.undoCount();

    expect(app.getFigures()).toBe('1/48');
  });

  it('says what it removed', async () => {
    const app = await launchCounter({ mode: 'identified' });
    app.scanCodes('T1', 'T1');

    app.undoCount();

    expect(app.getNotice()).toMatchObject({ type: 'undone', event: { result: 'duplicate' } });
  });

  it('never reaches into the previous stop', async () => {
    const app = await launchCounter({ groupSize: 5 });
    app.tapCounter(3);
    app.startNextStop();

    app.undoCount();

    expect(app.getRecord().stops.map(formatFigures)).toEqual(['3/5', '0/5']);
  });

  it.each([30, 49])('keeps a size of %i that was typed after the event', async groupSize => {
    const app = await launchCounter({ groupSize: 48 });
    app.addLateJoiner();
    app.dispatch(editOpenStop({ groupSize }));

    app.undoCount();

    expect(app.getStop().groupSize).toBe(groupSize);
  });

  it('still lowers the size after the stop was renamed', async () => {
    const app = await launchCounter({ groupSize: 48 });
    app.addLateJoiner();
    app.dispatch(editOpenStop({ name: 'Pier' }));

    app.undoCount();

    expect(app.getFigures()).toBe('0/48');
  });
});

describe('Reset', () => {
  it('never lowers the group size', async () => {
    const app = await launchCounter({ groupSize: 48 });
    app.addLateJoiner();
    app.tapCounter(2);

    app.dispatch(resetCount());

    expect(app.getFigures()).toBe('0/49');
  });

  it('clears only the open stop', async () => {
    const app = await launchCounter({ groupSize: 5 });
    app.tapCounter(3);
    app.startNextStop();
    app.tapCounter(2);

    app.dispatch(resetCount());

    expect(app.getRecord().stops.map(formatFigures)).toEqual(['3/5', '0/5']);
  });
});

describe('editing the open stop', () => {
  it.each([{ name: 'Pier' }, { groupSize: 12 }, { direction: 'down' }, { mode: 'identified' }])(
    'applies %j without losing the count',
    async edit => {
      const app = await launchCounter({ groupSize: 5 });
      app.tapCounter(2);

      app.dispatch(editOpenStop(edit));

      expect(app.getStop()).toMatchObject({ ...edit, counted: 2 });
    },
  );

  it('keeps the mode after the first read', async () => {
    const app = await launchCounter({ mode: 'identified' });
    app.scanCodes('T1');

    app.dispatch(editOpenStop({ mode: 'simple' }));

    expect(app.getStop().mode).toBe('identified');
  });
});
