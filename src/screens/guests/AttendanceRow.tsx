import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import type { GuestAttendance } from '../../domain/attendance';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppDispatch } from '../../store/hooks';
import { setGuestExcused } from '../../store/thunks/guestThunks';
import { size } from '../../theme/tokens';
import { GuestRow } from './GuestRow';
import type { GuestSheetContent } from './GuestSheet';

const ACTION_WIDTH = 88;
const NARROW_ACTION_WIDTH = 64;

interface AttendanceRowProps {
  entry: GuestAttendance;
  onOpen: (content: GuestSheetContent) => void;
  onMarkPresent: (guestId: string) => void;
}

export const AttendanceRow = memo(function AttendanceRow({
  entry,
  onOpen,
  onMarkPresent,
}: AttendanceRowProps) {
  const { t, formatGuestName } = useLocalization();
  const dispatch = useAppDispatch();
  const { isSmallPhone } = useWindowLayout();
  const actionStyle = [styles.action, isSmallPhone && styles.narrowAction];
  const guestId = entry.guest.id;
  const buttonProps = {
    variant: 'small',
    accessibilityHint: formatGuestName(entry.guest),
    style: actionStyle,
  } as const;
  const actions = {
    missing: (
      <Button
        {...buttonProps}
        tone="primaryTint"
        icon={isSmallPhone ? undefined : 'Check'}
        label={t('guests.here')}
        onPress={() => onMarkPresent(guestId)}
      />
    ),
    excused: (
      <Button
        {...buttonProps}
        tone="muted"
        label={t('guests.rejoin')}
        onPress={() => dispatch(setGuestExcused(guestId, false))}
      />
    ),
    present: (
      <View style={[actionStyle, styles.presentMark]}>
        <Icon name="CircleCheck" color="primary" size={26} />
      </View>
    ),
  };
  return (
    <GuestRow
      entry={entry}
      action={actions[entry.status]}
      onPress={() => onOpen({ guestId, step: 'details' })}
    />
  );
});

const styles = StyleSheet.create({
  action: {
    minWidth: ACTION_WIDTH,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  narrowAction: { minWidth: NARROW_ACTION_WIDTH },
  presentMark: { alignItems: 'flex-end' },
});
