export { ScalePressable } from './ScalePressable';
