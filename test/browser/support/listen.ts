/**
 * Copies what the page sends to its speakers. Times are counted in the audio's
 * own samples, so they hold however busy the machine is.
 */
import type { Page } from '@playwright/test';
import { excerpt, type Sound } from './measure';

type Tape = { chunks: Float32Array<ArrayBuffer>[]; sampleRate: number };

declare const tape: Tape;

const SILENCE = 0.001;

/** Posts the left channel. */
const TAP_PROCESSOR = `registerProcessor('tap', class extends AudioWorkletProcessor {
  chunk = new Float32Array(2048);
  filled = 0;
  process([[left]]) {
    this.chunk.set(left ?? [], this.filled);
    this.filled = (this.filled + 128) % this.chunk.length;
    if (this.filled === 0) {
      this.port.postMessage(this.chunk);
      this.chunk.fill(0);
    }
    return true;
  }
});`;

/** Both give the audio from the first sound that the page made. */
export type Ear = {
  hear(seconds: number): Promise<Sound>;
  hearUntilSilent(): Promise<Sound>;
};

/** Call it before the page loads. */
export async function listenTo(page: Page): Promise<Ear> {
  await page.addInitScript(tapSpeakers, {
    processor: TAP_PROCESSOR,
    silence: SILENCE,
  });

  async function soundSoFar(): Promise<Sound> {
    const { url, sampleRate } = await page.evaluate(readTape);
    const bytes = new Uint8Array(Buffer.from(url.split(',')[1], 'base64'));
    const all = new Float32Array(bytes.buffer);
    const isAudible = (sample: number): boolean => Math.abs(sample) > SILENCE;
    return {
      samples: all.subarray(
        all.findIndex(isAudible),
        all.findLastIndex(isAudible),
      ),
      sampleRate,
    };
  }

  return {
    async hear(seconds) {
      await page.waitForFunction(
        wanted =>
          (tape.chunks.length - 1) * tape.chunks[0]?.length >=
          wanted * tape.sampleRate,
        seconds,
      );
      return excerpt(await soundSoFar(), 0, seconds);
    },
    async hearUntilSilent() {
      await page.waitForFunction(
        silence =>
          tape.chunks.at(-1)?.every(sample => Math.abs(sample) <= silence),
        SILENCE,
      );
      return soundSoFar();
    },
  };
}

function tapSpeakers({
  processor,
  silence,
}: {
  processor: string;
  silence: number;
}): void {
  Object.assign(window, { tape: { chunks: [], sampleRate: 0 } satisfies Tape });
  window.AudioContext = class extends AudioContext {
    constructor(options?: AudioContextOptions) {
      super(options);
      const bus = new GainNode(this);
      bus.connect(this.destination);
      const script = URL.createObjectURL(
        new Blob([processor], { type: 'text/javascript' }),
      );
      const tapped = this.audioWorklet.addModule(script).then(() => {
        const tap = new AudioWorkletNode(this, 'tap', { numberOfOutputs: 0 });
        tape.sampleRate = this.sampleRate;
        tap.port.onmessage = ({
          data,
        }: MessageEvent<Float32Array<ArrayBuffer>>) => {
          if (
            tape.chunks.length > 0 ||
            data.some(sample => Math.abs(sample) > silence)
          ) {
            tape.chunks.push(data);
          }
        };
        bus.connect(tap);
      });
      const resume = this.resume.bind(this);
      Object.defineProperties(this, {
        destination: { value: bus },
        // The app waits for this, so the tap cannot miss the first sound.
        resume: { value: () => tapped.then(resume) },
      });
    }
  };
}

function readTape(): Promise<{ url: string; sampleRate: number }> {
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve({ url: String(reader.result), sampleRate: tape.sampleRate });
    reader.readAsDataURL(new Blob(tape.chunks));
  });
}
