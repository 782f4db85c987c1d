import { advanceTime } from '../../../test/device';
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

describe.each(['android', 'ios'])('on %s', platform => {
  it('reports a device without NFC as unavailable', async () => {
    const { session, statuses } = await openSession(platform, { isSupported: false });

    session.resume();
    await advanceTime(1000);

    expect(statuses).toEqual(['unavailable']);
  });

  it('reads a card that is held for 10 s once', async () => {
    const { reads } = await startListening(platform);

    await presentTag(CARD, 10_000);

    expect(reads).toEqual(['04A1B2C3D4E5F6']);
  });

  it('reads a card again after it was taken away', async () => {
    const { reads } = await startListening(platform);
    await presentTag(CARD);
    await advanceTime(1500);

    await presentTag(CARD);

    expect(reads).toHaveLength(2);
  });

  it('ignores contact bounce', async () => {
    const { reads } = await startListening(platform);
    await presentTag(CARD);
    await advanceTime(300);

    await presentTag(CARD);

    expect(reads).toHaveLength(1);
  });

  it('reads a different card at once', async () => {
    const { reads } = await startListening(platform);

    await presentTag({ id: '04000001' });
    await presentTag({ id: '04000002' });

    expect(reads).toEqual(['04000001', '04000002']);
  });

  it('reports a tag without a UID as an empty read', async () => {
    const { reads } = await startListening(platform);

    await presentTag({});

    expect(reads).toEqual(['']);
  });

  it('passes a random UID on for the domain to refuse', async () => {
    const { reads } = await startListening(platform);

    await presentTag({ id: '08A1B2C3' });

    expect(reads).toEqual(['08A1B2C3']);
  });

  it('reports an ISO 15693 UID with its most significant byte first', async () => {
    const tagByPlatform = {
      android: { id: '78563412500104E0', techTypes: ['android.nfc.tech.NfcV'] },
      ios: { id: 'E004015012345678', tech: 'iso15693' },
    };
    const { reads } = await startListening(platform);

    await presentTag(tagByPlatform[platform]);

    expect(reads).toEqual(['E004015012345678']);
  });

  it('reads nothing while paused', async () => {
    const { session, reads } = await startListening(platform);

    session.pause();
    await presentTag(CARD, 3000);

    expect(reads).toEqual([]);
  });

  it('reads a card that is held across a pause once', async () => {
    const { session, reads } = await startListening(platform);
    nfcDevice.holdTag(CARD);
    await advanceTime(3000);

    session.pause();
    await advanceTime(3000);
    session.resume();
    await advanceTime(3000);

    expect(reads).toHaveLength(1);
  });

  it('reads a card that is held across two sessions once', async () => {
    const { reader, session, listener, reads } = await startListening(platform);
    nfcDevice.holdTag(CARD);
    await advanceTime(3000);

    session.close();
    await advanceTime(3000);
    reader.openSession(listener).resume();
    await advanceTime(3000);

    expect(reads).toHaveLength(1);
  });

  it('reads the last card of one stop as the first card of the next', async () => {
    const { reader, session, listener, reads } = await startListening(platform);
    await presentTag(CARD);
    session.close();
    await advanceTime(60_000);

    reader.openSession(listener).resume();
    await presentTag(CARD, 2000);

    expect(reads).toHaveLength(2);
  });

  it('keeps a new session listening when the previous one is closed late', async () => {
    const { reader, session, listener, reads } = await startListening(platform);
    reader.openSession(listener).resume();

    session.close();
    await presentTag(CARD, 3000);

    expect(reads).toHaveLength(1);
  });

  it('releases the reader on close', async () => {
    const { session } = await startListening(platform);

    session.close();
    await advanceTime(5000);

    expect(nfcDevice).toMatchObject({ readerOptions: null, sheet: null });
  });

  it('releases the reader when it is closed while starting', async () => {
    const { session } = await openSession(platform);

    session.resume();
    session.close();
    await advanceTime(5000);

    expect(nfcDevice).toMatchObject({ readerOptions: null, sheet: null });
  });

  it('reports no status after close', async () => {
    const { session, statuses } = await startListening(platform);

    session.close();
    await advanceTime(1000);

    expect(statuses.at(-1)).toBe('listening');
  });

  it('recovers from a failed start on resume', async () => {
    NfcManager.start.mockRejectedValueOnce(new Error('fail to get current activity'));

    const { statuses } = await startListening(platform);

    expect(statuses).toEqual(['error', 'listening']);
  });
});
