export { DOUBLE_TAP_INTERVAL_MS, DoubleTapGuard } from './DoubleTapGuard';
