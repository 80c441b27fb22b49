/**
 * The model hears about a minute at a time. Windows overlap, and the frames
 * near an inner edge are thrown away, so every kept frame had its context.
 */
import type { AudioReader } from '../../audio/reader';
import type { Tensor } from '../../services/model';
import { FRAME_SAMPLES, SAMPLE_RATE, type Span } from '../frames';

/** Both divide by four, as the model pools frames in fours. */
export const KEPT_FRAMES = 512;
const CONTEXT_FRAMES = 32;
/** A window's two pieces decode side by side, and each is a short copy on the JS thread. */
const PIECE_SAMPLES = 272 * FRAME_SAMPLES;

export type ModelWindow = { heard: Span; kept: Span };
export type WindowAudio = { heard: Span; tensor: Tensor; spare?: Float32Array };

export function planWindows(frameCount: number): ModelWindow[] {
  const windows: ModelWindow[] = [];
  for (let start = 0; start < frameCount; start += KEPT_FRAMES) {
    const end = Math.min(frameCount, start + KEPT_FRAMES);
    windows.push({
      kept: { start, end },
      heard: {
        start: Math.max(0, start - CONTEXT_FRAMES),
        end: Math.min(frameCount, end + CONTEXT_FRAMES),
      },
    });
  }
  return windows;
}

/**
 * The overlap with `previous` is copied rather than decoded again, and the array
 * of the window before that one is overwritten, so the model must be done with it.
 */
export async function readWindow(
  reader: AudioReader,
  heard: Span,
  previous?: WindowAudio,
): Promise<WindowAudio> {
  const { channels } = reader.index;
  const length = (heard.end - heard.start) * FRAME_SAMPLES;
  const data =
    previous?.spare?.length === channels * length
      ? previous.spare
      : new Float32Array(channels * length);
  const rows = Array.from({ length: channels }, (_, channel) =>
    // The audio may end a frame or so before the window does.
    data
      .subarray(channel * length, (channel + 1) * length)
      .fill(0, -2 * FRAME_SAMPLES),
  );

  const overlap = previous
    ? (previous.heard.end - heard.start) * FRAME_SAMPLES
    : 0;
  for (let channel = 0; previous && channel < channels; channel++) {
    const end = (channel + 1) * previous.tensor.dims[1];
    rows[channel].set(previous.tensor.data.subarray(end - overlap, end));
  }

  const pieces: Promise<void>[] = [];
  for (let offset = overlap; offset < length; offset += PIECE_SAMPLES) {
    pieces.push(
      reader.readInto(
        rows.map(row => row.subarray(offset, offset + PIECE_SAMPLES)),
        heard.start * FRAME_SAMPLES + offset,
        SAMPLE_RATE,
      ),
    );
  }
  await Promise.all(pieces);
  return {
    heard,
    tensor: { data, dims: [channels, length] },
    spare: previous?.tensor.data,
  };
}
