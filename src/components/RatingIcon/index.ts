export { RatingIcon } from './RatingIcon';
