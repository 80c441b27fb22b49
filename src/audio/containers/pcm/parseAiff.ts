import { assertReadable } from '../../errors';
import { textAt, uintBE } from '../bytes';
import type { ByteSource } from '../source';
import type { ParsedAudio } from '../types';
import { describeSamples, findChunks } from './chunks';
import type { PcmEncoding } from './encodings';
import { float80At } from './float80';

const COMMON_BYTES = 22;
const SOUND_HEADER_BYTES = 8;

/** By bytes a sample, from one. */
const BIG_ENDIAN: PcmEncoding[] = ['s8', 's16be', 's24be', 's32be'];
const LITTLE_ENDIAN: PcmEncoding[] = ['s8', 's16le', 's24le', 's32le'];

const FIXED_ENCODINGS = new Map<string, PcmEncoding>([
  ['raw ', 'u8'],
  ['in24', 's24be'],
  ['in32', 's32be'],
  ['42ni', 's24le'],
  ['23ni', 's32le'],
  ['fl32', 'f32be'],
  ['fl64', 'f64be'],
  ['alaw', 'alaw'],
  ['ulaw', 'mulaw'],
]);

export async function parseAiff(source: ByteSource): Promise<ParsedAudio> {
  const isAifc = textAt(await source.read(8, 4), 0) === 'AIFC';
  const chunks = await findChunks(source, uintBE, ['COMM', 'SSND']);
  const commonChunk = chunks.get('COMM');
  const sound = chunks.get('SSND');
  assertReadable(commonChunk && sound);

  const common = await source.read(commonChunk.offset, COMMON_BYTES);
  const encoding = encodingOf(
    isAifc ? textAt(common, 18).toLowerCase() : 'none',
    Math.ceil(uintBE(common, 6, 2) / 8),
  );
  assertReadable(encoding);
  const format = {
    encoding,
    channels: uintBE(common, 0, 2),
    sampleRate: float80At(common, 8),
  };
  const skipped =
    SOUND_HEADER_BYTES + uintBE(await source.read(sound.offset, 4), 0, 4);
  const audio = await describeSamples(source, format, {
    offset: sound.offset + skipped,
    size: sound.size - skipped,
  });
  // The sound chunk may be padded to a whole block. Zero means never filled in.
  const declaredFrames = uintBE(common, 2, 4) || Infinity;
  return {
    ...audio,
    format: 'aiff',
    frameCount: Math.min(audio.frameCount, declaredFrames),
  };
}

function encodingOf(
  compression: string,
  sampleBytes: number,
): PcmEncoding | undefined {
  switch (compression) {
    case 'none':
    case 'twos':
      return BIG_ENDIAN[sampleBytes - 1];
    case 'sowt':
      return LITTLE_ENDIAN[sampleBytes - 1];
    default:
      return FIXED_ENCODINGS.get(compression);
  }
}
