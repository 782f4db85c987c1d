export { CameraGate } from './CameraGate';
