export { StopRow } from './StopRow';
