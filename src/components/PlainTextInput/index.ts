export { PlainTextInput } from './PlainTextInput';
