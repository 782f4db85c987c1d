import type { ShareContent } from '../../services/ShareSheet';
import { prepareShareContent, type ShareOptions } from '../../sharing/shareContent';
import type { AppThunk } from '../types';
import { requireEmptyQueue } from '../writeQueue';
import { requireTourRecord } from './tourThunks';

/** Reads from memory, so a tour can be shared while writes fail. */
export function prepareTourShare(
  tourId: string,
  options: ShareOptions,
): AppThunk<Promise<ShareContent>> {
  return (_dispatch, getState, services) => {
    const record = requireTourRecord(getState(), tourId);
    return prepareShareContent(services, {
      ...options,
      title: options.localization.formatTourTitle(record.tour),
      tourIds: [tourId],
      loadReport: () => Promise.resolve(record),
    });
  };
}

export function prepareArchiveShare(options: ShareOptions): AppThunk<Promise<ShareContent>> {
  return async (_dispatch, _getState, services) => {
    await requireEmptyQueue(services.writeQueue);
    return prepareShareContent(services, {
      ...options,
      title: options.localization.t('share.archiveSubject'),
      tourIds: await services.repository.listArchivedTourIds(),
      loadReport: services.repository.loadTourReport,
    });
  };
}
