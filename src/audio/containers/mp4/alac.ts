import { assertReadable } from '../../errors';
import { bitsAt, uintBE } from '../bytes';
import type { DecodedFormat } from './types';

export const ALAC_CONFIG_BYTES = 24;
const MAX_FRAMES_PER_PACKET = 65_536;
const HAS_LENGTH_BIT = 19;
const LENGTH_BIT = 23;

export function decodedAlacFormat(config: Uint8Array): DecodedFormat {
  const framesPerPacket = uintBE(config, 0, 4);
  assertReadable(
    framesPerPacket > 0 && framesPerPacket <= MAX_FRAMES_PER_PACKET,
  );
  return {
    framesPerPacket,
    channels: uintBE(config, 9, 1),
    sampleRate: uintBE(config, 20, 4),
  };
}

/** The last packet is short, and says by how much. */
export function framesInAlacPacket(
  packet: Uint8Array,
  framesPerPacket: number,
): number {
  return bitsAt(packet, HAS_LENGTH_BIT, 1)
    ? Math.min(framesPerPacket, bitsAt(packet, LENGTH_BIT, 32))
    : framesPerPacket;
}
