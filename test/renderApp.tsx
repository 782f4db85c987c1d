import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { App } from '../App';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { buildStartChange } from '../src/domain/startCount';
import { createEmptyRecord } from '../src/domain/tourRecord';
import { createTour } from '../src/domain/tours';
import { createChangeContext } from '../src/services/changeContext';
import { advanceTime, setAppState, setUpDevice } from './device';
import { createFakeServices } from './fakeServices';

const PRESS_EVENT = { nativeEvent: {} };
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Runs `action`, and then the promises and the timers that are due within `durationMs`. */
export function runAction(action, durationMs = 0) {
  return act(async () => {
    action();
    await advanceTime(durationMs);
  });
}

export function runTimers(durationMs) {
  return runAction(() => {}, durationMs);
}

function setWindow(dimensions) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...dimensions } });
}

export function changeWindow(dimensions) {
  return runAction(() => setWindow(dimensions));
}

export function rotateToLandscape() {
  return changeWindow({ width: PHONE_WINDOW.height, height: PHONE_WINDOW.width });
}

export function changeAppState(appState) {
  return runAction(() => setAppState(appState));
}

/** Launches the real App on `services`. A second call is a restart after a process kill. */
export async function launchApp(services, platform = 'ios') {
  if (!screen.isDetached) {
    screen.unmount();
  }
  setUpDevice(platform);
  setWindow(PHONE_WINDOW);
  render(<App services={services} />);
  await runTimers(0);
  return services;
}

/** Launches the App at Start, past the tutorial. */
export async function renderStart(services = createFakeServices(), platform = 'ios') {
  await services.repository.saveSettings({ ...DEFAULT_SETTINGS, tutorialDone: true });
  return launchApp(services, platform);
}

/** Opens the Counter at the first stop of a tour that starts now. */
export async function renderCounter({ platform, ...setup } = {}, services = createFakeServices()) {
  const context = createChangeContext(services);
  const tour = createTour({ title: '', place: null }, context);
  const stop = { name: '', direction: 'up', mode: 'simple', groupSize: null, ...setup };
  await services.repository.applyChange(
    buildStartChange(createEmptyRecord(tour), { tour, stop }, [], context),
  );
  await renderStart(services, platform);
  await pressButton('Continue count');
  return services;
}

/** Goes from Start through Count Setup. */
export async function startCount({ groupSize, direction, mode } = {}) {
  await pressButton('New count');
  if (groupSize !== undefined) {
    await typeText('Group size', String(groupSize));
  }
  if (direction === 'down') {
    await pressControl('radio', 'Down');
  }
  if (mode === 'identified') {
    await pressControl('radio', 'Identified');
  }
  await pressButton('Start counting');
}

/** Returns the queries of the open sheet, or of the screen when there is none. */
function getTopLayer() {
  const modal = screen.queryByTestId('modal');
  return modal === null ? screen : within(modal);
}

export function pressControl(role, name) {
  const control = getTopLayer().getByRole(role, { name });
  return runAction(() => fireEvent.press(control, PRESS_EVENT));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Both presses arrive before the screen renders again. */
export function doublePressButton(name) {
  const button = getTopLayer().getByRole('button', { name });
  return runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Android sends the back button to the open modal's window instead of to `BackHandler`. */
export function pressAndroidBack() {
  const modal = screen.queryByTestId('modal');
  return runAction(() =>
    modal === null
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : fireEvent(modal, 'requestClose'),
  );
}

export function typeText(label, text) {
  const input = getTopLayer().getByLabelText(label);
  return runAction(() => fireEvent.changeText(input, text));
}

export async function tapCounter(tapCount = 1) {
  for (let index = 0; index < tapCount; index += 1) {
    await runAction(() => fireEvent.press(screen.getByTestId('counter-tap-area'), PRESS_EVENT));
  }
}

export async function pressVolumeButton({ volumeButtons }, pressCount = 1) {
  for (let index = 0; index < pressCount; index += 1) {
    await runAction(volumeButtons.emitPress);
  }
}

export function readCard({ nfcReader }, uid) {
  return runAction(() => nfcReader.emitRead(uid));
}

export function scanCode(payload) {
  return runAction(() => fireEvent(screen.getByTestId('code-scanner-view'), 'read', payload));
}
