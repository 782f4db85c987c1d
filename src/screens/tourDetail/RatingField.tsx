import { StyleSheet, View } from 'react-native';
import { RatingIcon } from '../../components/RatingIcon';
import { ScalePressable } from '../../components/ScalePressable';
import { Section } from '../../components/Section';
import { RATINGS, type Rating } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface RatingFieldProps {
  value: Rating | null;
  onChange: (rating: Rating | null) => void;
}

/** Four faces. Pressing the chosen one clears the rating. */
export function RatingField({ value, onChange }: RatingFieldProps) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  return (
    <Section label={t('detail.rating')}>
      <View role="radiogroup" aria-label={t('detail.rating')} style={styles.options}>
        {RATINGS.map(rating => {
          const isChecked = rating === value;
          return (
            <ScalePressable
              key={rating}
              role="radio"
              aria-label={t(`detail.ratings.${rating}`)}
              aria-checked={isChecked}
              onPress={() => onChange(isChecked ? null : rating)}
              style={[
                styles.option,
                { backgroundColor: isChecked ? colors.primary : colors.surface },
              ]}>
              <RatingIcon
                rating={rating}
                color={isChecked ? 'onPrimary' : 'textSecondary'}
                size={30}
              />
            </ScalePressable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
