export { InlineAction } from './InlineAction';
