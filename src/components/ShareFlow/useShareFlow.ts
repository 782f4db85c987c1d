import { useRef } from 'react';
import { useProgress } from '../../hooks/useProgress';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/ServicesContext';
import type { ShareContent } from '../../services/ShareSheet';
import type { ShareOptions } from '../../sharing/shareContent';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { useSheet } from '../Sheet';

export type ShareFlowState = ReturnType<typeof useShareFlow>;

/** Leads from the choice of photos, through progress, to the system's share sheet. */
export function useShareFlow(
  prepareShare: (options: ShareOptions) => AppThunk<Promise<ShareContent>>,
) {
  const localization = useLocalization();
  const dispatch = useAppDispatch();
  const { shareSheet, logger } = useServices();
  const sheet = useSheet<'choosing' | 'preparing' | 'failed'>();
  const [percent, onProgress] = useProgress();
  const isSharingRef = useRef(false);

  /** Shows progress only in a sheet that is open already: one tour's text is ready at once. */
  async function shareContent(includesPhotos: boolean): Promise<void> {
    if (isSharingRef.current) {
      return;
    }
    isSharingRef.current = true;
    try {
      if (sheet.isOpen) {
        onProgress(0);
        sheet.open('preparing');
      }
      const content = await dispatch(prepareShare({ includesPhotos, localization, onProgress }));
      if (sheet.isOpen) {
        await new Promise<void>(resolve => sheet.closeThen(resolve));
      }
      await shareSheet.shareContent(content);
    } catch (error) {
      logger.logError(`Could not share: includesPhotos=${includesPhotos}`, error);
      sheet.open('failed');
    } finally {
      isSharingRef.current = false;
    }
  }

  return { sheet, percent, shareContent, openChoice: () => sheet.open('choosing') };
}
