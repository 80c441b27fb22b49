/**
 * Web Audio has no queue, so each buffer gets a source timed to follow the last.
 * At other speeds the sources run muted, to mark each buffer's end, and the
 * stretcher plays the same buffers on the same schedule.
 */
import type { StretchNode } from 'signalsmith-stretch';
import type { BufferQueue, QueueOptions } from '../../../src/services/output';

/** Time for a change to reach the audio thread. */
const LEAD_SECONDS = 0.025;
const FADE_SECONDS = 0.01;
/** The stretcher also reads behind the position. */
const LOOK_BACK_SECONDS = 0.5;
const PROGRESS_MS = 100;

/** `from` is in seconds of queued audio. */
type Entry = {
  buffer: AudioBuffer;
  from: number;
  source?: AudioBufferSourceNode;
};

export function createBufferQueue(
  context: AudioContext,
  stretch: StretchNode,
  { sampleRate, speed, onProgress, onBufferEnded }: QueueOptions,
): BufferQueue {
  const entries: Entry[] = [];
  const volume = new GainNode(context);
  volume.connect(context.destination);
  /** `position` seconds of queued audio sound at the context's `time`. */
  let anchor = { time: 0, position: 0 };
  let queuedFrames = 0;
  let progressTimer: number | undefined;

  const isStarted = (): boolean => progressTimer !== undefined;
  const timeOf = (position: number): number =>
    anchor.time + (position - anchor.position) / speed;
  const positionOf = (time: number): number =>
    anchor.position + (time - anchor.time) * speed;
  const onWholeFrame = (seconds: number): number =>
    Math.round(seconds * sampleRate) / sampleRate;
  const soon = (): number => onWholeFrame(context.currentTime + LEAD_SECONDS);

  function schedule(entry: Entry): void {
    const from = Math.max(entry.from, anchor.position);
    entry.source = new AudioBufferSourceNode(context, {
      buffer: entry.buffer,
      playbackRate: speed,
    });
    entry.source.onended = () => finishThrough(entry);
    entry.source.connect(volume);
    entry.source.start(timeOf(from), from - entry.from);
  }

  function finishThrough(entry: Entry): void {
    stretch.dropBuffers(entry.from - LOOK_BACK_SECONDS);
    entries.splice(0, entries.indexOf(entry) + 1).forEach(onBufferEnded);
  }

  function stopSources(time: number): void {
    for (const { source } of entries) {
      if (source) {
        source.onended = null;
        source.stop(time);
      }
    }
  }

  function playFrom(position: number, time: number): void {
    stopSources(time);
    anchor = { time, position: onWholeFrame(position) };
    volume.gain.setValueAtTime(speed === 1 ? 1 : 0, time);
    stretch.schedule({
      active: speed !== 1,
      output: time,
      input: anchor.position,
      rate: speed,
    });
    entries.forEach(schedule);
  }

  function reportProgress(): void {
    const { contextTime = 0, performanceTime = 0 } =
      context.getOutputTimestamp();
    const heardTime =
      contextTime + (performance.now() - performanceTime) / 1000;
    // Just after waking, the timestamp is still the one from before the sleep.
    onProgress(positionOf(Math.min(heardTime, context.currentTime)));
  }

  return {
    enqueue(channels) {
      const { length } = channels[0];
      const buffer = new AudioBuffer({
        length,
        sampleRate,
        numberOfChannels: channels.length,
      });
      channels.forEach((samples, channel) =>
        buffer.getChannelData(channel).set(samples),
      );
      stretch.addBuffers(channels);
      const entry = { buffer, from: queuedFrames / sampleRate };
      queuedFrames += length;
      entries.push(entry);
      if (!isStarted()) {
        return;
      }
      const hasRunDry = timeOf(entry.from) <= context.currentTime;
      if (hasRunDry) {
        playFrom(entry.from, soon());
      } else {
        schedule(entry);
      }
    },
    start() {
      playFrom(0, soon());
      progressTimer = window.setInterval(reportProgress, PROGRESS_MS);
      reportProgress();
    },
    setSpeed(nextSpeed) {
      const time = soon();
      const position = positionOf(time);
      speed = nextSpeed;
      if (isStarted()) {
        playFrom(position, time);
      }
    },
    stop() {
      clearInterval(progressTimer);
      volume.gain.cancelScheduledValues(context.currentTime);
      volume.gain.setTargetAtTime(0, context.currentTime, FADE_SECONDS / 3);
      stopSources(soon());
      stretch.schedule({ active: false });
      stretch.dropBuffers();
    },
  };
}
