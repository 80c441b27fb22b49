/** The part of the library that we use; it ships no types. Times are in seconds. */
declare module 'signalsmith-stretch' {
  export interface StretchNode extends AudioNode {
    addBuffers(channels: Float32Array[]): void;
    /** Drops those that end by `until`, or else all of them. */
    dropBuffers(until?: number): void;
    schedule(change: {
      active: boolean;
      output?: number;
      input?: number;
      rate?: number;
    }): void;
  }

  export default function createStretchNode(
    context: AudioContext,
  ): Promise<StretchNode>;
}
