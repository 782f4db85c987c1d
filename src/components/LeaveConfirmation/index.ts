export { LeaveConfirmation } from './LeaveConfirmation';
