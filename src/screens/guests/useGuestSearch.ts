import { useDeferredValue, useMemo, useState } from 'react';
import { createGuestSearch, listAttendance } from '../../domain/attendance';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppSelector } from '../../store/hooks';
import { selectOpenCount } from '../../store/selectors';

/** The attendance at the open stop, and the part of it that matches the search field. */
export function useGuestSearch() {
  const { formatGuestName } = useLocalization();
  const count = useAppSelector(selectOpenCount);
  const [query, setQuery] = useState('');
  const attendance = useMemo(() => (count === null ? [] : listAttendance(count)), [count]);
  const searchGuests = useMemo(
    () => createGuestSearch(attendance, formatGuestName),
    [attendance, formatGuestName],
  );
  // The typed letter shows before the results do.
  const matchedQuery = useDeferredValue(query.trim());
  const matches = useMemo(() => searchGuests(matchedQuery), [searchGuests, matchedQuery]);
  return { attendance, matches, matchedQuery, query, setQuery };
}
