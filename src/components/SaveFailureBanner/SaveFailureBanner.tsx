import { useLocalization } from '../../i18n/useLocalization';
import { useAppDispatch } from '../../store/hooks';
import { retryWrites } from '../../store/thunks/storageThunks';
import { MAX_BANNER_FONT_SCALE } from '../../theme/typography';
import { Callout } from '../Callout';
import { InlineAction } from '../InlineAction';

export interface SaveFailureBannerProps {
  maxFontScale?: number;
}

export function SaveFailureBanner({
  maxFontScale = MAX_BANNER_FONT_SCALE,
}: SaveFailureBannerProps) {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  return (
    <Callout
      severity="error"
      message={t('errors.saveFailed')}
      maxFontScale={maxFontScale}
      action={
        <InlineAction
          label={t('common.retry')}
          color="onDangerContainer"
          onPress={() => void dispatch(retryWrites())}
        />
      }
    />
  );
}
