export { PhotoImage } from './PhotoImage';
