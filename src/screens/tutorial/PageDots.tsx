import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../animations/useAnimatedNumber';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const DOT_SIZE = 8;
const CURRENT_DOT_WIDTH = 22;

interface PageDotsProps {
  pageCount: number;
  pageIndex: number;
}

export function PageDots({ pageCount, pageIndex }: PageDotsProps) {
  return (
    <View style={styles.dots}>
      {Array.from({ length: pageCount }, (_, index) => (
        <PageDot key={index} isCurrent={index === pageIndex} />
      ))}
    </View>
  );
}

function PageDot({ isCurrent }: { isCurrent: boolean }) {
  const { colors } = useTheme();
  const width = useAnimatedNumber(isCurrent ? CURRENT_DOT_WIDTH : DOT_SIZE);
  const widthStyle = useAnimatedStyle(() => ({ width: width.get() }));
  return (
    <Animated.View
      style={[
        styles.dot,
        { backgroundColor: isCurrent ? colors.primary : colors.outline },
        widthStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  dot: { height: DOT_SIZE, borderRadius: radius.pill },
});
