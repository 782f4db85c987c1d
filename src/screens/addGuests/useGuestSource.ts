import { useState } from 'react';
import { GuestListError } from '../../domain/guestList/GuestListError';
import { parseGuestTable } from '../../domain/guestList/parseTable';
import type { GuestListEntry, GuestTable } from '../../domain/guestList/types';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { readGuestListFile } from '../../store/thunks/guestThunks';
import { loadTour } from '../../store/thunks/tourThunks';

export type GuestSource =
  | { type: 'table'; name: string; table: GuestTable }
  | { type: 'tour'; name: string; entries: GuestListEntry[] };

/** Reads guests from typed text, a file or an earlier tour, and words what goes wrong. */
export function useGuestSource() {
  const { t, formatTourTitle } = useLocalization();
  const { filePicker, logger } = useServices();
  const dispatch = useAppDispatch();
  const [source, setSource] = useState<GuestSource | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isLoading, setIsLoading] = useState(false);

  function describeError(error: unknown): string {
    if (error instanceof GuestListError) {
      return t(`import.error.${error.code}`, { rowNumber: error.rowNumber });
    }
    logger.logError('Could not read a guest list', error);
    return t('import.error.failed');
  }

  async function loadSource(readSource: () => GuestSource | Promise<GuestSource | null>) {
    setErrorMessage(null);
    setIsLoading(true);
    try {
      setSource(await readSource());
    } catch (error) {
      setErrorMessage(describeError(error));
    }
    setIsLoading(false);
  }

  async function readFile(): Promise<GuestSource | null> {
    const file = await filePicker.pickFile();
    return file && parseSource(file.name, await dispatch(readGuestListFile(file)));
  }

  async function readTour(tourId: string): Promise<GuestSource> {
    const { tour, guests } = await dispatch(loadTour(tourId));
    return { type: 'tour', name: formatTourTitle(tour), entries: guests };
  }

  return {
    source,
    setSource,
    errorMessage,
    isLoading,
    loadText: (text: string) => void loadSource(() => parseSource('', text)),
    loadFile: () => void loadSource(readFile),
    loadTourGuests: (tourId: string) => void loadSource(() => readTour(tourId)),
  };
}

function parseSource(name: string, text: string): GuestSource {
  return { type: 'table', name, table: parseGuestTable(text) };
}
