export { MissingPills } from './MissingPills';
