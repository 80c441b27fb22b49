import { assertReadable } from '../../errors';
import { uintLE } from '../bytes';
import { parseMp3 } from '../mp3/parseMp3';
import type { ByteSource } from '../source';
import type { ParsedAudio } from '../types';
import { describeSamples, findChunks, type Chunk } from './chunks';
import { wavEncodingOf, type PcmFormat } from './encodings';

const MP3_TAG = 0x55;
const EXTENSIBLE_TAG = 0xfffe;
const EXTENSIBLE_FORMAT_BYTES = 40;
const MAX_32_BIT_SIZE = 0xffff_ffff;

export async function parseWav(source: ByteSource): Promise<ParsedAudio> {
  const chunks = await findChunks(source, uintLE, ['fmt ', 'data']);
  const formatChunk = chunks.get('fmt ');
  const data = chunks.get('data');
  assertReadable(formatChunk && data);

  const formatBytes = await source.read(
    formatChunk.offset,
    Math.min(formatChunk.size, EXTENSIBLE_FORMAT_BYTES),
  );
  if (uintLE(formatBytes, 0, 2) === MP3_TAG) {
    return parseMp3(source);
  }
  const format = readFormat(formatBytes);
  const size = await dataSize(source, data, chunks.get('ds64'));
  return {
    format: 'wav',
    ...(await describeSamples(source, format, { offset: data.offset, size })),
  };
}

function readFormat(bytes: Uint8Array): PcmFormat {
  const tag = uintLE(bytes, 0, 2);
  const channels = uintLE(bytes, 2, 2);
  const bits = uintLE(bytes, 14, 2);
  // Some recorders keep 24 bits in four bytes, which only the block size tells.
  const sampleBytes =
    bits === 24 && uintLE(bytes, 12, 2) === 4 * channels
      ? 4
      : Math.ceil(bits / 8);
  const encoding = wavEncodingOf(
    tag === EXTENSIBLE_TAG ? uintLE(bytes, 24, 2) : tag,
    sampleBytes,
  );
  assertReadable(encoding);
  return { encoding, channels, sampleRate: uintLE(bytes, 4, 4) };
}

/** Past 4 GB, RF64 keeps the size in a chunk of its own; a plain WAV's has wrapped. */
async function dataSize(
  source: ByteSource,
  data: Chunk,
  longSizes: Chunk | undefined,
): Promise<number> {
  if (longSizes) {
    return uintLE(await source.read(longSizes.offset + 8, 8), 0, 8);
  }
  return source.size > MAX_32_BIT_SIZE ? source.size : data.size;
}
