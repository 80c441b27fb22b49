/** AIFF stores its sample rate as an 80-bit float. Whole hertz are enough here. */
import { bigEndian, uintBE } from '../bytes';

const EXPONENT_BIAS = 16_383;

export function float80At(bytes: Uint8Array, at: number): number {
  const exponent = uintBE(bytes, at, 2) - EXPONENT_BIAS;
  return Math.round(uintBE(bytes, at + 2, 4) * 2 ** (exponent - 31));
}

export function toFloat80(value: number): number[] {
  const shift = Math.clz32(value);
  return [
    ...bigEndian(EXPONENT_BIAS + 31 - shift, 2),
    ...bigEndian(value * 2 ** shift, 4),
    ...bigEndian(0, 4),
  ];
}
