export { DoubleTapGuard } from './DoubleTapGuard';
