/** Bundled into a blank page, where it reads files through Chromium's decoder. */
import { createDecoder } from '../../../dev/browser/services/decoder';
import { checkAudio } from '../../../src/audio/checkAudio';
import { createAudioReader, type AudioReader } from '../../../src/audio/reader';
import type { Fixture } from '../../fixtures/catalogue';
import { difference, readJoined } from '../../fixtures/compare';
import { sweep } from '../../fixtures/signal';
import { createMemoryFiles } from '../../standIns/files';

const PIECES = 7;
const ANALYSIS_RATE_HZ = 22_050;

type Opened = { reader: AudioReader; whole: Float32Array[] };
type Differences = {
  signalRms: number;
  wholeDecodePeak: number;
  resampledPeak: number;
};

async function open(song: Uint8Array): Promise<Opened> {
  const services = {
    files: createMemoryFiles({ song }),
    decoder: createDecoder(),
  };
  const index = await checkAudio(services, 'song');
  return {
    reader: createAudioReader(services, 'song', index),
    whole: await services.decoder.decode(song.slice().buffer, index.sampleRate),
  };
}

async function compareSlices(
  fixture: Fixture,
  song: Uint8Array,
): Promise<Differences> {
  const { seconds, sampleRate, channels, lagFrames } = fixture;
  const { reader, whole } = await open(song);
  const joined = await readJoined(reader, sampleRate, PIECES);
  return {
    signalRms: difference(
      joined,
      sweep(seconds, sampleRate, channels),
      lagFrames,
    ).rms,
    wholeDecodePeak: difference(joined, whole).peak,
    resampledPeak: difference(
      await readJoined(reader, ANALYSIS_RATE_HZ, PIECES),
      await readJoined(reader, ANALYSIS_RATE_HZ, 1),
    ).peak,
  };
}

/** The peak difference between one second read at `seconds` and a whole decode. */
async function compareSeek(song: Uint8Array, seconds: number): Promise<number> {
  const { reader, whole } = await open(song);
  const { sampleRate } = reader.index;
  const second = await reader.read(
    seconds * sampleRate,
    sampleRate,
    sampleRate,
  );
  return difference(whole, second, seconds * sampleRate).peak;
}

declare global {
  interface Window {
    compareSlices: typeof compareSlices;
    compareSeek: typeof compareSeek;
  }
}

Object.assign(window, { compareSlices, compareSeek });
