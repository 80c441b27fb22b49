import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chart } from '../../../test/notation';
import type { AudioIndex } from '../../../src/audio/audioIndex';
import { analyzeReport } from '../analyzeReport';

test('prints the documented fields and no others', () => {
  const index = {
    durationMs: 2000,
    channels: 2,
    sampleRate: 44_100,
    format: 'mp3',
  } as AudioIndex;
  const timingMs = { decode: 3, analysis: 2 };
  const keyAndTempo = { keyRoot: 7, keyMode: 'major', tempoBpm: 60 };
  expect(
    analyzeReport({
      index,
      chart: chart('D/F#', { key: 'G', bpm: 60 }),
      timingMs,
    }),
  ).toEqual({
    durationMs: 2000,
    channels: 2,
    sampleRate: 44_100,
    ...keyAndTempo,
    tuningCents: 0,
    segments: [
      {
        startMs: 0,
        endMs: 2000,
        root: 2,
        quality: 'maj',
        bass: 6,
        confidence: 0.9,
      },
    ],
    beatsMs: [0, 1000],
    parts: [{ startMs: 0, endMs: 2000, ...keyAndTempo }],
    timingMs,
  });
});

test('finds files where npm was run, goes on after a rejected one, and exits 1', () => {
  const cwd = mkdtempSync(path.join(tmpdir(), 'analyze-'));
  writeFileSync(
    path.join(cwd, 'notes.mp3'),
    'These are not the notes you hear.',
  );
  const { stdout, status } = spawnSync(
    'npm',
    [
      '--prefix',
      process.cwd(),
      'run',
      '-s',
      'analyze',
      '--',
      'notes.mp3',
      'absent.wav',
    ],
    { cwd, encoding: 'utf8' },
  );
  rmSync(cwd, { recursive: true });
  expect(
    stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toEqual([
    { file: 'notes.mp3', error: "This file couldn't be read." },
    { file: 'absent.wav', error: expect.stringContaining('missing') },
  ]);
  expect(status).toBe(1);
});
