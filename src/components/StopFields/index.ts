export { StopFields } from './StopFields';
export { useStopForm } from './useStopForm';
