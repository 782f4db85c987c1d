import type { Rating } from '../../domain/types';
import { Icon, type IconName, type IconProps } from '../Icon';

const RATING_ICONS: Record<Rating, IconName> = {
  1: 'FaceSlightlyFrowning',
  2: 'FaceNeutral',
  3: 'FaceSlightlySmiling',
  4: 'FaceGrinning',
};

export interface RatingIconProps extends Omit<IconProps, 'name'> {
  rating: Rating;
}

export function RatingIcon({ rating, ...iconProps }: RatingIconProps) {
  return <Icon {...iconProps} name={RATING_ICONS[rating]} />;
}
