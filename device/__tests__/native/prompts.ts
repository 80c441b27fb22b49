/** The modules that put a system prompt on screen. A test supplies the user's answer. */
import { NativeModules } from 'react-native';

export const documentPicker = { pick: jest.fn() };
export const permissions = {
  getConstants: () => ({ available: ['ios.permission.MICROPHONE'] }),
  request: jest.fn(),
  requestNotifications: jest.fn(),
  openSettings: jest.fn(),
};

Object.assign(NativeModules, {
  RNDocumentPicker: documentPicker,
  RNPermissions: permissions,
});

beforeEach(() => jest.resetAllMocks());
