import { strToU8 } from 'fflate';
import { deleteArchivedTour } from '../../src/store/thunks/deletionThunks';
import { addGuests, readGuestListFile } from '../../src/store/thunks/guestThunks';
import { removePhoto } from '../../src/store/thunks/photoThunks';
import { resumeArchivedTour } from '../../src/store/thunks/tourThunks';
import { readGuestList } from '../domain/guestEntries';
import { injectFaults } from './injectFaults';
import { formatFigures, launchStore } from './launchStore';
import { launchSampleSeason } from './sampleSeason';
import { exportBackup, listFilePaths, loadStoredRecords, restoreFile } from './storedData';

const ALPS = 'Alps archived: saved 2/3 from 2 events; 0 guests, 0 keys, 2 photos';
const BAY = 'Bay running: open 1/3 from 1 events; 1 guests, 1 keys, 1 photos';
const FINISHED_BAY = 'Bay archived: saved 1/3 from 1 events; 1 guests, 1 keys, 1 photos';
const FJORD =
  'Fjord archived: saved 1/1 from 2 events, saved 3/3 from 5 events; 3 guests, 2 keys, 2 photos';
const GLACIER = 'Glacier archived: saved 2/3 from 2 events; 0 guests, 0 keys, 1 photos';
const HARBOUR = 'Harbour archived: saved 3/5 from 3 events; 0 guests, 0 keys, 0 photos';

let backup;

/** Each action starts from ALPS and BAY. `commits` holds the stored tours after each commit. */
const ACTIONS = {
  count: {
    runAction: app => app.scanCodes('T2', 'T3'),
    commits: [
      [ALPS, 'Bay running: open 2/3 from 2 events; 2 guests, 2 keys, 1 photos'],
      [ALPS, 'Bay running: open 3/3 from 3 events; 3 guests, 3 keys, 1 photos'],
    ],
  },
  save: {
    runAction: app => app.startNextStop(),
    commits: [
      [ALPS, 'Bay running: saved 1/3 from 1 events; 1 guests, 1 keys, 1 photos'],
      [
        ALPS,
        'Bay running: saved 1/3 from 1 events, open 0/3 from 0 events; 1 guests, 1 keys, 1 photos',
      ],
    ],
  },
  finish: { runAction: app => app.finishTour(), commits: [[ALPS, FINISHED_BAY]] },
  resume: {
    runAction: (app, archivedTourId) => app.dispatch(resumeArchivedTour(archivedTourId)),
    commits: [
      [ALPS, FINISHED_BAY],
      ['Alps running: saved 2/3 from 2 events; 0 guests, 0 keys, 2 photos', FINISHED_BAY],
    ],
  },
  delete: {
    async runAction(app, archivedTourId) {
      await app.dispatch(deleteArchivedTour(archivedTourId));
      jest.advanceTimersByTime(5000);
    },
    commits: [[BAY], [BAY]],
  },
  'add a photo': {
    runAction: app => app.addPhoto([4]),
    commits: [[ALPS, 'Bay running: open 1/3 from 1 events; 1 guests, 1 keys, 2 photos']],
  },
  'remove a photo': {
    runAction: app => app.dispatch(removePhoto(app.getRecord().photos[0])),
    commits: [[ALPS, 'Bay running: open 1/3 from 1 events; 1 guests, 1 keys, 0 photos']],
  },
  import: {
    async runAction({ dispatch, services }) {
      const bytes = strToU8('Name,Ticket\nIda,T2\nJon,T3\nKai,T4');
      const file = services.filePicker.setPickedFile({ name: 'guests.csv', bytes });
      dispatch(addGuests(readGuestList(await dispatch(readGuestListFile(file))).entries));
    },
    commits: [[ALPS, 'Bay running: open 1/4 from 1 events; 4 guests, 4 keys, 1 photos']],
  },
  'back up': { runAction: exportBackup, commits: [[ALPS, BAY]] },
  restore: {
    runAction: app => restoreFile(app, backup),
    commits: [
      [ALPS, BAY, HARBOUR],
      [ALPS, BAY, GLACIER, HARBOUR],
      [ALPS, BAY, FJORD, GLACIER, HARBOUR],
    ],
  },
};

function describeRecord({ tour, stops, eventsByStopId, guests, photos }) {
  const stopTexts = stops.map(stop => {
    const state = stop.savedAt === null ? 'open' : 'saved';
    return `${state} ${formatFigures(stop)} from ${eventsByStopId[stop.id].length} events`;
  });
  const keyCount = guests.flatMap(guest => guest.keys).length;
  const countsText = `${guests.length} guests, ${keyCount} keys, ${photos.length} photos`;
  return `${tour.title} ${tour.status}: ${stopTexts.join(', ')}; ${countsText}`;
}

/** Runs the action with faults, retries the write queue, restarts and reads what is stored. */
async function runTrial(runAction, isFailing) {
  const app = await launchStore();
  const archivedTourId = await app.archiveTour({ title: 'Alps', photos: [[1], [2]] });
  app.startStop({ title: 'Bay', mode: 'identified', groupSize: 3 });
  app.scanCodes('T1');
  await app.addPhoto([3]);
  await app.flushWrites();

  const removeFaults = injectFaults(app.services, isFailing);
  const [{ status, value }] = await Promise.allSettled([runAction(app, archivedTourId)]);
  await app.flushWrites();
  const counts = removeFaults();

  await launchStore(app.services);
  const records = await loadStoredRecords(app.services);
  return {
    ...counts,
    isFailureReported: status === 'rejected' || ['failed', 'unreadable'].includes(value),
    tours: records.map(describeRecord).sort(),
    filePaths: new Set(listFilePaths(app.services)),
    photoPaths: new Set(
      records.flatMap(({ photos }) => photos.map(({ filePath }) => `/documents/${filePath}`)),
    ),
  };
}

beforeAll(async () => {
  backup = await exportBackup(await launchSampleSeason());
  jest.useFakeTimers();
});

describe.each(Object.entries(ACTIONS))('%s', (_, { runAction, commits }) => {
  const failureTrials = [];
  const killTrials = [];
  let faultlessTrial;

  beforeAll(async () => {
    faultlessTrial = await runTrial(runAction, () => false);
    for (let faultIndex = 0; faultIndex < faultlessTrial.operationCount; faultIndex += 1) {
      failureTrials.push(await runTrial(runAction, index => index === faultIndex));
      killTrials.push(await runTrial(runAction, index => index >= faultIndex));
    }
  });

  it('is stored without a fault', () => {
    expect(faultlessTrial).toMatchObject({ commitCount: commits.length, tours: commits.at(-1) });
  });

  it('is stored after any one failure that it does not report', () => {
    const trials = failureTrials.filter(trial => !trial.isFailureReported);

    expect(trials.map(trial => trial.tours)).toEqual(trials.map(() => commits.at(-1)));
  });

  describe.each([
    ['any one operation fails', failureTrials],
    ['the app is killed before any operation', killTrials],
  ])('when %s', (_, trials) => {
    it('keeps exactly what was committed', () => {
      const states = [[ALPS, BAY], ...commits];

      expect(trials.map(trial => trial.tours)).toEqual(
        trials.map(trial => states[trial.commitCount]),
      );
    });

    it('leaves exactly the files of the stored photos', () => {
      expect(trials.map(trial => trial.filePaths)).toEqual(trials.map(trial => trial.photoPaths));
    });
  });
});
