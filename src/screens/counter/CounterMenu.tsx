import { Button } from '../../components/Button';
import { SheetContent } from '../../components/Sheet';
import { useLocalization } from '../../i18n/useLocalization';
import type { CounterProps } from './types';
import { useCounterButtons } from './useCounterButtons';

/** Holds the buttons for which a small window or large text leaves no room. */
export function CounterMenu(props: CounterProps) {
  const {
    stop,
    nfc,
    actions: { sheet },
  } = props;
  const { formatStopName } = useLocalization();
  const buttons = useCounterButtons(props);
  const isIdentified = stop.mode === 'identified';
  const closingButtons = [
    isIdentified && buttons.guests,
    isIdentified && buttons.scanner,
    isIdentified && nfc.status !== 'unavailable' && buttons.nfc,
    stop.groupSize !== null && buttons.lateJoiner,
  ].filter(button => button !== false);

  return (
    <SheetContent title={formatStopName(stop)} onCancel={sheet.close}>
      {closingButtons.map(({ tone = 'primaryTint', onPress, ...button }) => (
        <Button
          key={button.label}
          {...button}
          tone={tone}
          onPress={() => sheet.closeThen(onPress)}
        />
      ))}
      <Button {...buttons.reset} tone="dangerTint" />
    </SheetContent>
  );
}
