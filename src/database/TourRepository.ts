import type { Settings } from '../domain/settings';
import type { Tour, TourChange, TourRecord, TourReport, TourSummary } from '../domain/types';

/** The last tour of the previous page. */
export type ArchiveCursor = Pick<Tour, 'startedAt' | 'id'>;

export interface ArchiveQuery {
  after: ArchiveCursor | null;
  limit: number;
  /** Leaves out the tours that have no guests. */
  requiresGuests?: boolean;
}

/** Stores tours and settings. It knows no counting rules. Each write is one transaction. */
export interface TourRepository {
  /** Opens and migrates the database. Can be called again after a failure. */
  open: () => Promise<void>;

  loadSettings: () => Promise<Settings>;
  saveSettings: (settings: Settings) => Promise<void>;

  applyChange: (change: TourChange) => Promise<void>;
  /** Rejects, and changes nothing, when any id of `record` is stored already. */
  insertTour: (record: TourRecord) => Promise<void>;
  /** Deletes the tour's row and every row that belongs to it. */
  purgeTour: (tourId: string) => Promise<void>;

  findRunningTourId: () => Promise<string | null>;
  /** Also true for a deleted tour that is not purged yet. */
  hasTour: (tourId: string) => Promise<boolean>;
  loadTourReport: (tourId: string) => Promise<TourReport | null>;
  loadTourRecord: (tourId: string) => Promise<TourRecord | null>;

  /** Archived tours that are not deleted, newest first. */
  listArchivedTours: (query: ArchiveQuery) => Promise<TourSummary[]>;
  /** The ids of all the tours of `listArchivedTours`, in the same order. */
  listArchivedTourIds: () => Promise<string[]>;
  countArchivedTours: () => Promise<number>;
  listDeletedTourIds: () => Promise<string[]>;
  listPhotoFilePaths: () => Promise<string[]>;
}
