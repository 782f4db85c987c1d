import { getMissingCount } from '../../domain/stopFigures';
import type { Stop } from '../../domain/types';
import type { Localization } from '../../i18n/localization';

export function getCountPrompt(
  topic: 'volume' | 'tap',
  stop: Stop,
  { t, formatStopWarning }: Localization,
): string {
  const missingCount = getMissingCount(stop) ?? 0;
  if (stop.counted === 0) {
    return t(`tutorial.${topic}.prompt`);
  }
  if (missingCount > 0) {
    return t(`tutorial.${topic}.remaining`, { count: missingCount });
  }
  return formatStopWarning(stop) ?? t('tutorial.complete');
}
