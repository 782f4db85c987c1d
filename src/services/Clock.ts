import type { ZonedTime } from '../domain/types';

export interface Clock {
  getTime: () => ZonedTime;
}

export const systemClock: Clock = {
  getTime() {
    const date = new Date();
    // Subtracting from 0 avoids the negative zero that unary minus gives in UTC.
    return { timestamp: date.getTime(), utcOffsetMinutes: 0 - date.getTimezoneOffset() };
  },
};
