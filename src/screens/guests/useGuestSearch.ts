import { useMemo, useState } from 'react';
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
  const matches = useMemo(() => searchGuests(query), [searchGuests, query]);
  return { attendance, matches, query, setQuery };
}
