import { useState } from 'react';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { addPhoto, type PhotoFailure } from '../../store/thunks/photoThunks';

/** Adds photos from the library, one after another. */
export function usePhotoImport(tourId: string) {
  const { photoLibrary, logger } = useServices();
  const dispatch = useAppDispatch();
  const [isProcessing, setIsProcessing] = useState(false);
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  async function addPhotos(paths: string[]) {
    for (const path of paths) {
      const result = await dispatch(addPhoto(tourId, path));
      if (result !== 'added') {
        setFailure(result);
      }
    }
  }

  async function importPhotos(maxCount: number) {
    setIsProcessing(true);
    try {
      const selection = await photoLibrary.pickPhotos(maxCount);
      setIsLibraryDenied(selection.status === 'denied');
      await addPhotos(selection.status === 'selected' ? selection.paths : []);
    } catch (error) {
      logger.logError('Could not pick photos', error);
      setFailure('failed');
    }
    setIsProcessing(false);
  }

  // The guide may have granted access in the system settings.
  useAppStateListener(() => setIsLibraryDenied(false));

  return { isProcessing, isLibraryDenied, failure, setFailure, importPhotos };
}
