export { ShareFlow } from './ShareFlow';
export { useShareFlow } from './useShareFlow';
