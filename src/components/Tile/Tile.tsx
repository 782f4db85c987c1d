import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

export interface TileProps {
  icon?: IconName;
  text?: string;
  tone?: Tone;
  isRound?: boolean;
}

/** The tinted icon, number or initials at the start of a row. */
export function Tile({ icon, text, tone = 'primaryTint', isRound = false }: TileProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[styles.tile, isRound && styles.round, { backgroundColor: colors[background] }]}>
      {icon === undefined ? (
        <AppText variant="label" color={foreground} allowFontScaling={false}>
          {text}
        </AppText>
      ) : (
        <Icon name={icon} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  round: { borderRadius: radius.pill },
});
