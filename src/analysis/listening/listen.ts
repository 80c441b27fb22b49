/** Runs the model over a recording, holding at most two windows of audio. */
import type { AudioReader } from '../../audio/reader';
import type { ModelRunner, Tensors } from '../../services/model';
import { unlessCancelled } from '../cancellation';
import { FRAME_MS, TRACKS, type Hearing, type Tracks } from '../frames';
import { openCheckpoint, type CheckpointFile } from './checkpoint';
import { CONCERT_PITCH, overallCents, retune } from './tuning';
import { packRecord, sumTuning, unpackRecord } from './windowRecord';
import { planWindows, readWindow, type WindowAudio } from './windows';

type ListenOptions = {
  signal?: AbortSignal;
  checkpoint?: CheckpointFile;
  /** From 0, once the first audio is decoded, to 1. */
  onHeard?: (fraction: number) => void;
};

export async function listen(
  model: ModelRunner,
  reader: AudioReader,
  { signal, checkpoint: checkpointFile, onHeard }: ListenOptions = {},
): Promise<Hearing> {
  const { durationMs } = reader.index;
  const frameCount = Math.max(1, Math.ceil(durationMs / FRAME_MS));
  const windows = planWindows(frameCount);
  const tracks = Object.fromEntries(
    TRACKS.map(({ name, width }) => [name, new Uint8Array(width * frameCount)]),
  ) as Tracks;
  let tuning = CONCERT_PITCH;
  let done = 0;
  let readAhead: { index: number; audio: Promise<WindowAudio> } | null = null;

  function nextAudio(): Promise<WindowAudio> {
    return readAhead?.index === done
      ? readAhead.audio
      : readWindow(reader, windows[done].heard);
  }

  function startReadingAfter(current: WindowAudio): void {
    const index = done + 1;
    if (index < windows.length) {
      readAhead = {
        index,
        audio: readWindow(reader, windows[index].heard, current),
      };
      // A failure is reported when the audio is needed, if it still is.
      readAhead.audio.catch(() => {});
    }
  }

  function runModel(audio: WindowAudio, cents: number): Promise<Tensors> {
    const tuningCents = { data: Float32Array.of(cents), dims: [1] };
    return unlessCancelled(signal, () =>
      model.run({ audio: audio.tensor, tuningCents }),
    );
  }

  async function hearNext(): Promise<ArrayBuffer> {
    const window = windows[done];
    const audio = await unlessCancelled(signal, nextAudio);
    onHeard?.(window.kept.start / frameCount);
    startReadingAfter(audio);
    let outputs = await runModel(audio, tuning.filterCents);
    const heard = sumTuning(outputs, window);
    const { filterCents } = retune(tuning, heard);
    if (filterCents !== tuning.filterCents) {
      outputs = await runModel(audio, filterCents);
    }
    return packRecord(outputs, window, heard);
  }

  function keep(record: ArrayBuffer): void {
    const window = windows[done++];
    tuning = retune(tuning, unpackRecord(record, window, tracks));
    onHeard?.(window.kept.end / frameCount);
  }

  const first = await hearNext();
  keep(first);
  const checkpoint =
    checkpointFile && (await openCheckpoint(checkpointFile, first));
  while (checkpoint && done < windows.length) {
    const saved = await unlessCancelled(signal, () => checkpoint.load(done));
    if (!saved) {
      break;
    }
    keep(saved);
  }
  while (done < windows.length) {
    const record = await hearNext();
    await checkpoint?.save(done, record);
    keep(record);
  }
  return { ...tracks, durationMs, tuningCents: overallCents(tuning) };
}
