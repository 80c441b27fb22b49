/** The entry point inside the VM. */
import './newerBuiltIns';
import { runUntilIdle } from './eventLoop';
import { describeContainer } from './jobs/container';
import { replayAnalysis } from './jobs/replay';
import { describeTheory } from './jobs/theory';
import { timeAnalysis } from './jobs/timing';

declare function print(line: string): void;

const JOBS = {
  describeContainer,
  describeTheory,
  replayAnalysis,
  timeAnalysis,
};

export type Jobs = typeof JOBS;

const attachments: Uint8Array[] = [];

/** Takes a byte array as text, one character a byte. */
export function attach(length: number, chunks: string[]): void {
  const bytes = new Uint8Array(length);
  let at = 0;
  for (const chunk of chunks) {
    for (let i = 0; i < chunk.length; i++) {
      bytes[at++] = chunk.charCodeAt(i);
    }
  }
  attachments.push(bytes);
}

export function main(name: keyof Jobs, json: string): void {
  const args: unknown[] = JSON.parse(
    json,
    (_key, value) => attachments[value?.attachment] ?? value,
  );
  const job = JOBS[name] as (...all: unknown[]) => unknown;
  Promise.resolve(job(...args)).then(
    result => print(JSON.stringify({ result })),
    error => print(JSON.stringify({ error: error.stack })),
  );
  runUntilIdle();
}
