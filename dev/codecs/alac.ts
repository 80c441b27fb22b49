/** Apple Lossless, which a phone decodes natively and Chromium not at all. */
import {
  createBitReader,
  type BitReader,
} from '../../src/audio/containers/bitReader';
import { decodedAlacFormat } from '../../src/audio/containers/mp4/alac';

const ELEMENT_HEADER_BITS = 19;
const ESCAPE_PREFIX = 9;
const MAX_MEAN = 0xffff;
/** A running mean below this is followed by the length of a run of zeros. */
const QUIET_MEAN = 128;
const RUNNING_SUM_ORDER = 31;

type RiceCode = { startMean: number; rate: number; maxBits: number };
type Predictor = {
  summed: boolean;
  shift: number;
  rateQuarters: number;
  taps: Int16Array;
};

/** Interleaved samples between −1 and 1. */
export function decodeAlacPacket(
  config: Uint8Array,
  packet: Uint8Array,
): Float32Array {
  const { channels, framesPerPacket } = decodedAlacFormat(config);
  const [depth, rate, startMean, maxBits] = config.subarray(5);
  const bits = createBitReader(packet);
  bits.take(ELEMENT_HEADER_BITS);
  const [hasLength, lowBits, isVerbatim] = [
    bits.take(1),
    bits.take(2) * 8,
    bits.take(1),
  ];
  const frames = hasLength
    ? Math.min(bits.take(32), framesPerPacket)
    : framesPerPacket;
  const fullScale = 2 ** (depth - 1);
  const output = new Float32Array(frames * channels);
  if (isVerbatim) {
    return output.map(() => signed(bits.take(depth), depth) / fullScale);
  }

  const [mixShift, mixWeight] = [bits.take(8), signed(bits.take(8), 8)];
  const predictors = Array.from({ length: channels }, () =>
    takePredictor(bits),
  );
  const lows = new Uint16Array(output.length).map(() => bits.take(lowBits));
  const width = depth - lowBits + channels - 1;
  const highs = predictors.map(predictor => {
    const code = {
      startMean,
      maxBits,
      rate: (rate * predictor.rateQuarters) >> 2,
    };
    return restore(takeResiduals(bits, code, frames, width), predictor, width);
  });
  if (channels === 2 && mixWeight !== 0) {
    unmix(highs, mixWeight, mixShift);
  }
  for (let frame = 0, at = 0; frame < frames; frame++) {
    for (let channel = 0; channel < channels; channel++, at++) {
      output[at] = ((highs[channel][frame] << lowBits) | lows[at]) / fullScale;
    }
  }
  return output;
}

function signed(value: number, width: number): number {
  return (value << (32 - width)) >> (32 - width);
}

function takePredictor(bits: BitReader): Predictor {
  return {
    summed: bits.take(4) !== 0,
    shift: bits.take(4),
    rateQuarters: bits.take(3),
    taps: new Int16Array(bits.take(5)).map(() => bits.take(16)),
  };
}

/** Rice codes whose size follows a running mean. */
function takeResiduals(
  bits: BitReader,
  code: RiceCode,
  count: number,
  width: number,
): Int32Array {
  const residuals = new Int32Array(count);
  let mean = code.startMean;
  let afterZeros = 0;
  for (let i = 0; i < count; i++) {
    const size = Math.min(31 - Math.clz32((mean >> 9) + 3), code.maxBits);
    const folded = takeRice(bits, size, width) + afterZeros;
    residuals[i] = folded & 1 ? -((folded + 1) >>> 1) : folded >>> 1;
    mean =
      folded > MAX_MEAN
        ? MAX_MEAN
        : mean + folded * code.rate - ((mean * code.rate) >> 9);
    afterZeros = mean < QUIET_MEAN && i + 1 < count ? 1 : 0;
    if (afterZeros) {
      const runSize = Math.clz32(mean) - 24 + ((mean + 16) >> 6);
      i += takeRice(bits, Math.min(runSize, code.maxBits), 16);
      mean = 0;
    }
  }
  return residuals;
}

function takeRice(bits: BitReader, size: number, escapeWidth: number): number {
  let prefix = 0;
  while (prefix < ESCAPE_PREFIX && bits.take(1)) {
    prefix++;
  }
  if (prefix === ESCAPE_PREFIX) {
    return bits.take(escapeWidth);
  }
  const high = bits.take(size - 1);
  return (
    (prefix << size) - prefix + (high > 0 ? 2 * high + bits.take(1) - 1 : 0)
  );
}

/** Turns residuals into samples, in place. */
function restore(
  samples: Int32Array,
  predictor: Predictor,
  width: number,
): Int32Array {
  const { taps, shift } = predictor;
  const order = taps.length;
  if (predictor.summed) {
    accumulate(samples, width);
  }
  if (order === 0 || order === RUNNING_SUM_ORDER) {
    return order === 0 ? samples : accumulate(samples, width);
  }
  accumulate(samples.subarray(0, order + 1), width);
  for (let i = order + 1; i < samples.length; i++) {
    const base = samples[i - order - 1];
    let sum = 1 << (shift - 1);
    for (let tap = 0; tap < order; tap++) {
      sum = (sum + Math.imul(taps[tap], samples[i - 1 - tap] - base)) | 0;
    }
    let error = samples[i];
    samples[i] = signed(base + (sum >> shift) + error, width);

    const direction = Math.sign(error);
    for (let tap = order - 1; tap >= 0 && error * direction > 0; tap--) {
      const gap = base - samples[i - 1 - tap];
      const step = Math.sign(gap) * direction;
      taps[tap] -= step;
      error -= (order - tap) * ((gap * step) >> shift);
    }
  }
  return samples;
}

function accumulate(samples: Int32Array, width: number): Int32Array {
  for (let i = 1; i < samples.length; i++) {
    samples[i] = signed(samples[i] + samples[i - 1], width);
  }
  return samples;
}

/** From a weighted middle and a difference to left and right, in place. */
function unmix(
  [first, second]: Int32Array[],
  weight: number,
  shift: number,
): void {
  for (let i = 0; i < first.length; i++) {
    const right = first[i] - ((second[i] * weight) >> shift);
    first[i] = right + second[i];
    second[i] = right;
  }
}
