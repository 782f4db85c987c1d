export { CameraShade } from './CameraShade';
