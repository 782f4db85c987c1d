export { ResultBanner } from './ResultBanner';
export { describeNotice } from './describeNotice';
export { useNoticeDescription } from './useNoticeDescription';
