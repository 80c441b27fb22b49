/** The transport. Every jump stops one stream and starts another, so none can overtake a later one. */
import { messageOf } from '../../common/errors';
import { createInTurn } from '../../common/inTurn';
import { clamp } from '../../common/numbers';
import type { Services } from '../../services';
import type { AudioReader } from '../reader';
import {
  clocksAgree,
  positionAt,
  stoppedClock,
  type PlaybackClock,
} from './clock';
import { countInAt, renderCountIn } from './countIn';
import { createFeed, type Feed } from './feed';
import { createStream, type Stream } from './stream';
import {
  TRAINER_STEP_PERCENT,
  type Loop,
  type Playback,
  type PlaybackListener,
  type PlaybackSettings,
  type PlaybackStatus,
} from './types';

const SHORTEST_LOOP_MS = 100;
const AT_END_MS = 50;
const FULL_SPEED_PERCENT = 100;

type PlaybackOptions = {
  positionMs: number;
  settings: PlaybackSettings;
  listener: PlaybackListener;
};

export function createPlayback(
  { output, mediaSession }: Pick<Services, 'output' | 'mediaSession'>,
  reader: AudioReader,
  { positionMs: initialMs, settings, listener }: PlaybackOptions,
): Playback {
  const { durationMs } = reader.index;
  const inTurn = createInTurn();
  let status: PlaybackStatus = 'paused';
  let clock = stoppedClock(clamp(initialMs, 0, durationMs));
  let running: { feed: Feed; stream: Stream } | null = null;
  let lastHeardMs = 0;
  let hasPlayed = false;

  const positionMs = (): number => positionAt(clock, Date.now());
  const speed = (): number => settings.speedPercent / FULL_SPEED_PERCENT;

  function setClock(next: PlaybackClock): void {
    clock = next;
    listener.onClock(clock);
  }

  function setStatus(next: PlaybackStatus): void {
    if (next !== status) {
      status = next;
      listener.onStatus(status);
    }
    showNowPlaying();
  }

  function showNowPlaying(): void {
    if (hasPlayed) {
      mediaSession.show({
        title: settings.title,
        playing: status !== 'paused',
        positionMs: positionMs(),
        durationMs,
        speed: speed(),
      });
    }
  }

  function startFrom(fromMs: number, countsIn: boolean): void {
    running?.stream.stop();
    const countIn =
      countsIn && settings.countIn ? countInAt(settings.countIn, fromMs) : null;
    const feed = createFeed(
      reader,
      fromMs,
      playableLoop(settings.loop, durationMs),
    );
    const stream = createStream(output, {
      feed,
      clicks: countIn && renderCountIn(countIn, feed.sampleRate),
      speed: speed(),
      listener: {
        onHeard: (heardMs, inMs) => follow(heardMs, inMs, feed.loop()),
        onStalled: stalledMs => setClock(stoppedClock(stalledMs)),
        onPassEnded: train,
        onEnded: () => stopAt(durationMs),
        onFailed(error) {
          pause();
          listener.onError(messageOf(error));
        },
      },
    });
    running = { feed, stream };
    hasPlayed = true;
    void inTurn(stream.open);
    setClock(stoppedClock(fromMs));
    setStatus(countIn ? 'counting' : 'playing');
  }

  function follow(heardMs: number, inMs: number, loop: Loop | null): void {
    const heard: PlaybackClock = {
      positionMs: heardMs,
      atMs: Date.now() + inMs / speed(),
      rate: speed(),
      endMs: loop?.endMs ?? durationMs,
      wrapToMs: loop?.startMs ?? null,
    };
    if (!clocksAgree(clock, heard)) {
      setClock(heard);
    }
    if (status === 'counting' && inMs === 0) {
      setStatus('playing');
    } else if (heardMs < lastHeardMs) {
      // The lock screen runs its own clock, which knows nothing of loops.
      showNowPlaying();
    }
    lastHeardMs = heardMs;
    listener.onProgress(heardMs);
  }

  function train(): void {
    if (settings.trainerEnabled && settings.speedPercent < FULL_SPEED_PERCENT) {
      const speedPercent = Math.min(
        FULL_SPEED_PERCENT,
        settings.speedPercent + TRAINER_STEP_PERCENT,
      );
      update({ speedPercent });
      listener.onTrainerStep(speedPercent);
    }
  }

  function silence(): void {
    if (running) {
      running.stream.stop();
      running = null;
      // Hardware that fails to sleep is still silent, so there is nothing to tell.
      void inTurn(async () => running ?? output.suspend());
    }
  }

  function stopAt(atMs: number): void {
    silence();
    setClock(stoppedClock(atMs));
    setStatus('paused');
  }

  function play(): void {
    if (!running) {
      const isAtEnd = positionMs() >= durationMs - AT_END_MS;
      startFrom(
        isAtEnd
          ? (playableLoop(settings.loop, durationMs)?.startMs ?? 0)
          : positionMs(),
        true,
      );
    }
  }

  function pause(): void {
    if (running) {
      stopAt(positionMs());
    }
  }

  function seek(wantedMs: number): void {
    const toMs = clamp(wantedMs, 0, durationMs);
    if (running) {
      startFrom(toMs, status === 'counting');
    } else {
      stopAt(toMs);
    }
  }

  function applyLoop(): void {
    const loop = playableLoop(settings.loop, durationMs);
    const nowMs = positionMs();
    if (loop && (nowMs < loop.startMs || nowMs >= loop.endMs)) {
      seek(loop.startMs);
    } else if (running && !running.feed.changeLoop(loop)) {
      seek(nowMs);
    }
  }

  function update(changes: Partial<PlaybackSettings>): void {
    const { title, loop, speedPercent } = settings;
    settings = { ...settings, ...changes };
    if (settings.speedPercent !== speedPercent) {
      running?.stream.setSpeed(speed());
    }
    if (settings.speedPercent !== speedPercent || settings.title !== title) {
      showNowPlaying();
    }
    if (
      settings.loop?.startMs !== loop?.startMs ||
      settings.loop?.endMs !== loop?.endMs
    ) {
      applyLoop();
    }
  }

  const unsubscribe = mediaSession.subscribe(event =>
    event === 'play' ? play() : pause(),
  );

  return {
    play,
    pause,
    seek,
    update,
    positionMs,
    dispose() {
      unsubscribe();
      silence();
      clock = stoppedClock(positionMs());
      mediaSession.hide();
    },
  };
}

/** A saved loop can overrun audio that was picked again. */
function playableLoop(loop: Loop | null, durationMs: number): Loop | null {
  const endMs = Math.min(loop?.endMs ?? 0, durationMs);
  return loop && endMs - loop.startMs >= SHORTEST_LOOP_MS
    ? { startMs: loop.startMs, endMs }
    : null;
}
