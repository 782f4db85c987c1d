export { CountSummary } from './CountSummary';
