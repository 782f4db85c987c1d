import type { ChangeContext } from '../domain/types';
import type { Services } from './Services';

export function createChangeContext({ clock, generateId }: Services): ChangeContext {
  return { now: clock.getTime(), generateId };
}
