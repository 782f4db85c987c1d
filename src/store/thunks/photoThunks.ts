import { MAX_PHOTO_COUNT } from '../../domain/limits';
import type { Photo } from '../../domain/types';
import { createPhoto, discardPhotoFiles, PhotoError } from '../../photos/photoFiles';
import { discardPaths } from '../../services/temporaryFiles';
import type { AppThunk } from '../types';
import { commitChange } from './commitChange';
import { changeTour, requireTourRecord } from './tourThunks';

export type PhotoFailure = 'limitReached' | 'failed' | PhotoError['code'];

/** Stores the file before the row, and deletes `sourcePath` whatever the result. */
export function addPhoto(
  tourId: string,
  sourcePath: string,
): AppThunk<Promise<'added' | PhotoFailure>> {
  return async (dispatch, getState, services) => {
    try {
      const photo = await createPhoto(services, tourId, sourcePath);
      // The tour can gain a photo or be deleted while this one is processed.
      const record = requireTourRecord(getState(), tourId);
      const isDeleted = record.tour.deletedAt !== null;
      if (isDeleted || record.photos.length >= MAX_PHOTO_COUNT) {
        await discardPhotoFiles(services, [photo]);
        return isDeleted ? 'failed' : 'limitReached';
      }
      dispatch(commitChange(record, { tourId, photos: [photo] }));
      return 'added';
    } catch (error) {
      services.logger.logError(`Could not add a photo: tourId=${tourId}`, error);
      return error instanceof PhotoError ? error.code : 'failed';
    } finally {
      await discardPaths(services, [sourcePath]);
    }
  };
}

/** Deletes the file only after the row, so that no stored row lacks its file. */
export function removePhoto(photo: Photo): AppThunk {
  return (dispatch, _getState, services) => {
    const { tourId } = photo;
    dispatch(changeTour(tourId, () => ({ tourId, removedPhotoIds: [photo.id] })));
    services.writeQueue.enqueue(() => discardPhotoFiles(services, [photo]));
  };
}
