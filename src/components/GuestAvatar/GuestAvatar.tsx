import type { Guest } from '../../domain/types';
import type { Tone } from '../../theme/colors';
import { Tile } from '../Tile';

export interface GuestAvatarProps {
  guest: Pick<Guest, 'name' | 'number'>;
  tone?: Tone;
}

export function GuestAvatar({ guest, tone }: GuestAvatarProps) {
  return <Tile isRound tone={tone} text={getInitials(guest.name) || String(guest.number)} />;
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .split(/[\s"'(,]+/)
    .filter(Boolean)
    .map(([initial]) => initial);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}
