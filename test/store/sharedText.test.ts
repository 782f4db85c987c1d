import { prepareTourShare } from '../../src/store/thunks/shareThunks';
import { updateTourDetails } from '../../src/store/thunks/tourThunks';
import { createEntry } from '../domain/guestEntries';
import { launchAfterBaseline, launchCounter, launchStore } from './launchStore';
import { createShareOptions } from './shareOptions';

async function getSharedText(app, tourId = app.getTourId()) {
  const { text } = await app.dispatch(prepareTourShare(tourId, createShareOptions()));
  return text;
}

describe('the shared text', () => {
  it('describes the tour with each of its stops', async () => {
    const app = await launchCounter({ title: 'Fjord', place: 'Flåm', name: 'Pier', groupSize: 3 });
    app.tapCounter(3);
    app.startNextStop();
    app.tapCounter(2);
    app.dispatch(updateTourDetails(app.getTourId(), { rating: 4, notes: 'Calm sea' }));
    app.services.clock.advanceMinutes(120);

    const text = await getSharedText(app, app.finishTour());

    expect(text.split(/\n+/)).toEqual([
      'Fjord',
      expect.stringMatching(/12 June 2027.+09:00–11:00$/),
      expect.stringMatching(/^Duration: 2\sh$/),
      'Place: Flåm',
      'Rating: 😄',
      'Calm sea',
      'Pier – 09:00 – 3/3',
      'Stop 2 – 11:00 – 2/3',
    ]);
  });

  it.each([
    ['Flåm', 'Flåm'],
    [null, 'Tour, 12 June'],
  ])('titles an untitled tour with place=%s as "%s"', async (place, expectedTitle) => {
    const app = await launchCounter({ place });

    const text = await getSharedText(app);

    expect(text.split('\n')[0]).toBe(expectedTitle);
  });

  it('gives only the count of a stop without a size', async () => {
    const app = await launchCounter();
    app.tapCounter(7);

    expect(await getSharedText(app)).toMatch(/Stop 1 – 09:00 – 7$/);
  });

  it('marks an unverified stop', async () => {
    const app = await launchAfterBaseline(['T1']);
    app.tapCounter();

    expect(await getSharedText(app)).toContain('Stop 2 – 09:00 – 1/1 (not confirmed)');
  });

  it('holds nothing about a guest', async () => {
    const guests = [createEntry('Ingrid', 'KEY-1', 'Cabin 12'), createEntry('Jonas', 'KEY-2')];
    const app = await launchCounter({ mode: 'identified', guests });
    app.scanCodes('KEY-1', 'KEY-3');

    const text = await getSharedText(app, app.finishTour());

    expect(text).not.toMatch(/Ingrid|Jonas|KEY|Cabin/);
  });
});

describe('times', () => {
  it('stay as they happened when the phone changes time zone', async () => {
    const app = await launchStore();
    const tourId = await app.archiveTour();

    app.services.clock.setUtcOffset(-600);
    app.dispatch(updateTourDetails(tourId, { rating: 3 }));

    expect(await getSharedText(app, tourId)).toMatch(/12 June 2027.+09:00–10:00.+Stop 1 – 10:00/s);
  });

  it('are local to each stop of a tour that crosses time zones', async () => {
    const app = await launchCounter();
    app.startNextStop();

    app.services.clock.setUtcOffset(180);
    app.startNextStop();

    expect(await getSharedText(app)).toContain('Stop 1 – 09:00 – 0\nStop 2 – 10:00 – 0');
  });

  it('come with their date on a tour of several days', async () => {
    const app = await launchCounter();
    app.startNextStop();

    app.services.clock.advanceMinutes(24 * 60);
    app.startNextStop();

    expect(await getSharedText(app)).toContain('1 – 12 Jun, 09:00 – 0\nStop 2 – 13 Jun, 09:00');
  });
});

describe.each([
  `O'Neil's "best" \\ <b>&amp;`,
  '👨‍👩‍👧 🇳🇴 北京',
  '{{name}} {{place}}',
  '$t(share.title)',
  "$& $1 $$ $'",
  "'); DROP TABLE tours; -- ?",
  '007',
])('the typed text %s', text => {
  async function launchWithTextInEveryField() {
    const guests = [createEntry(text, text, text)];
    const setup = { title: text, place: text, name: text, mode: 'identified', guests };
    const app = await launchCounter(setup);
    app.scanCodes(text);
    app.dispatch(updateTourDetails(app.getTourId(), { notes: text }));
    return app.restartApp();
  }

  it('comes unchanged out of the database', async () => {
    const app = await launchWithTextInEveryField();

    expect({ ...app.getRecord(), events: app.getEvents() }).toMatchObject({
      tour: { title: text, place: text, notes: text },
      stops: [{ name: text }],
      guests: [{ name: text, note: text, keys: [{ key: text }] }],
      events: [{ guestKey: text }],
    });
  });

  it('comes unchanged out of the shared text', async () => {
    const app = await launchWithTextInEveryField();

    const [title, , , ...lines] = (await getSharedText(app)).split(/\n+/);

    expect([title, ...lines]).toEqual([text, `Place: ${text}`, text, `${text} – 09:00 – 1/1`]);
  });
});
