export { SaveFailureBanner } from './SaveFailureBanner';
