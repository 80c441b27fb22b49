/** The Xing, Info or VBRI tag that an encoder leaves in a silent first packet. */
import { bitsAt, textAt, uintBE } from '../bytes';
import { headerAt, sideInfoBytesOf } from './header';

const VBRI_OFFSET = 36;
/** Packet count, byte count, contents and quality; a flag bit says which follow. */
const XING_FIELD_BYTES = [4, 4, 100, 4];
const GAPLESS_ENCODERS = ['LAME', 'Lavf', 'Lavc'];
const GAPLESS_OFFSET = 21;
const DECODER_DELAY_FRAMES = 529;

type EncoderTag = {
  delayFrames: number;
  paddingFrames: number;
  packetCount: number | null;
};

const UNTRIMMED = { delayFrames: 0, paddingFrames: 0, packetCount: null };

export function readEncoderTag(packet: Uint8Array): EncoderTag | null {
  if (textAt(packet, VBRI_OFFSET) === 'VBRI') {
    return UNTRIMMED;
  }
  const start = 4 + sideInfoBytesOf(headerAt(packet, 0));
  if (!['Xing', 'Info'].includes(textAt(packet, start))) {
    return null;
  }
  const flags = packet[start + 7];
  const encoderAt = XING_FIELD_BYTES.reduce(
    (at, size, bit) => (flags & (1 << bit) ? at + size : at),
    start + 8,
  );
  const gapless = packet.subarray(encoderAt + GAPLESS_OFFSET);
  if (
    !GAPLESS_ENCODERS.includes(textAt(packet, encoderAt)) ||
    gapless.length < 3
  ) {
    return UNTRIMMED;
  }
  return {
    delayFrames: bitsAt(gapless, 0, 12) + DECODER_DELAY_FRAMES,
    paddingFrames: Math.max(0, bitsAt(gapless, 12, 12) - DECODER_DELAY_FRAMES),
    packetCount: flags & 1 ? uintBE(packet, start + 8, 4) : null,
  };
}
