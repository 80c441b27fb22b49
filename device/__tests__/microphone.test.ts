import { permissions } from './native/prompts';
import { createMicrophone } from '../microphone';
import { describeOnBoth } from './native/platform';

// Jest resolves the iOS file, which lists none of Android's permissions.
jest.mock('react-native-permissions', () => ({
  ...jest.requireActual('react-native-permissions'),
  PERMISSIONS: jest.requireActual('react-native-permissions/mock').PERMISSIONS,
}));

const MICROPHONE = {
  android: 'android.permission.RECORD_AUDIO',
  ios: 'ios.permission.MICROPHONE',
};

describeOnBoth(os => {
  test('the microphone is enough, whatever Android answers about notifications', async () => {
    permissions.request.mockResolvedValue('granted');
    permissions.requestNotifications.mockResolvedValue({ status: 'blocked' });
    expect(await createMicrophone().request()).toBe('granted');
    expect(permissions.request.mock.calls).toEqual([[MICROPHONE[os]]]);
    expect(permissions.requestNotifications).toHaveBeenCalledTimes(
      os === 'android' ? 1 : 0,
    );
  });

  test.each(['denied', 'blocked', 'unavailable'])(
    '%s is a denial, and nothing more is asked',
    async answer => {
      permissions.request.mockResolvedValue(answer);
      expect(await createMicrophone().request()).toBe('denied');
      expect(permissions.requestNotifications).not.toHaveBeenCalled();
    },
  );
});

test("the link opens the app's own settings", async () => {
  await createMicrophone().openSettings();
  expect(permissions.openSettings).toHaveBeenCalledWith('application');
});
