export { LinkRow } from './LinkRow';
