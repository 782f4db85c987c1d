import { createNfcReader } from '../../src/native/nfc/nfcReader';
import { advanceTime, logger, setUpDevice } from '../device';
import { nfcDevice } from './nfcManagerMock';

export const CARD = { id: '04A1B2C3D4E5F6' };

export async function openSession(platform, deviceOverrides) {
  setUpDevice(platform);
  nfcDevice.reset(deviceOverrides);
  const reads = [];
  const statuses = [];
  const listener = {
    onRead: jest.fn(uid => reads.push(uid)),
    onStatusChange: status => statuses.push(status),
  };
  const reader = createNfcReader(logger);
  const session = reader.openSession(listener);
  await advanceTime(0);
  return { reader, session, listener, reads, statuses };
}

export async function startListening(platform) {
  const context = await openSession(platform);
  context.session.resume();
  await advanceTime(2000);
  return context;
}

export async function presentTag(tag, durationMs = 100) {
  nfcDevice.holdTag(tag);
  await advanceTime(durationMs);
  nfcDevice.removeTag();
}
