export { TourCard } from './TourCard';
