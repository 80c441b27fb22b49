/** Runs on the audio thread, and posts the microphone's samples ten times a second. */
declare const sampleRate: number;
declare const AudioWorkletProcessor: new () => { port: MessagePort };
declare function registerProcessor(name: string, processor: unknown): void;

const RENDER_FRAMES = 128;
const CHUNK_FRAMES =
  Math.round(sampleRate / 10 / RENDER_FRAMES) * RENDER_FRAMES;

registerProcessor(
  'chunks',
  class extends AudioWorkletProcessor {
    private chunk = new Float32Array(CHUNK_FRAMES);
    private filled = 0;

    process([[samples]]: (Float32Array | undefined)[][]): boolean {
      if (samples) {
        this.chunk.set(samples, this.filled);
        this.filled += samples.length;
      }
      if (this.filled === CHUNK_FRAMES) {
        this.port.postMessage(this.chunk);
        this.filled = 0;
      }
      return true;
    }
  },
);

export {};
