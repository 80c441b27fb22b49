import './native/audio';
import { BitDepth } from 'react-native-audio-api';
import { StorageFullError } from '../../src/services/errors';
import { createRecorder } from '../recorder';
import { emit, handlers } from './native/audioEvents';
import { NativeBuffer } from './native/audioGraph';
import { NativeRecorder } from './native/audioRecorder';
import { system } from './native/audioSystem';
import { describeOn, describeOnBoth, nextTask } from './native/platform';

async function record(path: string | null = 'takes/one.wav') {
  const listener = {
    onAudio: jest.fn(),
    onPauseRequest: jest.fn(),
    onResumeRequest: jest.fn(),
    onError: jest.fn(),
  };
  const capture = await createRecorder().start(path, listener);
  await nextTask();
  return { capture, listener, native: NativeRecorder.latest };
}

describeOnBoth(() => {
  test('a take is mono 16-bit WAV at its path, without voice processing', async () => {
    const { native } = await record();
    expect(native).toMatchObject({
      state: 'recording',
      path: 'documents/takes/one.wav',
      file: { channelCount: 1, preset: { bitDepth: BitDepth.Bit16 } },
    });
    expect(system).toMatchObject({
      category: 'playAndRecord',
      mode: 'measurement',
      hasFocus: true,
    });
  });

  test('the meter alone writes nothing and shows nothing', async () => {
    const { native } = await record(null);
    expect(native).toMatchObject({ state: 'recording', path: null });
    expect(system).toMatchObject({ hasFocus: false, notification: null });
  });

  test('stopping gives everything back, even when the recorder had died', async () => {
    const { capture, native } = await record();
    native.state = 'idle';
    await capture.stop();
    expect(system).toMatchObject({
      hasFocus: false,
      isSessionActive: false,
      notification: null,
    });
    expect(handlers.size).toBe(0);
  });
});

describeOn('android', () => {
  test('the notification asks for Pause and Resume, and follows them', async () => {
    const { capture, listener } = await record();
    expect(system.notification).toMatchObject({ paused: false });
    emit('recordingNotificationPause');
    expect(listener.onPauseRequest).toHaveBeenCalledTimes(1);
    await capture.pause();
    await nextTask();
    expect(system.notification).toMatchObject({ paused: true });
    emit('recordingNotificationResume');
    expect(listener.onResumeRequest).toHaveBeenCalledTimes(1);
  });
});

test('the length written never falls back to 0 as the file closes', async () => {
  const { capture, listener, native } = await record();
  const buffer = new NativeBuffer(1, 4);
  native.secondsWritten = 1.5;
  emit('audioReady', { buffer });
  const stopping = capture.stop();
  emit('audioReady', { buffer });
  await stopping;
  expect(listener.onAudio.mock.calls).toEqual([[buffer.channels[0], 1500]]);
});

test('a call asks for a pause, and Resume is refused until it ends', async () => {
  const { capture, listener, native } = await record();
  Object.assign(system, {
    isInCall: true,
    isSessionActive: false,
    hasFocus: false,
  });
  emit('interruption', { type: 'began' });
  expect(listener.onPauseRequest).toHaveBeenCalledTimes(1);
  await capture.pause();
  await expect(capture.resume()).rejects.toThrow('in use');

  system.isInCall = false;
  await capture.resume();
  expect(native.state).toBe('recording');
  expect(system).toMatchObject({ isSessionActive: true, hasFocus: true });
});

test('a start that returns an error rejects and holds nothing', async () => {
  NativeRecorder.nextStartFailure = 'Failed to open audio stream';
  await expect(record()).rejects.toThrow('Failed to open audio stream');
  expect(system.isSessionActive).toBe(false);
  expect(handlers.size).toBe(0);
});

test('a write onto a full disk is named', async () => {
  const { listener } = await record();
  emit('recorderError', { message: 'No space left on device' });
  expect(listener.onError).toHaveBeenCalledWith(expect.any(StorageFullError));
});
