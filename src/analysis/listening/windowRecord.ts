/**
 * The kept frames of one window as bytes of a fixed length: its tuning vector,
 * then each track in turn. A checkpoint stores exactly these.
 */
import type { Tensors } from '../../services/model';
import { COST_PER_NAT, FULL_LEVEL, TRACKS, type Tracks } from '../frames';
import type { Vector } from './tuning';
import { KEPT_FRAMES, type ModelWindow } from './windows';

const TUNING_BYTES = 16;
export const RECORD_BYTES = TRACKS.reduce(
  (bytes, { width }) => bytes + width * KEPT_FRAMES,
  TUNING_BYTES,
);

export function sumTuning(outputs: Tensors, window: ModelWindow): Vector {
  const values = keptValues(outputs.tuning.data, 2, window);
  const sum = { x: 0, y: 0 };
  for (let i = 0; i < values.length; i += 2) {
    sum.x += values[i];
    sum.y += values[i + 1];
  }
  return sum;
}

export function packRecord(
  outputs: Tensors,
  window: ModelWindow,
  tuning: Vector,
): ArrayBuffer {
  const record = new ArrayBuffer(RECORD_BYTES);
  new Float64Array(record, 0, 2).set([tuning.x, tuning.y]);
  let offset = TUNING_BYTES;
  for (const { name, width, unit } of TRACKS) {
    const values = keptValues(outputs[name].data, width, window);
    const pack = unit === 'cost' ? packCosts : packLevels;
    pack(values, new Uint8ClampedArray(record, offset, values.length));
    offset += width * KEPT_FRAMES;
  }
  return record;
}

/** Copies the frames to their place in `tracks`, and returns the tuning vector. */
export function unpackRecord(
  record: ArrayBuffer,
  { kept }: ModelWindow,
  tracks: Tracks,
): Vector {
  let offset = TUNING_BYTES;
  for (const { name, width } of TRACKS) {
    const bytes = new Uint8Array(
      record,
      offset,
      width * (kept.end - kept.start),
    );
    tracks[name].set(bytes, width * kept.start);
    offset += width * KEPT_FRAMES;
  }
  const tuning = new Float64Array(record, 0, 2);
  return { x: tuning[0], y: tuning[1] };
}

function packCosts(
  probabilities: Float32Array,
  bytes: Uint8ClampedArray,
): void {
  const { log } = Math;
  const scale = -COST_PER_NAT;
  for (let i = bytes.length - 1; i >= 0; i--) {
    bytes[i] = scale * log(probabilities[i]);
  }
}

function packLevels(values: Float32Array, bytes: Uint8ClampedArray): void {
  const scale = FULL_LEVEL;
  for (let i = bytes.length - 1; i >= 0; i--) {
    bytes[i] = scale * values[i];
  }
}

function keptValues(
  values: Float32Array,
  width: number,
  { heard, kept }: ModelWindow,
): Float32Array {
  return values.subarray(
    width * (kept.start - heard.start),
    width * (kept.end - heard.start),
  );
}
