export { AssignKeyButton } from './AssignKeyButton';
