import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { inspectBackup } from '../../src/store/thunks/backupThunks';
import { launchStore } from './launchStore';
import { launchSampleSeason } from './sampleSeason';
import { exportBackup, listFilePaths, loadStoredRecords, restoreFile } from './storedData';

let backup;
let app;

beforeAll(async () => {
  backup = await exportBackup(await launchSampleSeason());
});

beforeEach(async () => {
  app = await launchStore();
  await app.archiveTour({ title: 'City', photos: [[9]] });
});

function editZip(editEntries) {
  const entries = unzipSync(backup.bytes);
  editEntries(entries);
  return { name: backup.name, bytes: zipSync(entries) };
}

function readJson(entryName) {
  return JSON.parse(strFromU8(unzipSync(backup.bytes)[entryName]));
}

function editJson(entryName, editValue) {
  const value = readJson(entryName);
  editValue(value);
  return editZip(entries => (entries[entryName] = strToU8(JSON.stringify(value))));
}

function getTourEntryName(index) {
  return `tours/${readJson('manifest.json').tourIds.at(index)}.json`;
}

/** Damages the last tour, so that a restore which validates too late has written the others. */
function editLastTour(editRecord) {
  return editJson(getTourEntryName(-1), editRecord);
}

const FOREIGN_FILES = {
  'a text file': () => ({ name: 'guests.csv', bytes: strToU8('Name,Ticket') }),
  'a zip without a manifest': () => editZip(entries => delete entries['manifest.json']),
  "another app's manifest": () => editJson('manifest.json', json => (json.format = 'other')),
};

const DAMAGED_FILES = {
  'an empty zip file': () => ({ name: backup.name, bytes: new Uint8Array() }),
  'a truncated zip': () => ({ name: backup.name, bytes: backup.bytes.slice(0, -100) }),
  'a zip entry outside its directory': () =>
    editZip(entries => (entries['../../../documents/x'] = strToU8('x'))),
  'a tour id that is a path': () => editJson('manifest.json', json => json.tourIds.push('../x')),
  'a repeated tour id': () => editJson('manifest.json', json => json.tourIds.push(json.tourIds[0])),
  'a missing tour': () => editZip(entries => delete entries[getTourEntryName(-1)]),
  'truncated JSON': () => editZip(entries => (entries[getTourEntryName(-1)] = strToU8('{"tour":'))),
  'a missing photo': () => editLastTour(record => (record.photos[0].filePath = 'photos/none.jpg')),
  'a rating of 5': () => editLastTour(record => (record.tour.rating = 5)),
  'a count that its events contradict': () => editLastTour(record => record.stops[0].counted++),
  'an open stop in an archived tour': () =>
    editLastTour(record => (record.stops[0].savedAt = null)),
  'a key of two guests': () => editLastTour(({ guests }) => (guests[1].keys = guests[0].keys)),
  'an event of an absent guest': () => editLastTour(record => record.guests.pop()),
  'a photo id of two tours': () =>
    editLastTour(({ photos }) => (photos[0].id = readJson(getTourEntryName(-2)).photos[0].id)),
};

const ESCAPING_PHOTO_PATHS = [
  'manifest.json',
  '../../../documents/photos/x.jpg',
  'photos/../manifest.json',
  '/documents/photos/x.jpg',
  'photos/..\\x.jpg',
];

describe.each([
  ...Object.entries(FOREIGN_FILES).map(entry => [...entry, 'notBackup']),
  ...Object.entries(DAMAGED_FILES).map(entry => [...entry, 'damaged']),
  ...ESCAPING_PHOTO_PATHS.map(filePath => [
    `the photo path ${filePath}`,
    () => editLastTour(record => (record.photos[0].filePath = filePath)),
    'damaged',
  ]),
  ['a newer format', () => editJson('manifest.json', json => json.version++), 'newerVersion'],
  [
    'a zip that expands to 17 GB',
    () => {
      const { zipArchiver } = app.services;
      jest.spyOn(zipArchiver, 'getUncompressedBytes').mockResolvedValue(17 * 1024 ** 3);
      return backup;
    },
    'tooLarge',
  ],
  [
    'a JSON file of 65 MB',
    () => {
      jest.spyOn(app.services.fileSystem, 'getFileSize').mockResolvedValue(65 * 1024 ** 2);
      return backup;
    },
    'tooLarge',
  ],
  [
    'more content than the phone has space for',
    () => {
      jest.spyOn(app.services.fileSystem, 'getFreeBytes').mockResolvedValue(backup.bytes.length);
      return backup;
    },
    'storageFull',
  ],
])('restoring %s', (_, createFile, expectedCode) => {
  const loadPhoneData = async () => [
    await loadStoredRecords(app.services),
    listFilePaths(app.services),
  ];

  it(`is refused as ${expectedCode}`, async () => {
    await expect(restoreFile(app, createFile())).rejects.toMatchObject({ code: expectedCode });
  });

  it('changes nothing', async () => {
    const expectedData = await loadPhoneData();

    await Promise.allSettled([restoreFile(app, createFile())]);

    expect(await loadPhoneData()).toEqual(expectedData);
  });
});

it('refuses a file of 17 GB before it is copied', async () => {
  const copyToCache = jest.fn().mockRejectedValue(new Error('ENOSPC'));
  const file = { name: backup.name, sizeBytes: 17 * 1024 ** 3, copyToCache };

  const result = app.dispatch(inspectBackup(file, jest.fn()));

  await expect(result).rejects.toMatchObject({ code: 'tooLarge' });
});
