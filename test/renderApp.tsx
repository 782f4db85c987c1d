import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../App';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { advanceTime, setUpDevice } from './device';
import { createFakeServices } from './fakeServices';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Runs `action`, and then the promises and the timers that are due within `durationMs`. */
export function runAction(action, durationMs = 0) {
  return act(async () => {
    action();
    await advanceTime(durationMs);
  });
}

export function setWindow(dimensions) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...dimensions } });
}

/** Launches the real App on `services`. A second call is a restart after a process kill. */
export async function launchApp(services, platform = 'ios') {
  if (!screen.isDetached) {
    screen.unmount();
  }
  setUpDevice(platform);
  setWindow(PHONE_WINDOW);
  render(<App services={services} />);
  await runAction(() => {});
  return services;
}

/** Launches the App at Start, past the tutorial. */
export async function renderStart(services = createFakeServices()) {
  await services.repository.saveSettings({ ...DEFAULT_SETTINGS, tutorialDone: true });
  return launchApp(services);
}

export async function renderCounter(setup = {}, services = createFakeServices()) {
  await renderStart(services);
  await startCount(setup);
  return services;
}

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
  return runAction(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function typeText(label, text) {
  const input = getTopLayer().getByLabelText(label);
  return runAction(() => fireEvent.changeText(input, text));
}

export async function tapCounter(tapCount = 1) {
  for (let index = 0; index < tapCount; index += 1) {
    await runAction(() => fireEvent.press(screen.getByTestId('counter-tap-area')));
  }
}

export function readCard({ nfcReader }, uid) {
  return runAction(() => nfcReader.emitRead(uid));
}

export function scanCode(payload) {
  return runAction(() => fireEvent(screen.getByTestId('code-scanner-view'), 'read', payload));
}
