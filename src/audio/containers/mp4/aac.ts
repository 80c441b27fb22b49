/** What an AAC stream decodes to. The MP4 around it often says otherwise. */
import { assertReadable } from '../../errors';
import { createBitReader, type BitReader } from '../bitReader';
import { mostHaveSbr } from './sbr';
import type { DecodedFormat } from './types';

const RATES_HZ = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000,
  12_000, 11_025, 8000, 7350,
];
const EXPLICIT_RATE = 15;
const MAX_SBR_CORE_RATE_HZ = 24_000;

const OBJECT_TYPES = {
  sbr: 5,
  lowDelay: 23,
  sbrWithStereo: 29,
  escape: 31,
  enhancedLowDelay: 39,
};
const SBR_EXTENSION = 0x2b7;
const STEREO_EXTENSION = 0x548;

type AacConfig = {
  coreRate: number;
  coreChannels: number;
  coreFrames: number;
  /** The rate after HE-AAC's band replication. Null when only the packets tell. */
  outputRate: number | null;
  mayBeParametricStereo: boolean;
};

/** Like the decoders, this takes mono HE-AAC for stereo unless told that it is not. */
export function decodedAacFormat(
  configBytes: Uint8Array,
  packets: Uint8Array[],
): DecodedFormat {
  const config = readAacConfig(configBytes);
  const sampleRate =
    config.outputRate ??
    config.coreRate *
      (config.coreRate <= MAX_SBR_CORE_RATE_HZ && mostHaveSbr(packets) ? 2 : 1);
  const factor = sampleRate / config.coreRate;
  assertReadable(factor === 1 || factor === 2);
  const widens =
    factor === 2 && config.coreChannels === 1 && config.mayBeParametricStereo;
  return {
    sampleRate,
    channels: widens ? 2 : config.coreChannels,
    framesPerPacket: config.coreFrames * factor,
  };
}

/** Reads an AudioSpecificConfig (ISO/IEC 14496-3). */
function readAacConfig(bytes: Uint8Array): AacConfig {
  const bits = createBitReader(bytes);
  let objectType = takeObjectType(bits);
  const coreRate = takeRate(bits);
  const layout = bits.take(4);
  let outputRate = null;
  if (
    objectType === OBJECT_TYPES.sbr ||
    objectType === OBJECT_TYPES.sbrWithStereo
  ) {
    outputRate = takeRate(bits);
    objectType = takeObjectType(bits);
  }
  const isLowDelay =
    objectType === OBJECT_TYPES.lowDelay ||
    objectType === OBJECT_TYPES.enhancedLowDelay;
  const coreFrames = (bits.take(1) ? 960 : 1024) / (isLowDelay ? 2 : 1);
  bits.take(2);

  const config = {
    coreRate,
    coreChannels: layout,
    coreFrames,
    outputRate,
    mayBeParametricStereo: true,
  };
  if (layout === 0) {
    return { ...config, coreChannels: takeProgramChannels(bits) };
  }
  const isExtended =
    bits.left() >= 17 &&
    bits.take(11) === SBR_EXTENSION &&
    takeObjectType(bits) === OBJECT_TYPES.sbr;
  if (!isExtended) {
    return config;
  }
  return {
    ...config,
    outputRate: bits.take(1) ? takeRate(bits) : coreRate,
    mayBeParametricStereo:
      bits.left() < 12 ||
      bits.take(11) !== STEREO_EXTENSION ||
      bits.take(1) === 1,
  };
}

function takeObjectType(bits: BitReader): number {
  const type = bits.take(5);
  return type === OBJECT_TYPES.escape ? 32 + bits.take(6) : type;
}

function takeRate(bits: BitReader): number {
  const code = bits.take(4);
  const rate = code === EXPLICIT_RATE ? bits.take(24) : RATES_HZ[code];
  assertReadable(rate);
  return rate;
}

/** Counts the speakers that a program config element lists. */
function takeProgramChannels(bits: BitReader): number {
  bits.take(10);
  const elements = bits.take(4) + bits.take(4) + bits.take(4);
  let channels = bits.take(2);
  bits.take(7);
  for (const mixdownBits of [4, 4, 3]) {
    bits.take(bits.take(1) * mixdownBits);
  }
  for (let i = 0; i < elements; i++) {
    channels += 1 + (bits.take(5) >> 4);
  }
  return channels;
}
