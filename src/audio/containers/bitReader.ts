import { bitsAt } from './bytes';

export type BitReader = { take(count: number): number; left(): number };

export function createBitReader(bytes: Uint8Array): BitReader {
  let position = 0;
  return {
    take(count) {
      position += count;
      return bitsAt(bytes, position - count, count);
    },
    left: () => bytes.length * 8 - position,
  };
}
