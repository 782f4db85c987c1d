import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../Button';
import { Sheet, SheetContent, SheetProgress, SheetResult } from '../Sheet';
import type { ShareFlowState } from './useShareFlow';

export interface ShareFlowProps {
  flow: ShareFlowState;
}

export function ShareFlow({ flow: { sheet, percent, shareContent } }: ShareFlowProps) {
  const { t } = useLocalization();
  const step = sheet.content;
  return (
    <Sheet sheet={sheet} label={t('share.title')} isBusy={step === 'preparing'}>
      {step === 'choosing' && (
        <SheetContent title={t('share.title')} message={t('share.message')} onCancel={sheet.close}>
          <Button
            icon="Images"
            label={t('share.withPhotos')}
            onPress={() => void shareContent(true)}
          />
          <Button
            tone="primaryTint"
            icon="Type"
            label={t('share.textOnly')}
            onPress={() => void shareContent(false)}
          />
        </SheetContent>
      )}
      {step === 'preparing' && <SheetProgress title={t('share.preparing')} percent={percent} />}
      {step === 'failed' && (
        <SheetResult
          result={{
            isSuccess: false,
            title: t('share.failedTitle'),
            message: t('share.failedMessage'),
          }}
          onClose={sheet.close}
        />
      )}
    </Sheet>
  );
}
