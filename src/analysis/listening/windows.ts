/**
 * The model hears about a minute at a time. Windows overlap, and the frames
 * near an inner edge are thrown away, so every kept frame had its context.
 */
import type { AudioReader } from '../../audio/reader';
import type { Tensor } from '../../services/model';
import { FRAME_SAMPLES, SAMPLE_RATE, type Span } from '../frames';

/** Both are even, as the model pools frames in pairs. */
export const KEPT_FRAMES = 672;
const CONTEXT_FRAMES = 48;

export type ModelWindow = { heard: Span; kept: Span };
export type WindowAudio = { heard: Span; tensor: Tensor };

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

/** The overlap with `previous` is copied rather than decoded again. */
export async function readWindow(
  reader: AudioReader,
  heard: Span,
  previous?: WindowAudio,
): Promise<WindowAudio> {
  const length = (heard.end - heard.start) * FRAME_SAMPLES;
  const overlap = previous
    ? (previous.heard.end - heard.start) * FRAME_SAMPLES
    : 0;
  const fresh =
    overlap < length
      ? await reader.read(
          heard.start * FRAME_SAMPLES + overlap,
          length - overlap,
          SAMPLE_RATE,
        )
      : [];

  const channels = previous ? previous.tensor.dims[0] : fresh.length;
  const data = new Float32Array(channels * length);
  fresh.forEach((samples, channel) =>
    data.set(samples, channel * length + overlap),
  );
  for (let channel = 0; previous && channel < channels; channel++) {
    const end = (channel + 1) * previous.tensor.dims[1];
    data.set(
      previous.tensor.data.subarray(end - overlap, end),
      channel * length,
    );
  }
  return { heard, tensor: { data, dims: [channels, length] } };
}
