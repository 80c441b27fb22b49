/** The four bytes that start every MPEG Layer III packet, as one number. */

const SYNC_AND_LAYER_MASK = 0xffe6_0000 | 0;
const SYNC_AND_LAYER_III = 0xffe2_0000 | 0;
const VERSION_AND_RATE_MASK = 0x0018_0c00;
const MPEG_1_BIT = 0x0008_0000;
const NO_CHECKSUM_BIT = 0x0001_0000;
const BITRATE_MASK = 0xf000;
const TOP_BITRATE = 0xe000;
const MONO_BITS = 0xc0;

/** Zero marks what cannot be read: free format, and the reserved values. */
const MPEG_1_KBPS = [
  0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 0,
];
const MPEG_2_KBPS = [
  0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160, 0,
];
const MPEG_1_RATES_HZ = [44_100, 48_000, 32_000, 0];
/** MPEG-2.5, reserved, MPEG-2, MPEG-1. */
const RATE_FACTORS = [0.25, 0, 0.5, 1];

export const MAX_PACKET_BYTES = 1441;

/** Bytes past the end count as zeros. */
export function headerAt(bytes: Uint8Array, at: number): number {
  return (
    (bytes[at] << 24) |
    (bytes[at + 1] << 16) |
    (bytes[at + 2] << 8) |
    bytes[at + 3]
  );
}

export function sampleRateOf(header: number): number {
  return MPEG_1_RATES_HZ[(header >> 10) & 3] * RATE_FACTORS[(header >> 19) & 3];
}

export function channelsOf(header: number): number {
  return (header & MONO_BITS) === MONO_BITS ? 1 : 2;
}

export function framesPerPacketOf(header: number): number {
  return header & MPEG_1_BIT ? 1152 : 576;
}

/** Equal for all the packets of one stream. */
export function streamOf(header: number): number {
  return (header & VERSION_AND_RATE_MASK) | channelsOf(header);
}

/** Zero when `header` is not one. */
export function packetBytesOf(header: number): number {
  if ((header & SYNC_AND_LAYER_MASK) !== SYNC_AND_LAYER_III) {
    return 0;
  }
  const kbps = (header & MPEG_1_BIT ? MPEG_1_KBPS : MPEG_2_KBPS)[
    (header >> 12) & 15
  ];
  const sampleRate = sampleRateOf(header);
  if (kbps === 0 || sampleRate === 0) {
    return 0;
  }
  const padding = (header >> 9) & 1;
  return (
    (((framesPerPacketOf(header) * kbps * 125) / sampleRate) | 0) + padding
  );
}

/** Side information follows the header and its optional checksum. */
export function sideInfoStartOf(header: number): number {
  return header & NO_CHECKSUM_BIT ? 4 : 6;
}

export function sideInfoBytesOf(header: number): number {
  const [mono, stereo] = header & MPEG_1_BIT ? [17, 32] : [9, 17];
  return channelsOf(header) === 1 ? mono : stereo;
}

/** The width of the first side field: how many bytes back the packet's data starts. */
export function reachBitsOf(header: number): number {
  return header & MPEG_1_BIT ? 9 : 8;
}

/** The header of the largest packet that the same stream could hold. */
export function roomiestHeader(header: number): number {
  return (header & ~BITRATE_MASK) | TOP_BITRATE | NO_CHECKSUM_BIT;
}
