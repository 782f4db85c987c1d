import Share from 'react-native-share';
import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

it('attaches files as URIs', async () => {
  await shareSheet.shareContent({ title: 'Fjord', text: '48/48', filePaths: ['/cache/a 1.jpg'] });

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    subject: 'Fjord',
    message: '48/48',
    urls: ['file:///cache/a%201.jpg'],
  });
});

it('omits urls when there are no files', async () => {
  await shareSheet.shareContent({ title: 'Fjord', text: '48/48', filePaths: [] });

  expect(Share.open.mock.lastCall[0]).not.toHaveProperty('urls');
});

it('omits message when there is no text', async () => {
  await shareSheet.shareContent({ title: 'Tours', filePaths: ['/cache/tours.zip'] });

  expect(Share.open.mock.lastCall[0]).not.toHaveProperty('message');
});

it('resolves when the user cancels', async () => {
  Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  });

  const sharing = shareSheet.shareContent({ title: 'Fjord', text: '48/48', filePaths: [] });

  await expect(sharing).resolves.toBeUndefined();
});
