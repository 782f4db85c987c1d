import { useEffect, useState } from 'react';
import type { ZonedTime } from '../domain/types';
import { useServices } from '../services/ServicesContext';
import { useAppStateListener } from './useAppStateListener';

const REFRESH_INTERVAL_MS = 10_000;

export function useCurrentTime(): ZonedTime {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getTime);
  useAppStateListener(() => setNow(clock.getTime()));
  useEffect(() => {
    const interval = setInterval(() => setNow(clock.getTime()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);
  return now;
}
