export { GuestAvatar } from './GuestAvatar';
