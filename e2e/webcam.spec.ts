import { resolve } from 'node:path';
import { getChromiumOptions } from '../dev/chromium';
import { writeBarcodeVideo } from './support/barcodeVideo';
import { createFile } from './support/files';
import { expect, test } from './support/test';

const VIDEO_PATH = resolve('build/barcodes.y4m');
const CODES = [
  { format: 'QRCode', payload: 'TICKET-0001' },
  { format: 'EAN13', payload: '4006381333931' },
  { format: 'Code128', payload: 'A-17-B' },
];

test.use({
  permissions: ['camera'],
  launchOptions: {
    ...getChromiumOptions(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO_PATH}`],
  },
});

test.beforeAll(() => writeBarcodeVideo(VIDEO_PATH, CODES));

test('the Scanner reads QR, EAN-13 and Code 128 tickets from video', async ({ app, simulator }) => {
  const rows = CODES.map(({ format, payload }) => `Holder of ${format},${payload}`);
  const file = createFile('tickets.csv', ['Name,Ticket', ...rows].join('\n'));
  await app.skipTutorial();
  await app.startCount({ mode: 'identified', guestList: { file, codes: CODES } });
  await simulator.setChecked('Use webcam', true);

  await app.pressButton('Scan codes');

  await expect(app.getText('of 3 · everyone is here')).toBeVisible({ timeout: 60_000 });
});
