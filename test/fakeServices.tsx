import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createMemoryFileSystem, getFileName } from '../dev/standIns/memoryFileSystem';
import { createMemoryZipArchiver } from '../dev/standIns/memoryZipArchiver';
import { createInMemoryRepository } from './inMemoryRepository';

/** Saturday 12 June 2027, 09:00 at UTC+2. */
const INITIAL_TIME = { timestamp: Date.UTC(2027, 5, 12, 7), utcOffsetMinutes: 120 };

/** One phone. Passing the same object to a new store or App is a restart of the app. */
export function createFakeServices(overrides = {}) {
  const fileSystem = createMemoryFileSystem();
  let cachedSettings = null;
  return {
    repository: createInMemoryRepository(),
    settingsCache: {
      readSettings: async () => cachedSettings,
      async writeSettings(settings) {
        cachedSettings = settings;
      },
    },
    volumeButtons: createFakeVolumeButtons(),
    nfcReader: createFakeNfcReader(),
    camera: createFakeCamera(fileSystem),
    haptics: { playPattern: jest.fn() },
    display: {
      setKeepAwake: jest.fn(),
      setPortraitLock: jest.fn(),
      setNativeTheme: jest.fn(),
      setSystemBarStyle: jest.fn(),
    },
    permissions: {
      checkCamera: jest.fn().mockResolvedValue('granted'),
      requestCamera: jest.fn().mockResolvedValue('granted'),
      openAppSettings: jest.fn(),
    },
    fileSystem,
    filePicker: createFakeFilePicker(fileSystem),
    photoLibrary: { pickPhotos: jest.fn().mockResolvedValue({ status: 'cancelled' }) },
    imageResizer: {
      resizeImage: jest.fn(async sourcePath => {
        const bytes = await fileSystem.readBytes(sourcePath);
        return {
          path: fileSystem.writeTemporaryFile(bytes),
          width: 1600,
          height: 1200,
          bytes: bytes.length,
        };
      }),
    },
    zipArchiver: createMemoryZipArchiver(fileSystem),
    shareSheet: { shareContent: jest.fn().mockResolvedValue(undefined) },
    locale: { getLanguageTags: () => ['en-GB'], uses24HourClock: () => true },
    clock: createFakeClock(),
    logger: { logError: jest.fn() },
    generateId: () => crypto.randomUUID(),
    ...overrides,
  };
}

function createFakeClock() {
  let time = INITIAL_TIME;
  return {
    getTime: () => time,
    advanceMinutes(minutes) {
      time = { ...time, timestamp: time.timestamp + minutes * 60_000 };
    },
    setUtcOffset(utcOffsetMinutes) {
      time = { ...time, utcOffsetMinutes };
    },
  };
}

function createFakeVolumeButtons() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitPress: () => listeners.forEach(listener => listener()),
  };
}

function createFakeNfcReader() {
  let listener = null;
  const reader = {
    status: 'listening',
    sheetMessage: '',
    openSettings: jest.fn(),
    openSession(sessionListener) {
      listener = sessionListener;
      listener.onStatusChange(reader.status);
      return {
        resume: () => reader.emitStatus('listening'),
        pause: () => reader.emitStatus('paused'),
        setSheetMessage(message) {
          reader.sheetMessage = message;
        },
        close() {
          listener = null;
        },
      };
    },
    emitStatus(status) {
      reader.status = status;
      listener?.onStatusChange(status);
    },
    emitRead(uid) {
      if (reader.status === 'listening') {
        listener?.onRead(uid);
      }
    },
  };
  return reader;
}

function createFakeCamera(fileSystem) {
  const capturePhoto = jest.fn(async () => fileSystem.writeTemporaryFile(Uint8Array.of(1, 2, 3)));
  return {
    capturePhoto,
    CodeScannerView: props => <View testID="code-scanner-view" {...props} />,
    PhotoCameraView: function PhotoCameraView({ ref }) {
      useImperativeHandle(ref, () => ({ capturePhoto }));
      return null;
    },
  };
}

function createFakeFilePicker(fileSystem) {
  const picker = {
    exportedFiles: [],
    pickFile: jest.fn().mockResolvedValue(null),
    exportFile: jest.fn(async path => {
      picker.exportedFiles.push({
        name: getFileName(path),
        bytes: await fileSystem.readBytes(path),
      });
      return true;
    }),
    /** Makes this the file that the guide picks, and returns it. */
    setPickedFile({ name, bytes }) {
      const file = {
        name,
        sizeBytes: bytes.length,
        copyToCache: async () => fileSystem.writeTemporaryFile(bytes),
      };
      picker.pickFile.mockResolvedValue(file);
      return file;
    },
  };
  return picker;
}
