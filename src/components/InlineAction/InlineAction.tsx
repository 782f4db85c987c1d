import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { size } from '../../theme/tokens';
import { MAX_BANNER_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { ScalePressable } from '../ScalePressable';

export interface InlineActionProps {
  label: string;
  color: ColorName;
  onPress: () => void;
}

/** The text button at the end of a banner or a toast. */
export function InlineAction({ label, color, onPress }: InlineActionProps) {
  return (
    <ScalePressable onPress={() => onPress()} style={styles.action}>
      <AppText variant="row" color={color} maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
