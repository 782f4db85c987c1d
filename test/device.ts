import { AppState, Platform } from 'react-native';

const appStateSubscriptions = new Set();

export const logger = { logError: jest.fn() };

/** Starts a test on `platform`, in the foreground and with fake timers. */
export function setUpDevice(platform) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  appStateSubscriptions.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    const subscription = { listener, remove: () => appStateSubscriptions.delete(subscription) };
    appStateSubscriptions.add(subscription);
    return subscription;
  });
}

export function setAppState(appState) {
  AppState.currentState = appState;
  [...appStateSubscriptions].forEach(({ listener }) => listener(appState));
}

export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
