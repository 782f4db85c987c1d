// Mocks react-native-volume-manager (VolumeManager.m) and VolumeKeysModule.kt on one system volume.
const VOLUME_STEP = 1 / 16;
/** Native calls are queued on the main thread, so a press can overtake a restore. */
const NATIVE_CALL_LATENCY_MS = 20;

const volumeListeners = new Set();
const keyListeners = new Set();
let areKeysIntercepted = false;

export const audioDevice = {
  volume: 0,
  isIndicatorEnabled: true,

  reset(volume) {
    Object.assign(audioDevice, { volume, isIndicatorEnabled: true });
    volumeListeners.clear();
    keyListeners.clear();
    areKeysIntercepted = false;
  },

  /** Every change is reported, whatever its cause, rounded to 0.05 as on recent iOS versions. */
  changeVolume(volume) {
    if (volume !== audioDevice.volume) {
      audioDevice.volume = volume;
      audioDevice.emitVolume();
    }
  },

  emitVolume() {
    const volume = Math.round(audioDevice.volume * 20) / 20;
    [...volumeListeners].forEach(listener => listener({ volume }));
  },

  pressButton(direction) {
    if (areKeysIntercepted) {
      [...keyListeners].forEach(listener => listener(null));
      return;
    }
    const volume = audioDevice.volume + (direction === 'up' ? VOLUME_STEP : -VOLUME_STEP);
    audioDevice.changeVolume(Math.min(Math.max(volume, 0), 1));
  },
};

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const VolumeManager = {
  enable: jest.fn(() => Promise.resolve()),
  getVolume: jest.fn(async () => ({ volume: audioDevice.volume })),
  addVolumeListener: listener => addListener(volumeListeners, listener),
  async showNativeVolumeUI({ enabled }) {
    setTimeout(() => {
      audioDevice.isIndicatorEnabled = enabled;
    }, NATIVE_CALL_LATENCY_MS);
  },
  async setVolume(volume, { showUI = false } = {}) {
    setTimeout(() => {
      audioDevice.isIndicatorEnabled = showUI;
      audioDevice.changeVolume(volume);
    }, NATIVE_CALL_LATENCY_MS);
  },
};

export const NativeVolumeKeysAndroid = {
  onPress: listener => addListener(keyListeners, listener),
  setEnabled(isEnabled) {
    areKeysIntercepted = isEnabled;
  },
};
