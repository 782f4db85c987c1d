import { updateGuestDetails } from '../../src/store/thunks/guestThunks';
import { editOpenStop } from '../../src/store/thunks/stopThunks';
import { createKeys } from '../domain/guestEntries';
import { launchAfterBaseline, launchCounter } from './launchStore';

describe('a key that is counted at this stop', () => {
  it('does not count again', async () => {
    const app = await launchCounter({ mode: 'identified', groupSize: 5 });
    app.readCard('04A1B2C3');

    app.readCard('04:a1:b2:c3');

    expect(app.getFigures()).toBe('1/5');
  });

  it('buzzes instead of completing again', async () => {
    const app = await launchAfterBaseline(['T1']);

    app.scanCodes('T1', 'T1');

    expect(app.listPatterns()).toEqual(['completion', 'duplicate']);
  });

  it('says when that guest was counted', async () => {
    const app = await launchCounter({ mode: 'identified' });
    app.scanCodes('T1');
    app.services.clock.advanceMinutes(5);

    app.scanCodes('T1');

    expect(app.getNotice()).toMatchObject({
      type: 'duplicate',
      countedAt: Date.parse('2027-06-12T09:00+02:00'),
    });
  });
});

describe('an unknown key', () => {
  async function launchAt47Of48() {
    const app = await launchAfterBaseline(createKeys(48));
    app.scanCodes(...createKeys(47));
    return app;
  }

  it('does not count at its first read', async () => {
    const app = await launchAt47Of48();

    app.scanCodes('X');

    expect(app.getFigures()).toBe('47/48');
  });

  it('gives 48/49 when read twice at 47/48', async () => {
    const app = await launchAt47Of48();

    app.scanCodes('X', 'X');

    expect(app.getFigures()).toBe('48/49');
  });

  it('does not complete the group when read twice at 47/48', async () => {
    const app = await launchAt47Of48();

    app.scanCodes('X', 'X');

    expect(app.listPatterns().slice(47)).toEqual(['unknown', 'tick']);
  });

  it('is a duplicate at its third read', async () => {
    const app = await launchAfterBaseline(['T1']);

    app.scanCodes('X', 'T1', 'X', 'X');

    const results = app.getEvents().map(event => event.result);
    expect(results).toEqual(['unknown', 'new', 'addedUnknown', 'duplicate']);
  });

  it('creates a guest who joined late', async () => {
    const app = await launchAfterBaseline(['T1']);

    app.scanCodes('X', 'X');

    expect(app.getGuest('X').joinedLate).toBe(true);
  });

  it('is not added by one read at each of two stops', async () => {
    const app = await launchAfterBaseline(['T1']);
    app.scanCodes('X');
    app.startNextStop();

    app.scanCodes('X');

    expect(app.getFigures()).toBe('0/1');
  });

  it('is known at the stop after it was added', async () => {
    const app = await launchAfterBaseline(['T1']);
    app.scanCodes('X', 'X');
    app.startNextStop();

    app.scanCodes('X');

    expect(app.getFigures()).toBe('1/2');
  });

  it('gives no size to a stop without one', async () => {
    const app = await launchAfterBaseline(['T1']);
    app.dispatch(editOpenStop({ groupSize: null }));

    app.scanCodes('X', 'X');

    expect(app.getFigures()).toBe('1/-');
  });

  it('completes a group that was complete before it was added', async () => {
    const app = await launchAfterBaseline(['T1']);

    app.scanCodes('T1', 'X', 'X');

    expect(app.listPatterns()).toEqual(['completion', 'unknown', 'completion']);
  });

  it('raises the size only for the guests that no late joiner covers', async () => {
    const app = await launchAt47Of48();
    app.addLateJoiner();
    app.addLateJoiner();

    app.scanCodes('X', 'X', 'Y', 'Y', 'Z', 'Z');

    expect(app.getFigures()).toBe('50/51');
  });

  it('raises the size when somebody was counted since the late joiner', async () => {
    const app = await launchAt47Of48();
    app.addLateJoiner();
    app.tapCounter();

    app.scanCodes('X', 'X');

    expect(app.getFigures()).toBe('49/50');
  });

  it('leaves no guest behind when its addition is undone', async () => {
    const app = await launchAfterBaseline(['T1']);
    app.scanCodes('X', 'X');

    app.undoCount();

    expect(app.getGuests()).toHaveLength(1);
  });
});

describe('a read that cannot count', () => {
  it('stores no event for a random UID', async () => {
    const app = await launchCounter({ mode: 'identified' });

    app.readCard('08A1B2C3');

    expect(app.getEvents()).toEqual([]);
  });

  it('says why it was refused', async () => {
    const app = await launchCounter({ mode: 'identified' });

    app.scanCodes(' \n');

    expect(app.getNotice()).toEqual({ type: 'rejected', rejection: 'empty' });
  });

  it('stores no event in simple mode', async () => {
    const app = await launchCounter({ mode: 'simple' });

    app.scanCodes('T1');

    expect(app.getEvents()).toEqual([]);
  });
});

describe('the result banner', () => {
  it.each([
    ['the stop is renamed', () => editOpenStop({ name: 'Pier' })],
    ['a guest is named', app => updateGuestDetails(app.getGuest('T1').id, { name: 'Ida' })],
  ])('stays when %s', async (_, createThunk) => {
    const app = await launchAfterBaseline(['T1']);
    app.scanCodes('X');

    app.dispatch(createThunk(app));

    expect(app.getNotice()).toEqual({ type: 'unknown', guestKey: { key: 'X', kind: 'qr' } });
  });

  it.each([
    ['event', app => app.tapCounter()],
    ['stop', app => app.startNextStop()],
  ])('is cleared by the next %s', async (_, advanceCount) => {
    const app = await launchAfterBaseline(['T1']);
    app.scanCodes('X');

    advanceCount(app);

    expect(app.getNotice()).toBeNull();
  });
});
