export { PROGRESS_BAR_HEIGHT, ProgressBar } from './ProgressBar';
