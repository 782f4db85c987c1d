import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import { v4 as generateId } from 'uuid';
import { createSqliteRepository } from '../../src/database/sqliteRepository';
import type { Settings } from '../../src/domain/settings';
import { systemClock } from '../../src/services/Clock';
import type { Services } from '../../src/services/Services';
import { createBrowserCamera } from './browserCamera';
import { createBrowserFileServices } from './browserFiles';
import { createBrowserPersistence, loadSnapshot } from './browserPersistence';
import { createMemoryFileSystem } from './memoryFileSystem';
import { addSimulatedFaults } from './simulatedFaults';
import type { SimulatedDevice } from './simulatedDevice';
import { createSimulatedHardware } from './simulatedHardware';
import { createSqlJsDriver } from './sqlJsDriver';

const SETTINGS_KEY = 'tutti-settings';

export async function createBrowserServices(device: SimulatedDevice) {
  const [sqlJs, snapshot] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    loadSnapshot(),
  ]);
  const database = new sqlJs.Database(snapshot?.database);
  const fileSystem = createMemoryFileSystem();
  snapshot?.documents.forEach(([path, bytes]) => fileSystem.writeFile(path, bytes));
  const persistence = createBrowserPersistence(database, fileSystem);
  const driver = addSimulatedFaults(createSqlJsDriver(database), device, () =>
    persistence.scheduleSave(),
  );

  const services: Services = {
    ...createSimulatedHardware(device),
    ...createBrowserFileServices(device, fileSystem),
    repository: createSqliteRepository(driver),
    camera: createBrowserCamera(device, fileSystem),
    settingsCache: {
      readSettings: () =>
        Promise.resolve(
          JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? 'null') as Settings | null,
        ),
      writeSettings: settings =>
        Promise.resolve(localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings))),
    },
    locale: {
      getLanguageTags: () => [...navigator.languages],
      uses24HourClock: () =>
        !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
    },
    clock: systemClock,
    generateId: () => generateId(),
  };
  return { services, fileSystem, persistence };
}
