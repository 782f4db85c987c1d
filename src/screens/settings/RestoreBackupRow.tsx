import type { RestorePlan } from '../../backup/readBackup';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { LinkRow } from '../../components/LinkRow';
import { Sheet, SheetContent, SheetProgress, SheetResult } from '../../components/Sheet';
import { useLocalization } from '../../i18n/useLocalization';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreBackupRow() {
  const { t } = useLocalization();
  const { sheet, percent, chooseFile, confirmRestore, closeFlow } = useRestoreFlow();
  const step = sheet.content;
  return (
    <>
      <LinkRow
        icon="ArchiveRestore"
        title={t('backup.restore')}
        onPress={() => sheet.open({ name: 'intro' })}
      />
      <Sheet
        sheet={sheet}
        label={t('backup.restore')}
        isBusy={step?.name === 'progress'}
        onRequestClose={closeFlow}>
        {step?.name === 'intro' && (
          <SheetContent
            title={t('backup.restore')}
            message={t('backup.restoreMessage')}
            onCancel={closeFlow}>
            <Button icon="FileUp" label={t('import.chooseFile')} onPress={chooseFile} />
          </SheetContent>
        )}
        {step?.name === 'progress' && <SheetProgress title={step.title} percent={percent} />}
        {step?.name === 'plan' && (
          <PlanSummary
            plan={step.plan}
            onConfirm={() => confirmRestore(step.plan)}
            onCancel={closeFlow}
          />
        )}
        {step?.name === 'result' && <SheetResult result={step.result} onClose={closeFlow} />}
      </Sheet>
    </>
  );
}

interface PlanSummaryProps {
  plan: RestorePlan;
  onConfirm: () => void;
  onCancel: () => void;
}

function PlanSummary({ plan, onConfirm, onCancel }: PlanSummaryProps) {
  const { t, formatDate } = useLocalization();
  const hasNewTours = plan.newTourIds.length > 0;
  const additions = {
    tours: t('tour.tourCount', { count: plan.newTourIds.length }),
    photos: t('photos.photoCount', { count: plan.newPhotoCount }),
  };
  return (
    <SheetContent
      title={t('backup.planTitle', { date: formatDate(plan.createdAt, 'longDate') })}
      message={hasNewTours ? t('backup.planMessage', additions) : t('backup.nothingNew')}
      cancelLabel={t(hasNewTours ? 'common.cancel' : 'common.close')}
      onCancel={onCancel}>
      {plan.existingTourCount > 0 && (
        <Callout
          severity="info"
          message={t('backup.existing', { count: plan.existingTourCount })}
        />
      )}
      {hasNewTours && (
        <Button icon="ArchiveRestore" label={t('backup.confirmRestore')} onPress={onConfirm} />
      )}
    </SheetContent>
  );
}
