export { StopAbsences } from './StopAbsences';
