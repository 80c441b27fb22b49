import './native/audio';
import { createMediaSession } from '../mediaSession';
import NativeHeadphones from '../specs/NativeHeadphones';
import { emit, handlers } from './native/audioEvents';
import { system } from './native/audioSystem';
import { describeOnBoth } from './native/platform';

jest.mock('../specs/NativeHeadphones', () => ({
  start: jest.fn(),
  onUnplugged: jest.fn(),
}));
jest.useFakeTimers();

const SONG = {
  title: 'Harbour Lights',
  playing: true,
  positionMs: 75_000,
  durationMs: 214_000,
  speed: 0.8,
};

describeOnBoth(() => {
  test('every song shows Play and Pause, and no control that does nothing', async () => {
    const session = createMediaSession();
    session.show(SONG);
    session.hide();
    session.show(SONG);
    await jest.runAllTimersAsync();
    expect(system.controls).toEqual(new Set(['play', 'pause']));
    expect(system.notification).toEqual({
      title: 'Harbour Lights',
      state: 'playing',
      elapsedTime: 75,
      duration: 214,
      speed: 0.8,
    });
    expect(system.hasFocus).toBe(true);
  });
});

test("a paused song stops the lock screen's clock and takes no focus", async () => {
  createMediaSession().show({ ...SONG, playing: false });
  await jest.runAllTimersAsync();
  expect(system).toMatchObject({
    hasFocus: false,
    notification: { state: 'paused', speed: 0 },
  });
});

test('hiding never overtakes showing', async () => {
  const session = createMediaSession();
  session.show(SONG);
  session.hide();
  await jest.runAllTimersAsync();
  expect(system).toMatchObject({ hasFocus: false, notification: null });
});

test('the controls, a call and a lost route are reported until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createMediaSession().subscribe(listener);
  emit('playbackNotificationPause');
  emit('playbackNotificationPlay');
  emit('interruption', { type: 'began' });
  emit('interruption', { type: 'ended' });
  emit('routeChange', { reason: 'CategoryChange' });
  emit('routeChange', { reason: 'OldDeviceUnavailable' });
  unsubscribe();
  expect(listener.mock.calls.flat()).toEqual([
    'pause',
    'play',
    'interrupted',
    'unplugged',
  ]);
  expect(handlers.size).toBe(0);
});

test("Android's unplugging comes from the app's own module", () => {
  const listener = jest.fn();
  const headphones = jest.mocked(NativeHeadphones!);
  createMediaSession().subscribe(listener);
  headphones.onUnplugged.mock.lastCall![0]();
  expect(headphones.start).toHaveBeenCalled();
  expect(listener.mock.calls).toEqual([['unplugged']]);
});
