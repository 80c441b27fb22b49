export interface AudioDecoder {
  /**
   * Decodes a small, complete MP3, M4A or WAV file to one array a channel, at
   * `sampleRate`. It takes ownership of `file`.
   */
  decode(file: ArrayBuffer, sampleRate: number): Promise<Float32Array[]>;
}
