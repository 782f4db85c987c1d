import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { rootReducer } from './rootReducer';
import { writeFailed, writesRecovered } from './slices/storageSlice';
import type { ThunkServices } from './types';
import { createWriteQueue } from './writeQueue';

export function createAppStore(services: Services) {
  const writeQueue = createWriteQueue({
    onFailure(error) {
      services.logger.logError('A queued write failed', error);
      store.dispatch(writeFailed());
    },
    onRecovery() {
      store.dispatch(writesRecovered());
    },
  });
  const extraArgument: ThunkServices = { ...services, writeQueue };

  const store = configureStore({
    reducer: rootReducer,
    // Both checks walk every event on every count. Immer freezes the state without them.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
