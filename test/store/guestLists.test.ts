import { strToU8 } from 'fflate';
import { resetCount } from '../../src/store/thunks/countThunks';
import { addGuests, readGuestListFile } from '../../src/store/thunks/guestThunks';
import { createEntry, createKeys, THREE_GUESTS } from '../domain/guestEntries';
import { launchAfterBaseline, launchCounter, launchStore } from './launchStore';
import { listFilePaths } from './storedData';

describe('a list added before the first read', () => {
  it('makes no stop the baseline', async () => {
    const app = await launchCounter({ mode: 'identified', guests: THREE_GUESTS });

    app.scanCodes('T1');

    expect(app.getStop()).toMatchObject({ counted: 1, isBaseline: false });
  });

  it('makes an unlisted key unknown at the first stop', async () => {
    const app = await launchCounter({ mode: 'identified', guests: THREE_GUESTS });

    app.scanCodes('X');

    expect(app.getEvents()).toMatchObject([{ result: 'unknown' }]);
  });
});

describe('adding a list', () => {
  it.each([
    [null, 3],
    [2, 3],
    [10, 10],
  ])('of three guests takes a size of %s to %i', async (groupSize, expectedGroupSize) => {
    const app = await launchCounter({ mode: 'identified', groupSize });

    app.dispatch(addGuests(THREE_GUESTS));

    expect(app.getStop().groupSize).toBe(expectedGroupSize);
  });

  it('leaves a guest who sits out outside the size', async () => {
    const app = await launchCounter({ mode: 'identified', guests: THREE_GUESTS });
    app.excuseGuest('Kai');

    app.dispatch(addGuests([...THREE_GUESTS, createEntry('Liv')]));

    expect(app.getFigures()).toBe('0/3');
  });

  it.each([
    ['with keys', THREE_GUESTS],
    ['of namesakes', ['Ida', 'Ida', 'Jon'].map(name => createEntry(name))],
    ['with some keys', [createEntry('Ida'), createEntry('Ida', 'T2'), createEntry('Jon')]],
  ])('%s twice does not double the group', async (_, guests) => {
    const app = await launchCounter({ mode: 'identified', guests });

    app.dispatch(addGuests(guests));

    expect(app.getGuests()).toMatchObject(guests);
  });

  it.each([
    ['the second occurrence of a name', [createEntry('IDA'), createEntry('Ida')]],
    ['a namesake with another ticket', [createEntry('Ida', 'T9')]],
  ])('adds %s as a separate guest', async (_, entries) => {
    const app = await launchCounter({ mode: 'identified', guests: [createEntry('Ida', 'T1')] });

    app.dispatch(addGuests(entries));

    expect(app.getFigures()).toBe('0/2');
  });

  it('names the guests that were read before', async () => {
    const app = await launchAfterBaseline(['T2', 'T1']);

    app.dispatch(addGuests(THREE_GUESTS));

    expect(app.getGuests().map(guest => guest.name)).toEqual(['Jon', 'Ida', 'Kai']);
  });

  it('gives a key to a guest who was listed by name', async () => {
    const app = await launchCounter({ mode: 'identified', guests: [createEntry('Ida')] });

    app.dispatch(addGuests([createEntry('Ida', 'T1', 'Cabin 12')]));

    expect(app.getGuests()).toMatchObject([createEntry('Ida', 'T1', 'Cabin 12')]);
  });

  it('protects its guests from a Reset at the baseline', async () => {
    const app = await launchCounter({ mode: 'identified' });
    app.scanCodes('T1', 'X');
    app.dispatch(addGuests(THREE_GUESTS));

    app.dispatch(resetCount());

    expect(app.getGuests()).toMatchObject(THREE_GUESTS);
  });

  it('stores 999 guests', async () => {
    const guests = createKeys(999).map(key => createEntry(`Holder of ${key}`, key));
    const app = await launchCounter({ mode: 'identified', guests });

    const restartedApp = await app.restartApp();

    expect(restartedApp.getGuests()).toHaveLength(999);
  });
});

describe('reading a list file', () => {
  async function pickFile(bytes) {
    const app = await launchStore();
    return { app, file: app.services.filePicker.setPickedFile({ name: 'guests.csv', bytes }) };
  }

  it('accepts 1 MB', async () => {
    const { app, file } = await pickFile(strToU8('x'.repeat(1_048_576)));

    const text = await app.dispatch(readGuestListFile(file));

    expect(text).toHaveLength(1_048_576);
  });

  it.each([1_048_577, null])('refuses more than 1 MB reported as sizeBytes=%s', async sizeBytes => {
    const { app, file } = await pickFile(new Uint8Array(1_048_577));

    const result = app.dispatch(readGuestListFile({ ...file, sizeBytes }));

    await expect(result).rejects.toMatchObject({ code: 'tooLarge' });
  });

  it.each(['Ida', '%PDF-1.7'])('leaves no copy of a file that holds %s', async content => {
    const { app, file } = await pickFile(strToU8(content));

    await Promise.allSettled([app.dispatch(readGuestListFile(file))]);

    expect(listFilePaths(app.services)).toEqual([]);
  });
});
