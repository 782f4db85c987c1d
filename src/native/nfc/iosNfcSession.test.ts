import { advanceTime, logger, setAppState } from '../../../test/device';
import { nfcDevice } from '../../../test/native/nfcManagerMock';
import {
  CARD,
  openSession,
  presentTag,
  startListening,
} from '../../../test/native/nfcSessionHelpers';

jest.mock('react-native-nfc-manager', () =>
  jest.requireActual('../../../test/native/nfcManagerMock'),
);

it('starts paused', async () => {
  const { statuses } = await openSession('ios');

  expect(statuses).toEqual(['paused']);
});

it('shows a new message on the open sheet', async () => {
  const { session } = await startListening('ios');

  session.setSheetMessage('31 of 48');

  expect(nfcDevice.sheet.message).toBe('31 of 48');
});

it('shows the newest message on the sheet that follows a timeout', async () => {
  const { session } = await startListening('ios');
  session.setSheetMessage('31 of 48');

  await advanceTime(65_000);

  expect(nfcDevice).toMatchObject({ sheetRequestCount: 2, sheet: { message: '31 of 48' } });
});

it('still reads after ten session timeouts', async () => {
  const { reads } = await startListening('ios');
  await advanceTime(630_000);

  await presentTag(CARD);

  expect(reads).toHaveLength(1);
});

it('reads a card that is held across a session timeout once', async () => {
  const { reads } = await startListening('ios');

  await presentTag(CARD, 70_000);

  expect(reads).toHaveLength(1);
});

it('pauses when the user cancels the sheet', async () => {
  const { statuses } = await startListening('ios');

  nfcDevice.cancelSheet();
  await advanceTime(10_000);

  expect(statuses).toEqual(['paused', 'listening', 'paused']);
});

it('does not reopen a sheet that the user cancels between two requests', async () => {
  const { listener } = await startListening('ios');
  listener.onRead.mockImplementationOnce(nfcDevice.cancelSheet);

  await presentTag(CARD, 10_000);

  expect(nfcDevice.sheet).toBeNull();
});

it('reads again when it is resumed after a cancel', async () => {
  const { session, reads } = await startListening('ios');
  nfcDevice.cancelSheet();
  await advanceTime(0);

  session.resume();
  await presentTag(CARD, 2000);

  expect(reads).toHaveLength(1);
});

it('waits for the previous sheet to close before it opens the next', async () => {
  const { session } = await startListening('ios');

  session.pause();
  session.resume();
  await advanceTime(5000);

  expect(nfcDevice.sheetRequestCount).toBe(2);
  expect(logger.logError).not.toHaveBeenCalled();
});

it('keeps listening while the app is inactive', async () => {
  const { statuses } = await startListening('ios');

  setAppState('inactive');
  await advanceTime(1000);

  expect(statuses.at(-1)).toBe('listening');
});

it('pauses in the background', async () => {
  const { statuses } = await startListening('ios');

  setAppState('background');
  await advanceTime(1000);

  expect(statuses.at(-1)).toBe('paused');
});

it('reports an error after four failed restarts', async () => {
  const { session, statuses } = await openSession('ios', { isBusy: true });

  session.resume();
  await advanceTime(60_000);

  expect(statuses.at(-1)).toBe('error');
  expect(nfcDevice.sheetRequestCount).toBe(5);
});
