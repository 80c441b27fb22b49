/** AudioAPIModule.kt and .mm: the audio session, the focus and the notifications. */
import { Platform } from 'react-native';
import { nextTask } from './platform';

const IOS_DEFAULT_CONTROLS = [
  'play',
  'pause',
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
];

type Fields = Record<string, unknown>;
type System = {
  category: string;
  mode: string;
  isSessionActive: boolean;
  isInCall: boolean;
  hasFocus: boolean;
  notification: Fields | null;
  controls: Set<unknown> | null;
};

const IDLE: System = {
  category: '',
  mode: '',
  isSessionActive: false,
  isInCall: false,
  hasFocus: false,
  notification: null,
  controls: null,
};

export const system = { ...IDLE };

beforeEach(() => {
  Object.assign(system, IDLE);
});

export const audioModule = {
  setAudioSessionOptions: (category: string, mode: string) =>
    Object.assign(system, { category, mode }),
  setAudioSessionActivity: async (active: boolean) =>
    (system.isSessionActive = active),
  observeAudioInterruptions: (_focus: string, enabled: boolean) =>
    (system.hasFocus = enabled),
  /** Slower than hiding, which a concurrent queue allows. */
  async showNotification(
    _type: string,
    _key: string,
    { control, enabled, ...fields }: Fields,
  ) {
    await nextTask();
    system.notification = { ...system.notification, ...fields };
    system.controls ??= new Set(
      Platform.OS === 'ios' ? IOS_DEFAULT_CONTROLS : [],
    );
    system.controls[enabled ? 'add' : 'delete'](control);
    return { success: true };
  },
  async hideNotification() {
    system.notification = null;
    if (Platform.OS === 'android') {
      system.controls = null;
    }
    return { success: true };
  },
};
