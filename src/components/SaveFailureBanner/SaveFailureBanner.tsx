import { useLocalization } from '../../i18n/useLocalization';
import { useAppDispatch } from '../../store/hooks';
import { retryWrites } from '../../store/thunks/storageThunks';
import { MAX_BANNER_FONT_SCALE } from '../../theme/typography';
import { Callout } from '../Callout';
import { InlineAction } from '../InlineAction';

export function SaveFailureBanner() {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  return (
    <Callout
      severity="error"
      message={t('errors.saveFailed')}
      maxFontScale={MAX_BANNER_FONT_SCALE}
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
