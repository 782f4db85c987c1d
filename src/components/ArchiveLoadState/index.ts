export { ArchiveLoadState } from './ArchiveLoadState';
