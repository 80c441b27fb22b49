/**
 * HE-AAC may be signalled only by band replication (SBR) data inside its packets.
 * That data is a fill element after the Huffman-coded channels, so it is found
 * from the packet's end, by trying each length that the element could have.
 */
import { bitsAt } from '../bytes';

const END_ELEMENT_BITS = 3;
const FILL_ELEMENT = 0b110;
const ESCAPED_COUNT = 15;
const MAX_FILL_BYTES = 269;
const SBR_PAYLOADS = [0b1101, 0b1110];
const PADDING_PAYLOADS = [0b0000, 0b0001];
/** A constant-bitrate encoder pads a quiet packet with several fill elements. */
const MAX_FILL_ELEMENTS = 6;

/** Plain AAC matches by chance in about one packet of a hundred. */
export function mostHaveSbr(packets: Uint8Array[]): boolean {
  return packets.filter(hasSbr).length > packets.length / 2;
}

function hasSbr(packet: Uint8Array): boolean {
  const lastByte = packet[packet.length - 1];
  const alignmentBits = 31 - Math.clz32(lastByte & -lastByte);
  let end: number | null = packet.length * 8 - alignmentBits - END_ELEMENT_BITS;

  for (let seen = 0; end !== null && seen < MAX_FILL_ELEMENTS; seen++) {
    const fills = fillsEndingAt(packet, end);
    if (fills.some(fill => SBR_PAYLOADS.includes(fill.payloadType))) {
      return true;
    }
    end =
      fills.filter(fill => PADDING_PAYLOADS.includes(fill.payloadType)).pop()
        ?.start ?? null;
  }
  return false;
}

/** Shortest first. Positions are in bits. */
function fillsEndingAt(
  packet: Uint8Array,
  end: number,
): { start: number; payloadType: number }[] {
  const fills = [];
  for (let size = 0; size <= MAX_FILL_BYTES && size * 8 + 15 <= end; size++) {
    const isEscaped = size >= ESCAPED_COUNT;
    const payload = end - size * 8;
    const start = payload - (isEscaped ? 15 : 7);
    if (
      bitsAt(packet, start, 7) ===
        (FILL_ELEMENT << 4) + Math.min(size, ESCAPED_COUNT) &&
      (!isEscaped || bitsAt(packet, start + 7, 8) === size - ESCAPED_COUNT + 1)
    ) {
      fills.push({
        start,
        payloadType: size > 0 ? bitsAt(packet, payload, 4) : 0,
      });
    }
  }
  return fills;
}
