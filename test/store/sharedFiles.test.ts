import { unzipSync } from 'fflate';
import { prepareArchiveShare } from '../../src/store/thunks/shareThunks';
import { updateTourDetails } from '../../src/store/thunks/tourThunks';
import { UnsavedChangesError } from '../../src/store/writeQueue';
import { launchStore } from './launchStore';
import { createShareOptions } from './shareOptions';
import { failWrites, listFilePaths } from './storedData';

let app;

beforeEach(async () => {
  app = await launchStore();
});

function shareArchive(overrides) {
  return app.dispatch(prepareArchiveShare(createShareOptions(overrides)));
}

async function archiveToursWithOnePhoto(tourCount) {
  for (let index = 0; index < tourCount; index += 1) {
    await app.archiveTour({ photos: [[index]] });
  }
}

describe('"Share all"', () => {
  it('joins only the archived tours, newest first', async () => {
    await app.archiveTour({ title: 'Fjord' });
    await app.archiveTour({ title: 'Glacier' });
    app.startStop({ title: 'Harbour' });

    const { text } = await shareArchive();

    expect(text.match(/Fjord|Glacier|Harbour/g)).toEqual(['Glacier', 'Fjord']);
  });

  it('attaches 30 photos as files in the cache directory', async () => {
    await archiveToursWithOnePhoto(30);

    const { filePaths } = await shareArchive();

    expect(filePaths).toEqual(Array(30).fill(expect.stringMatching(/^\/cache\/.+\.jpg$/)));
  });

  it('can leave the photos out', async () => {
    await archiveToursWithOnePhoto(1);

    const content = await shareArchive({ includesPhotos: false });

    expect(content).toMatchObject({ text: expect.stringContaining('2/3'), filePaths: [] });
  });

  it('skips a photo whose file is missing', async () => {
    await archiveToursWithOnePhoto(2);
    await app.services.fileSystem.deletePath(listFilePaths(app.services)[0]);

    const { filePaths } = await shareArchive();

    expect(filePaths).toHaveLength(1);
  });

  it('reports its progress', async () => {
    await archiveToursWithOnePhoto(4);
    const onProgress = jest.fn();

    await shareArchive({ onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('leaves no copy after the next launch', async () => {
    await archiveToursWithOnePhoto(1);
    await shareArchive();

    await app.restartApp();

    expect(listFilePaths(app.services)).toEqual([expect.stringMatching(/^\/documents\//)]);
  });

  it('is refused while a tour is not stored', async () => {
    failWrites(app.services);
    await app.archiveTour();

    await expect(shareArchive()).rejects.toThrow(UnsavedChangesError);
  });
});

describe('an archive above 50,000 characters', () => {
  beforeEach(async () => {
    for (let index = 0; index < 25; index += 1) {
      app.dispatch(updateTourDetails(await app.archiveTour(), { notes: 'x'.repeat(2000) }));
    }
  });

  it('is shared as one text file', async () => {
    const content = await shareArchive();

    expect(content).toEqual({ title: 'My tours', filePaths: [expect.stringMatching(/\.txt$/)] });
  });

  it('has every tour in that file', async () => {
    const { filePaths } = await shareArchive();

    const text = await app.services.fileSystem.readText(filePaths[0]);
    expect(text.match(/x{2000}/g)).toHaveLength(25);
  });
});

describe('an archive above 30 photos', () => {
  beforeEach(() => archiveToursWithOnePhoto(31));

  it('is shared as one zip', async () => {
    const content = await shareArchive();

    expect(content).toEqual({ title: 'My tours', filePaths: [expect.stringMatching(/\.zip$/)] });
  });

  it('has the text with every photo in that zip', async () => {
    const { filePaths } = await shareArchive();

    const entries = unzipSync(await app.services.fileSystem.readBytes(filePaths[0]));
    const extensions = Object.keys(entries).map(name => name.split('.').at(-1));
    expect(extensions.sort()).toEqual([...Array(31).fill('jpg'), 'txt']);
  });

  it.each(['readBytes', 'readText'])('never loads a photo with %s', async method => {
    const readFile = jest.spyOn(app.services.fileSystem, method);

    await shareArchive();

    expect(readFile).not.toHaveBeenCalled();
  });
});
