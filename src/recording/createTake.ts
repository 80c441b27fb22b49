/**
 * A take cannot be played again, so nothing here discards one. Its file stays
 * where start-up looks for it until it has become a project.
 */
import type { AppDispatch } from '../app/store';
import { MAX_DURATION_MS } from '../audio/limits';
import { messageOf } from '../common/errors';
import { createInTurn } from '../common/inTurn';
import { defaultTakeName, keepTake, newTakePath } from '../library/takes';
import type { Services } from '../services';
import { StorageFullError } from '../services/errors';
import type { Capture, CaptureListener } from '../services/recorder';
import { levelOf } from './level';
import {
  isUnderWay,
  type Take,
  type TakeListener,
  type TakeState,
} from './takeState';

/** Left free for the project's rows. Android's recorder never reports a full disk. */
const RESERVE_BYTES = 20 * 2 ** 20;
const STORAGE_CHECK_MS = 1000;

const AT_LIMIT = 'Recording stops at 2 hours';
const NOTHING_RECORDED = 'Nothing was recorded';

export function createTake(
  {
    files,
    microphone,
    recorder,
  }: Pick<Services, 'files' | 'microphone' | 'recorder'>,
  dispatch: AppDispatch,
  listener: TakeListener,
): Take {
  const inTurn = createInTurn();
  let state: TakeState = { phase: 'asking' };
  let capture: Capture | null = null;
  let nextStorageCheckMs = 0;

  function enter(next: TakeState): void {
    state = next;
    listener.onState(state);
  }

  /** A failure ends the recording, if there is one, and the user is told why. */
  function run(step: () => Promise<void>): Promise<void> {
    return inTurn(() => step().catch(fail));
  }

  async function fail(error: unknown): Promise<void> {
    if (state.phase === 'asking' || state.phase === 'ready') {
      enter({ phase: 'ready', notice: messageOf(error) });
    }
    await stop(messageOf(error));
  }

  const captureListener: CaptureListener = {
    onAudio(samples, capturedMs) {
      if (state.phase === 'ready') {
        listener.onMeter(levelOf(samples), 0);
      } else if (state.phase === 'recording') {
        listener.onMeter(
          levelOf(samples),
          Math.min(capturedMs, MAX_DURATION_MS),
        );
        enforceLimits(capturedMs);
      }
    },
    onPauseRequest: () => run(pause),
    onResumeRequest: () => run(resume),
    onError: error => run(() => fail(error)),
  };

  /** Driven by the audio, because Android halts timers behind a locked screen. */
  function enforceLimits(capturedMs: number): void {
    if (capturedMs >= MAX_DURATION_MS) {
      void run(() => stop(AT_LIMIT));
    } else if (capturedMs >= nextStorageCheckMs) {
      nextStorageCheckMs = capturedMs + STORAGE_CHECK_MS;
      void run(requireStorage);
    }
  }

  async function requireStorage(): Promise<void> {
    if ((await files.freeBytes()) < RESERVE_BYTES) {
      throw new StorageFullError();
    }
  }

  async function releaseMicrophone(): Promise<void> {
    const open = capture;
    capture = null;
    // A file that failed to close is repaired like one left by a kill.
    await open?.stop().catch(() => undefined);
  }

  async function ask(): Promise<void> {
    if (state.phase === 'asking' || state.phase === 'denied') {
      enter({
        phase: (await microphone.request()) === 'granted' ? 'ready' : 'denied',
      });
      await setMetering(true);
    }
  }

  async function setMetering(isOn: boolean): Promise<void> {
    if (state.phase !== 'ready') {
      return;
    }
    if (isOn) {
      capture ??= await recorder.start(null, captureListener);
    } else {
      await releaseMicrophone();
    }
  }

  async function start(): Promise<void> {
    if (state.phase !== 'ready') {
      return;
    }
    await requireStorage();
    await releaseMicrophone();
    const path = dispatch(newTakePath());
    try {
      capture = await recorder.start(path, captureListener);
    } catch (error) {
      await files.remove(path);
      throw error;
    }
    nextStorageCheckMs = STORAGE_CHECK_MS;
    enter({ phase: 'recording', path });
  }

  async function pause(): Promise<void> {
    if (state.phase === 'recording') {
      await capture?.pause();
      enter({ ...state, phase: 'paused' });
    }
  }

  async function resume(): Promise<void> {
    if (state.phase !== 'paused') {
      return;
    }
    const { path } = state;
    try {
      await capture?.resume();
      enter({ phase: 'recording', path });
    } catch (error) {
      // A call may still hold the microphone, so the take waits.
      enter({ phase: 'paused', path, notice: messageOf(error) });
    }
  }

  async function stop(notice?: string): Promise<void> {
    if (isUnderWay(state)) {
      const { path } = state;
      await releaseMicrophone();
      enter({ phase: 'naming', path, name: defaultTakeName(path), notice });
    }
  }

  async function keep(typedName?: string): Promise<void> {
    if (state.phase !== 'naming' && state.phase !== 'unsaved') {
      return;
    }
    const { path, notice = NOTHING_RECORDED } = state;
    const name = typedName || state.name;
    enter({ phase: 'saving' });
    try {
      const projectId = await dispatch(keepTake(path, name));
      enter(
        projectId === null
          ? { phase: 'ready', notice }
          : { phase: 'kept', projectId },
      );
    } catch (error) {
      enter({ phase: 'unsaved', path, name, notice: messageOf(error) });
    }
  }

  return {
    ask: () => run(ask),
    setForeground: isForeground => run(() => setMetering(isForeground)),
    start: () => run(start),
    pause: () => run(pause),
    resume: () => run(resume),
    stop: () => run(stop),
    keep: name =>
      run(async () => {
        await keep(name);
        await setMetering(true);
      }),
    close: () =>
      run(async () => {
        await releaseMicrophone();
        await stop();
        await keep();
      }),
  };
}
