type PhotoSelection =
  /** `paths` are temporary copies, which the caller deletes. */
  { status: 'selected'; paths: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoLibrary {
  /** Opens the system's picker. `maxCount` is at least 1. */
  pickPhotos: (maxCount: number) => Promise<PhotoSelection>;
}
