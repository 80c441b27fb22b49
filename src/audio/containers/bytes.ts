/** Reading and writing binary fields. A read past the end refuses the file. */
import { assertReadable } from '../errors';

export function uintBE(bytes: Uint8Array, at: number, width: number): number {
  assertReadable(at + width <= bytes.length);
  let value = 0;
  for (let i = 0; i < width; i++) {
    value = value * 256 + bytes[at + i];
  }
  return value;
}

export function uintLE(bytes: Uint8Array, at: number, width: number): number {
  assertReadable(at + width <= bytes.length);
  let value = 0;
  for (let i = width - 1; i >= 0; i--) {
    value = value * 256 + bytes[at + i];
  }
  return value;
}

/** Up to 32 bits, counted from the top bit of the first byte. */
export function bitsAt(bytes: Uint8Array, bit: number, count: number): number {
  assertReadable(bit + count <= bytes.length * 8);
  let value = 0;
  for (let at = bit; at < bit + count; at++) {
    value = (value << 1) | ((bytes[at >> 3] >> (7 - (at & 7))) & 1);
  }
  return value >>> 0;
}

/** Shorter at the end of `bytes`, so that it can probe for a tag. */
export function textAt(bytes: Uint8Array, at: number, length = 4): string {
  let text = '';
  for (let i = at; i < at + length && i < bytes.length; i++) {
    text += String.fromCharCode(bytes[i]);
  }
  return text;
}

export function ascii(text: string): number[] {
  return text.split('').map(character => character.charCodeAt(0));
}

export function littleEndian(value: number, width: number): number[] {
  const bytes = [];
  for (let rest = value; bytes.length < width; rest = Math.floor(rest / 256)) {
    bytes.push(rest % 256);
  }
  return bytes;
}

export function bigEndian(value: number, width: number): number[] {
  return littleEndian(value, width).reverse();
}

export function totalLength(parts: ArrayLike<number>[]): number {
  return parts.reduce((sum, part) => sum + part.length, 0);
}

export function joinBytes(parts: ArrayLike<number>[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(totalLength(parts));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}
