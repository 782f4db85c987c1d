import { check, openSettings, request } from 'react-native-permissions';
import { advanceTime, logger, setUpDevice } from '../../test/device';
import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => setUpDevice('ios'));

it.each([
  ['android', 'android.permission.CAMERA'],
  ['ios', 'ios.permission.CAMERA'],
])('on %s, requests %s', async (platform, permission) => {
  setUpDevice(platform);

  await createPermissions(logger).requestCamera();

  expect(request).toHaveBeenCalledWith(permission);
});

it.each(['granted', 'denied', 'blocked', 'unavailable'])('reports the status %s', async status => {
  check.mockResolvedValueOnce(status);

  await expect(createPermissions(logger).checkCamera()).resolves.toBe(status);
});

it('shows no dialog for a check', async () => {
  check.mockResolvedValueOnce('denied');

  await createPermissions(logger).checkCamera();

  expect(request).not.toHaveBeenCalled();
});

it('logs a failure to open the settings', async () => {
  const error = new Error('No activity');
  openSettings.mockRejectedValueOnce(error);

  createPermissions(logger).openAppSettings();
  await advanceTime(0);

  expect(logger.logError).toHaveBeenCalledWith('Opening the app settings failed', error);
});
