import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { displayName } from '../../../app.json';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const GRID_POSITIONS = [15, 28, 41];
/** The check mark takes the ninth dot's position. */
const DOTS = GRID_POSITIONS.flatMap(y => GRID_POSITIONS.map(x => ({ x, y }))).slice(0, -1);

export function AppVersion() {
  const { colors } = useTheme();
  return (
    <View style={styles.version}>
      <Svg width={56} height={56}>
        <Rect width={56} height={56} rx={14} fill={colors.success} />
        {DOTS.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={4.8} fill={colors.onSuccess} />
        ))}
        <Path
          d="M36.5 41L39.8 44.3L45.5 37.7"
          fill="none"
          stroke={colors.onSuccess}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <AppText variant="caption" color="textSecondary">
        {displayName} {version}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  version: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
});
