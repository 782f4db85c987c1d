import { listAttendance } from '../../src/domain/attendance';
import { selectOpenCount } from '../../src/store/selectors';
import { deleteGuest, unmarkGuest } from '../../src/store/thunks/guestThunks';
import { countAgain, discardOpenStop, reopenCurrentStop } from '../../src/store/thunks/stopThunks';
import { THREE_GUESTS } from '../domain/guestEntries';
import { launchCounter } from './launchStore';

let app;

beforeEach(async () => {
  app = await launchCounter({ mode: 'identified', guests: THREE_GUESTS });
});

function removeGuest(name, lowersGroupSize) {
  app.dispatch(deleteGuest({ guestId: app.getGuest(name).id, lowersGroupSize }));
}

describe('"Here"', () => {
  it('completes a roll call without any read', () => {
    ['Ida', 'Jon', 'Kai'].forEach(app.markPresent);

    expect(app.getStatus()).toBe('complete');
  });

  it('makes a later read of that guest a duplicate', () => {
    app.markPresent('Ida');

    app.scanCodes('T1');

    expect(app.getEvents()).toMatchObject([{ result: 'new' }, { result: 'duplicate' }]);
  });

  it('can be taken back after other guests were counted', () => {
    app.markPresent('Ida');
    app.scanCodes('T2');

    app.dispatch(unmarkGuest(app.getGuest('Ida').id));

    expect(app.getFigures()).toBe('1/3');
  });
});

describe('assigning an unknown key', () => {
  beforeEach(() => app.scanCodes('X'));

  it('counts a missing guest with no size change', () => {
    app.assignCode('X', 'Ida');

    expect(app.getFigures()).toBe('1/3');
  });

  it('does not count a guest who is here again', () => {
    app.scanCodes('T1');

    app.assignCode('X', 'Ida');

    expect(app.getFigures()).toBe('1/3');
  });

  it('links a second code to a guest who is here', () => {
    app.scanCodes('T1');

    app.assignCode('X', 'Ida');

    expect(app.getGuest('Ida').keys).toMatchObject([{ key: 'T1' }, { key: 'X' }]);
  });

  it('makes a dropped key unknown', () => {
    app.assignCode('X', 'Ida', ['T1']);

    app.scanCodes('T1');

    expect(app.getNotice().type).toBe('unknown');
  });

  it('gives the dropped key back on Undo', () => {
    app.assignCode('X', 'Ida', ['T1']);

    app.undoCount();

    expect(app.getGuest('Ida').keys).toEqual([{ key: 'T1', kind: 'qr' }]);
  });

  it("never takes another guest's key", () => {
    app.assignCode('T2', 'Ida');

    expect(app.getGuests()).toMatchObject(THREE_GUESTS);
  });
});

describe('sitting out', () => {
  it('lowers the size once', () => {
    app.excuseGuest('Kai');
    app.excuseGuest('Kai');

    expect(app.getFigures()).toBe('0/2');
  });

  it('is refused for a guest who is counted', () => {
    app.scanCodes('T3');

    app.excuseGuest('Kai');

    expect(app.getFigures()).toBe('1/3');
  });

  it('lets the others complete the next stop', () => {
    app.excuseGuest('Kai');
    app.startNextStop();

    app.scanCodes('T1', 'T2');

    expect(app.getStatus()).toBe('complete');
  });

  it('stays visible at the next stop', () => {
    app.excuseGuest('Kai');
    app.startNextStop();
    app.scanCodes('T1');

    const attendance = listAttendance(selectOpenCount(app.getState()));

    expect(attendance.map(entry => entry.status)).toEqual(['present', 'missing', 'excused']);
  });

  it('ends with Rejoin, which raises the size once', () => {
    app.excuseGuest('Kai');
    app.startNextStop();

    app.rejoinGuest('Kai');
    app.rejoinGuest('Kai');

    expect(app.getFigures()).toBe('0/3');
  });

  it('never lets a guest who comes anyway stand in for a missing one', () => {
    app.excuseGuest('Kai');

    app.scanCodes('T1', 'T3');

    expect(app.getFigures()).toBe('2/3');
  });

  it('ends when its stop is discarded', () => {
    app.startNextStop();
    app.excuseGuest('Kai');

    app.dispatch(discardOpenStop());
    app.dispatch(countAgain());

    expect(app.getStop()).toMatchObject({ groupSize: 3, unseenGuestCount: 3 });
  });

  it('keeps a guest in the size who rejoined at a discarded stop', () => {
    app.excuseGuest('Kai');
    app.startNextStop();
    app.rejoinGuest('Kai');

    app.dispatch(discardOpenStop());
    app.dispatch(countAgain());

    expect(app.getFigures()).toBe('0/3');
  });
});

describe('removing a guest', () => {
  it.each([
    [true, '1/2'],
    [false, '1/3'],
  ])('who is counted, with lowersGroupSize=%s, gives %s', (lowersGroupSize, expectedFigures) => {
    app.scanCodes('T1', 'T2');

    removeGuest('Ida', lowersGroupSize);

    expect(app.getFigures()).toBe(expectedFigures);
  });

  it('does not let their key count twice at a reopened stop', () => {
    app.scanCodes('T1', 'T2');
    app.startNextStop();
    removeGuest('Ida', false);
    app.dispatch(discardOpenStop());
    app.dispatch(reopenCurrentStop());

    app.scanCodes('T1', 'T1');

    expect(app.getStop().counted).toBe(2);
  });

  it('who sits out does not lower the size again', () => {
    app.excuseGuest('Kai');

    removeGuest('Kai', true);

    expect(app.getFigures()).toBe('0/2');
  });
});

describe('a saved stop', () => {
  it('names who was missing', () => {
    app.scanCodes('T1');
    app.excuseGuest('Kai');

    app.startNextStop();

    expect(app.getRecord().stops[0].missingGuestIds).toEqual([app.getGuest('Jon').id]);
  });

  it('keeps its figures when the group changes later', () => {
    app.scanCodes('T1', 'T2');
    app.startNextStop();
    const [savedStop] = app.getRecord().stops;

    removeGuest('Ida', true);
    app.excuseGuest('Kai');
    app.scanCodes('X', 'X');

    expect(app.getRecord().stops[0]).toEqual({ ...savedStop, counted: 2, groupSize: 3 });
  });
});
