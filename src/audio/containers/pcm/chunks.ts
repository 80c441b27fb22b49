/** The chunk list that WAV and AIFF share, apart from its byte order. */
import { assertReadable } from '../../errors';
import { textAt, type uintBE } from '../bytes';
import type { ByteSource } from '../source';
import type { ParsedAudio } from '../types';
import { bytesPerFrame, type PcmFormat } from './encodings';

const FORM_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const MAX_CHUNKS = 256;
const TAG_CHUNK = /^(LIST|ID3 )/i;

/** `size` is as declared, which may be false. */
export type Chunk = { offset: number; size: number };

/** The first chunk of each name, as far as the last of the `needed` ones. */
export async function findChunks(
  source: ByteSource,
  readUint: typeof uintBE,
  needed: string[],
): Promise<Map<string, Chunk>> {
  const chunks = new Map<string, Chunk>();
  let at = FORM_HEADER_BYTES;
  for (let seen = 0; seen < MAX_CHUNKS; seen++) {
    const bytes = await source.read(at, CHUNK_HEADER_BYTES + 1);
    // An odd chunk is followed by a pad byte, which some writers leave out.
    const pad = at % 2 === 1 && !/^\w/.test(textAt(bytes, 0, 1)) ? 1 : 0;
    if (bytes.length < pad + CHUNK_HEADER_BYTES) {
      break;
    }
    const name = textAt(bytes, pad);
    const offset = at + pad + CHUNK_HEADER_BYTES;
    const size = readUint(bytes, pad + 4, 4);
    if (!chunks.has(name)) {
      chunks.set(name, { offset, size });
    }
    if (needed.every(wanted => chunks.has(wanted))) {
      break;
    }
    at = offset + size;
  }
  return chunks;
}

/**
 * A writer that was killed, or that wrote to a pipe, leaves a size of zero or a
 * huge one. Either way the samples run to the end of the file.
 */
export async function describeSamples(
  source: ByteSource,
  format: PcmFormat,
  samples: Chunk,
): Promise<Omit<ParsedAudio, 'format'>> {
  const isEmpty =
    samples.size === 0 &&
    TAG_CHUNK.test(textAt(await source.read(samples.offset, 4), 0));
  assertReadable(!isEmpty);
  const present = source.size - samples.offset;
  const size = samples.size > 0 ? Math.min(samples.size, present) : present;
  return {
    channels: format.channels,
    sampleRate: format.sampleRate,
    frameCount: Math.floor(size / bytesPerFrame(format)),
    delayFrames: 0,
    layout: {
      kind: 'pcm',
      encoding: format.encoding,
      dataOffset: samples.offset,
    },
  };
}
