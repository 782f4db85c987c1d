import { del, get, set } from 'idb-keyval';
import type { Database } from 'sql.js';
import type { MemoryFileSystem } from './memoryFileSystem';
import { exportDatabase } from './sqlJsDriver';

const SNAPSHOT_KEY = 'tutti-snapshot';
const SAVE_DELAY_MS = 100;

interface Snapshot {
  database: Uint8Array;
  documents: [path: string, bytes: Uint8Array][];
}

export function loadSnapshot(): Promise<Snapshot | undefined> {
  return get<Snapshot>(SNAPSHOT_KEY);
}

/** Copies the database and the document directory to IndexedDB, so that they survive a reload. */
export function createBrowserPersistence(database: Database, fileSystem: MemoryFileSystem) {
  let saveTimeout: number | undefined;

  function cancelSave() {
    clearTimeout(saveTimeout);
    saveTimeout = undefined;
  }

  function saveSnapshot(): Promise<void> {
    cancelSave();
    const documents = [...fileSystem.files].filter(([path]) =>
      path.startsWith(fileSystem.documentDirectory),
    );
    return set(SNAPSHOT_KEY, { database: exportDatabase(database), documents } satisfies Snapshot);
  }

  addEventListener('beforeunload', () => {
    if (saveTimeout !== undefined) {
      void saveSnapshot();
    }
  });

  return {
    saveSnapshot,
    scheduleSave: () => {
      saveTimeout ??= window.setTimeout(() => void saveSnapshot(), SAVE_DELAY_MS);
    },
    eraseData: () => {
      cancelSave();
      localStorage.clear();
      return del(SNAPSHOT_KEY);
    },
  };
}
