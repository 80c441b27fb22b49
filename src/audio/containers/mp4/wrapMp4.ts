/** The smallest M4A that holds some packets. It has no edit list, so nothing is trimmed. */
import type { AudioIndex, Mp4Layout } from '../../audioIndex';
import { ascii, bigEndian, joinBytes, totalLength } from '../bytes';
import { DECODER_FIELD_BYTES, DESCRIPTOR_TAGS } from './codec';

type Bytes = ArrayLike<number>;
type Format = Pick<AudioIndex, 'channels' | 'sampleRate'> &
  Pick<Mp4Layout, 'codec' | 'codecConfig' | 'framesPerPacket'>;

const ONE = 0x1_0000;
const IDENTITY_MATRIX = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x4000_0000];
const FULL_VOLUME = 0x100_0000;
const MPEG_4_AUDIO_STREAM = [0x40, 0x15];

export function wrapMp4(
  format: Format,
  sizes: number[],
  data: Uint8Array[],
): Uint8Array<ArrayBuffer> {
  const fileType = box('ftyp', ascii('M4A '), words([0]), ascii('M4A isom'));
  const movie = movieBox(format, sizes);
  // The movie ends in its one chunk offset, which depends on the movie's size.
  movie.set(words([fileType.length + movie.length + 8]), movie.length - 4);
  return joinBytes([fileType, movie, boxHeader('mdat', data), ...data]);
}

export function box(type: string, ...parts: Bytes[]): Uint8Array {
  return joinBytes([boxHeader(type, parts), ...parts]);
}

function boxHeader(type: string, parts: Bytes[]): Uint8Array {
  return joinBytes([bigEndian(8 + totalLength(parts), 4), ascii(type)]);
}

function words(values: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, i) => view.setUint32(i * 4, value));
  return new Uint8Array(view.buffer);
}

function movieBox(format: Format, sizes: number[]): Uint8Array {
  const duration = sizes.length * format.framesPerPacket;
  const timing = words([0, 0, 0, format.sampleRate, duration]);
  const sampleTable = box(
    'stbl',
    box('stsd', words([0, 1]), sampleEntry(format)),
    box('stts', words([0, 1, sizes.length, format.framesPerPacket])),
    box('stsc', words([0, 1, 1, sizes.length, 1])),
    box('stsz', words([0, 0, sizes.length]), words(sizes)),
    box('stco', words([0, 1, 0])),
  );
  const media = box(
    'mdia',
    box('mdhd', timing, words([0])),
    box('hdlr', words([0, 0]), ascii('soun'), new Uint8Array(13)),
    box(
      'minf',
      box('smhd', words([0, 0])),
      box('dinf', box('dref', words([0, 1]), box('url ', words([1])))),
      sampleTable,
    ),
  );
  return box(
    'moov',
    box(
      'mvhd',
      timing,
      words([ONE, FULL_VOLUME, 0, 0]),
      words(IDENTITY_MATRIX),
      new Uint8Array(24),
      words([2]),
    ),
    box(
      'trak',
      box(
        'tkhd',
        words([3, 0, 0, 1, 0, duration, 0, 0, 0, FULL_VOLUME]),
        words(IDENTITY_MATRIX),
        words([0, 0]),
      ),
      media,
    ),
  );
}

function sampleEntry({
  codec,
  codecConfig,
  channels,
  sampleRate,
}: Format): Uint8Array {
  // The rate field has 16 bits. Decoders go by the codec's own set-up.
  const rate = sampleRate < ONE ? sampleRate * ONE : 0;
  const fields = words([0, 1, 0, 0, channels * ONE + 16, 0, rate]);
  if (codec === 'alac') {
    return box('alac', fields, box('alac', words([0]), codecConfig));
  }
  const { stream, decoder, config, sync } = DESCRIPTOR_TAGS;
  const decoderFields = new Uint8Array(DECODER_FIELD_BYTES);
  decoderFields.set(MPEG_4_AUDIO_STREAM);
  const descriptors = descriptor(
    stream,
    [0, 1, 0],
    descriptor(decoder, decoderFields, descriptor(config, codecConfig)),
    descriptor(sync, [2]),
  );
  return box('mp4a', fields, box('esds', words([0]), descriptors));
}

function descriptor(tag: number, ...parts: Bytes[]): Uint8Array {
  const size = totalLength(parts);
  return joinBytes([[tag, 128 | (size >> 7), size & 127], ...parts]);
}
