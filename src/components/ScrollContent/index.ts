export { ScrollContent } from './ScrollContent';
