import { advanceTime, setAppState } from '../../../test/device';
import NfcManager, { nfcDevice } from '../../../test/native/nfcManagerMock';
import {
  CARD,
  openSession,
  presentTag,
  startListening,
} from '../../../test/native/nfcSessionHelpers';

jest.mock('react-native-nfc-manager', () =>
  jest.requireActual('../../../test/native/nfcManagerMock'),
);

it('listens as soon as the session opens', async () => {
  const { statuses } = await openSession('android');

  expect(statuses).toEqual(['listening']);
});

it('uses silent reader mode for every tag family', async () => {
  await openSession('android');

  expect(nfcDevice.readerOptions).toEqual({ isReaderModeEnabled: true, readerModeFlags: 0x18f });
});

it('reads a card again after 500 ms', async () => {
  const { reads } = await startListening('android');
  await presentTag(CARD);
  await advanceTime(400);

  await presentTag(CARD, 100);

  expect(reads).toHaveLength(2);
});

it('reports NFC that is switched off at the start', async () => {
  const { statuses } = await openSession('android', { isEnabled: false });

  expect(statuses).toEqual(['disabled']);
});

it('reports NFC that is switched off during a count', async () => {
  const { statuses } = await startListening('android');

  nfcDevice.setEnabled(false);
  await advanceTime(0);

  expect(statuses).toEqual(['listening', 'disabled']);
});

it('reads again after NFC is switched back on', async () => {
  const { reads } = await startListening('android');
  nfcDevice.setEnabled(false);
  await advanceTime(1000);

  nfcDevice.setEnabled(true);
  await presentTag(CARD, 200);

  expect(reads).toHaveLength(1);
});

it('stays paused when NFC is switched back on', async () => {
  const { session, statuses } = await openSession('android', { isEnabled: false });
  session.pause();

  nfcDevice.setEnabled(true);
  await advanceTime(0);

  expect(statuses).toEqual(['disabled', 'paused']);
});

it('reads a card that is held across a return from the background once', async () => {
  const { reads } = await startListening('android');
  nfcDevice.holdTag(CARD);
  await advanceTime(3000);

  setAppState('background');
  await advanceTime(3000);
  setAppState('active');
  await advanceTime(3000);

  expect(reads).toHaveLength(1);
});

it('opens the NFC settings', async () => {
  const { reader } = await openSession('android');

  reader.openSettings();

  expect(NfcManager.goToNfcSetting).toHaveBeenCalledTimes(1);
});
