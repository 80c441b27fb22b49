import { spawn } from 'node:child_process';
import { joinBytes } from '../../src/audio/containers/bytes';
import {
  DecoderUnavailableError,
  type AudioDecoder,
} from '../../src/services/decoder';
import { openPcm } from '../codecs/pcm';

/** By a slice's first byte: ffmpeg's own guess is unsure about a short MP3. */
const DEMUXERS: Record<number, string> = {
  0x00: 'mov',
  0x46: 'aiff',
  0x52: 'wav',
  0xff: 'mp3',
};

export function createDecoder(): AudioDecoder {
  return {
    async decode(file, sampleRate) {
      const bytes = new Uint8Array(file);
      return decodeWithFfmpeg(
        ['-f', DEMUXERS[bytes[0]], '-i', 'pipe:0'],
        sampleRate,
        bytes,
      );
    },
  };
}

/** One array a channel, from the input that `inputArguments` name. */
export async function decodeWithFfmpeg(
  inputArguments: string[],
  sampleRate: number,
  stdin?: Uint8Array,
): Promise<Float32Array[]> {
  const output = `-map 0:a:0 -ar ${sampleRate} -c:a pcm_f32le -f wav -flush_packets 0 pipe:1`;
  const pcm = await openPcm(
    await runFfmpeg(
      ['-v', 'error', ...inputArguments, ...output.split(' ')],
      stdin,
    ),
  );
  if (!pcm) {
    throw new Error('ffmpeg gave no audio.');
  }
  const { channels, frameCount, samples } = pcm;
  return Array.from({ length: channels }, (_, channel) => {
    const floats = new Float32Array(frameCount);
    for (let i = 0; i < frameCount; i++) {
      floats[i] = samples.getFloat32((i * channels + channel) * 4, true);
    }
    return floats;
  });
}

function runFfmpeg(args: string[], stdin?: Uint8Array): Promise<ArrayBuffer> {
  return new Promise((resolve, reject) => {
    const ffmpeg = spawn('ffmpeg', args);
    const output: Uint8Array[] = [];
    let log = '';
    ffmpeg.stdout.on('data', chunk => output.push(chunk));
    ffmpeg.stderr.on('data', chunk => (log += chunk));
    ffmpeg.on('error', error =>
      reject(
        new DecoderUnavailableError(
          `This tool needs ffmpeg on PATH (${error.message}).`,
        ),
      ),
    );
    ffmpeg.on('close', code =>
      code === 0 ? resolve(joinBytes(output).buffer) : reject(new Error(log)),
    );
    // It stops reading a bad file, and its exit code then tells why.
    ffmpeg.stdin.on('error', () => {});
    ffmpeg.stdin.end(stdin);
  });
}
