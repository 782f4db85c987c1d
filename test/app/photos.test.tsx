import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { pressButton, runAction } from '../renderApp';
import { renderTourDetail, setCameraPermission, visitAnotherApp } from './helpers/flows';
import { swipeElement } from './helpers/gestures';
import { getButton, getHeading, queryButton } from './helpers/queries';
import { failMethod, listPhotoFiles, writeImageFiles } from './helpers/tours';

async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take photo');
  // The camera's shutter has the same name as the sheet's button.
  await pressButton('Take photo');
}

async function openLibrary({ photoLibrary }, selection) {
  photoLibrary.pickPhotos.mockResolvedValue(selection);
  await pressButton('Add photo');
  await pressButton('Choose from library');
}

function pickPhotos(services, photoCount) {
  return openLibrary(services, {
    status: 'selected',
    paths: writeImageFiles(services, photoCount),
  });
}

function listThumbnails() {
  return screen.queryAllByRole('button', { name: /^Photo \d/ });
}

describe('the camera', () => {
  it('adds its photo to the grid', async () => {
    await renderTourDetail();

    await takePhoto();

    expect(listThumbnails()).toHaveLength(1);
  });

  it('leaves no file but the photo', async () => {
    const { fileSystem } = await renderTourDetail();

    await takePhoto();

    expect([...fileSystem.files.keys()]).toEqual([expect.stringMatching(/^\/documents\/.+\.jpg$/)]);
  });

  it('reports a capture that fails', async () => {
    const { camera } = await renderTourDetail();
    failMethod(camera, 'capturePhoto');

    await takePhoto();

    expect(screen.getByText('Could not add the photo – try again')).toBeVisible();
  });

  it('offers the system settings when it is blocked', async () => {
    const services = await renderTourDetail();
    setCameraPermission(services, 'blocked');
    await pressButton('Add photo');

    await pressButton('Take photo');

    expect(getButton('Open Settings')).toBeVisible();
  });
});

describe('the library', () => {
  it('adds each chosen photo to the grid', async () => {
    const services = await renderTourDetail();

    await pickPhotos(services, 2);

    expect(listThumbnails()).toHaveLength(2);
  });

  it('stops at four photos when the picker returns more', async () => {
    const services = await renderTourDetail({ photoCount: 3 });

    await pickPhotos(services, 2);

    expect(screen.getByText('Maximum 4 photos')).toBeVisible();
    expect(listPhotoFiles(services)).toHaveLength(4);
  });

  it('shows progress while a photo is processed', async () => {
    const services = await renderTourDetail();
    services.imageResizer.resizeImage.mockReturnValue(new Promise(() => {}));

    await pickPhotos(services, 1);

    expect(screen.getByLabelText('Adding photo')).toBeVisible();
  });

  it('leaves only the camera on offer when it is denied', async () => {
    const services = await renderTourDetail();
    await openLibrary(services, { status: 'denied' });

    await pressButton('Add photo');

    expect(getButton('Take photo')).toBeVisible();
    expect(queryButton('Choose from library')).toBeNull();
  });

  it('is offered again on return from the system settings', async () => {
    const services = await renderTourDetail();
    await openLibrary(services, { status: 'denied' });
    await visitAnotherApp();

    await pressButton('Add photo');

    expect(getButton('Choose from library')).toBeVisible();
  });
});

describe.each([
  [
    'an unreadable image',
    ({ imageResizer }) => failMethod(imageResizer, 'resizeImage'),
    /image could not be read/,
  ],
  [
    'a full disk',
    ({ fileSystem }) => jest.spyOn(fileSystem, 'getFreeBytes').mockResolvedValue(0),
    /phone is full/,
  ],
])('%s', (_cause, injectFault, expectedMessage) => {
  it('is named as the cause', async () => {
    const services = await renderTourDetail();
    injectFault(services);

    await pickPhotos(services, 1);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('leaves nothing behind', async () => {
    const services = await renderTourDetail();
    injectFault(services);

    await pickPhotos(services, 1);

    expect(listThumbnails()).toHaveLength(0);
    expect(services.fileSystem.files.size).toBe(0);
  });
});

describe('a missing file', () => {
  it('is shown as a placeholder', async () => {
    await renderTourDetail({ photoCount: 1 });

    await runAction(() => fireEvent(getButton('Photo 1').findByType(Image), 'error'));

    expect(screen.getByRole('img', { name: 'Photo not found' })).toBeVisible();
  });
});

describe('the viewer', () => {
  async function renderViewer() {
    const services = await renderTourDetail({ photoCount: 3 });
    await pressButton('Photo 2');
    return services;
  }

  it.each([
    ['Next photo', '3 of 3'],
    ['Previous photo', '1 of 3'],
  ])('moves with "%s" to %s', async (buttonName, expected) => {
    await renderViewer();

    await pressButton(buttonName);

    expect(getHeading(expected)).toBeVisible();
  });

  it('moves to the next photo on a swipe left', async () => {
    await renderViewer();

    await swipeElement(screen.getByText('2 of 3'), -100);

    expect(screen.getByText('3 of 3')).toBeVisible();
  });

  it('removes the photo with its file once confirmed', async () => {
    const services = await renderViewer();
    const [firstPath, , thirdPath] = listPhotoFiles(services);
    await pressButton('Remove photo');

    await pressButton('Remove');

    expect(listThumbnails()).toHaveLength(2);
    expect(listPhotoFiles(services)).toEqual([firstPath, thirdPath]);
  });

  it('keeps the photo when the removal is cancelled', async () => {
    const services = await renderViewer();
    await pressButton('Remove photo');

    await pressButton('Cancel');

    expect(listPhotoFiles(services)).toHaveLength(3);
  });
});
