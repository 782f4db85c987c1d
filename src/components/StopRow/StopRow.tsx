import type { PropsWithChildren } from 'react';
import { getStopStatus } from '../../domain/stopFigures';
import type { Stop, TourReport } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { AppText } from '../AppText';
import { CountBadge } from '../CountBadge';
import { Row } from '../Row';
import { Tile } from '../Tile';

export interface StopRowProps extends PropsWithChildren {
  stop: Stop;
  report: TourReport;
  onPress?: () => void;
}

export function StopRow({ stop, report, onPress, children }: StopRowProps) {
  const { t, formatStopName, formatStopTime, formatUnverifiedReason } = useLocalization();
  return (
    <Row
      title={formatStopName(stop)}
      caption={joinDetails(
        formatStopTime(stop, report),
        stop.isBaseline && t('stop.firstCount'),
        stop.savedAt === null && t('stop.open'),
      )}
      leading={<Tile text={String(stop.index + 1)} />}
      trailing={<CountBadge stop={stop} />}
      onPress={onPress}>
      {getStopStatus(stop) === 'unverified' && (
        <AppText variant="detail" color="onWarningContainer">
          {formatUnverifiedReason(stop)}
        </AppText>
      )}
      {children}
    </Row>
  );
}
