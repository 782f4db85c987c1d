import { removePhoto } from '../../src/store/thunks/photoThunks';
import { launchCounter } from './launchStore';
import { failWrites, listFilePaths } from './storedData';

let app;

beforeEach(async () => {
  app = await launchCounter();
});

describe('adding a photo', () => {
  it('compresses it to 1600 px at quality 70', async () => {
    await app.addPhoto([1]);

    expect(app.services.imageResizer.resizeImage).toHaveBeenCalledWith(expect.any(String), {
      maxSidePixels: 1600,
      jpegQuality: 70,
    });
  });

  it('leaves one file, whose stored path is relative to the document directory', async () => {
    await app.addPhoto([1]);

    const [{ filePath }] = app.getRecord().photos;
    expect(listFilePaths(app.services)).toEqual([`/documents/${filePath}`]);
  });

  it('refuses the fifth of five at once', async () => {
    const results = await Promise.all([[1], [2], [3], [4], [5]].map(app.addPhoto));

    expect(results).toEqual(['added', 'added', 'added', 'added', 'limitReached']);
  });

  it('keeps no file of a fifth', async () => {
    await Promise.all([[1], [2], [3], [4]].map(app.addPhoto));

    await app.addPhoto([5]);

    expect(listFilePaths(app.services)).toHaveLength(4);
  });

  it('reports an unreadable image', async () => {
    app.services.imageResizer.resizeImage.mockRejectedValue(new Error('Unsupported format'));

    expect(await app.addPhoto([1])).toBe('unreadable');
  });

  it('reports a full disk', async () => {
    jest.spyOn(app.services.fileSystem, 'getFreeBytes').mockResolvedValue(1024);

    expect(await app.addPhoto([1])).toBe('storageFull');
  });

  it('leaves no file after the next launch when its row was never stored', async () => {
    failWrites(app.services);
    await app.addPhoto([1]);

    await app.restartApp();

    expect(listFilePaths(app.services)).toEqual([]);
  });
});

describe('removing a photo', () => {
  beforeEach(async () => {
    await app.addPhoto([1]);
    await app.flushWrites();
  });

  it('deletes its file', async () => {
    app.dispatch(removePhoto(app.getRecord().photos[0]));
    await app.flushWrites();

    expect(listFilePaths(app.services)).toEqual([]);
  });

  it('keeps its file while its row cannot be deleted', async () => {
    failWrites(app.services);

    app.dispatch(removePhoto(app.getRecord().photos[0]));
    await app.flushWrites();

    expect(listFilePaths(app.services)).toHaveLength(1);
  });
});
