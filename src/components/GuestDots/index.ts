export { GuestDots } from './GuestDots';
