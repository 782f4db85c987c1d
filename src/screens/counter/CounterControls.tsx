import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { IconButton } from '../../components/IconButton';
import { useLocalization } from '../../i18n/useLocalization';
import { spacing } from '../../theme/tokens';
import { MissingGuestsRow } from './MissingGuestsRow';
import type { CounterProps } from './types';
import { useCounterButtons } from './useCounterButtons';
import { useCounterDensity } from './useCounterDensity';

export function CounterControls(props: CounterProps) {
  const { stop, nfc, actions } = props;
  const { t } = useLocalization();
  const density = useCounterDensity();
  const buttons = useCounterButtons(props);
  const isIdentified = stop.mode === 'identified';
  const hasNfc = nfc.status !== 'unavailable';

  return (
    // Takes the taps between the buttons and on disabled ones, which must not count a guest.
    <Pressable
      accessible={false}
      tabIndex={-1}
      android_disableSound
      onTouchStart={event => event.stopPropagation()}>
      <DoubleTapGuard style={styles.controls}>
        {isIdentified && density === 'regular' && (
          <>
            <MissingGuestsRow onPress={buttons.guests.onPress} />
            <View style={styles.row}>
              {hasNfc ? (
                <RowButton
                  {...buttons.nfc}
                  variant={nfc.status === 'error' ? 'small' : 'regular'}
                />
              ) : (
                <AppText variant="detail" color="textSecondary" isCentered style={styles.nfcNote}>
                  {buttons.nfc.label}
                </AppText>
              )}
              <RowButton {...buttons.scanner} variant="regular" />
            </View>
          </>
        )}
        {isIdentified && density === 'compact' && (
          <View style={styles.row}>
            <RowButton {...buttons.guests} />
            {hasNfc && <RowButton {...buttons.nfc} />}
            <RowButton {...buttons.scanner} />
          </View>
        )}
        {density === 'minimal' ? (
          <View style={[styles.row, styles.centered]}>
            <RowButton {...buttons.undo} variant="small" />
            <IconButton
              icon="Ellipsis"
              label={t('counter.more')}
              onPress={() => actions.sheet.open('menu')}
            />
          </View>
        ) : (
          <View style={[styles.row, density === 'regular' && styles.tallRow]}>
            <RowButton {...buttons.undo} />
            <RowButton {...buttons.reset} />
            {stop.groupSize !== null && <RowButton {...buttons.lateJoiner} />}
          </View>
        )}
        <Button icon="Check" label={t('counter.save')} onPress={actions.requestSave} />
      </DoubleTapGuard>
    </Pressable>
  );
}

function RowButton({ tone = 'surface', variant = 'tile', ...buttonProps }: ButtonProps) {
  const density = useCounterDensity();
  // At the other densities, a long label needs more than an equal share of the row.
  const hasEqualWidth = variant === 'tile' && density === 'regular';
  return (
    <Button
      {...buttonProps}
      tone={tone}
      variant={variant}
      style={hasEqualWidth ? styles.equalWidthButton : styles.rowButton}
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  tallRow: { minHeight: 66 },
  centered: { alignItems: 'center' },
  rowButton: { flexGrow: 1, flexShrink: 1, minWidth: '26%' },
  equalWidthButton: { flex: 1 },
  nfcNote: { width: '45%', alignSelf: 'center' },
});
