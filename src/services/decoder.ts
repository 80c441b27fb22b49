export interface AudioDecoder {
  /**
   * Decodes a small, complete MP3, M4A, WAV or AIFF file to one array a channel,
   * at `sampleRate`. It takes ownership of `file`.
   */
  decode(file: ArrayBuffer, sampleRate: number): Promise<Float32Array[]>;
}

/** The host lacks the decoder that is needed. Any other rejection blames the file. */
export class DecoderUnavailableError extends Error {}
