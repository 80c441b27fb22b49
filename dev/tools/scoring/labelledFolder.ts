/**
 * A labelled folder has `manifest.tsv` (id, key, tempo) and, for each id, its
 * audio, `.lab` chords, and perhaps `.performed.lab` chords and `.beats`.
 */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Note } from 'tonal';
import type { Key } from '../../../src/theory/types';
import { parseHarte, type Harmony } from './harte';

const AUDIO_EXTENSIONS = ['.mp3', '.m4a', '.wav', '.aiff'];

export type Label = { startMs: number; endMs: number; harmony: Harmony | null };

/** Whatever is missing or empty is not scored. */
export type Labels = {
  chords: Label[];
  performed: Label[];
  beats: { ms: number; place: number }[];
  key: Key | null;
  tempoBpm: number | null;
};

export type Clip = { id: string; audioPath: string; labels: Labels };

export function readLabelledFolder(folder: string): Clip[] {
  const [header, ...rows] = readRows(path.join(folder, 'manifest.tsv'), /\t/);
  if (rows.length === 0) {
    throw new Error(`${folder} has no manifest.tsv that lists clips.`);
  }
  return rows.map(row => {
    const [id, key, tempo] = ['id', 'key', 'tempo'].map(
      name => row[header.indexOf(name)],
    );
    const base = path.join(folder, id);
    const audioPath = AUDIO_EXTENSIONS.map(extension => base + extension).find(
      existsSync,
    );
    if (!audioPath) {
      throw new Error(`${base} has no audio file.`);
    }
    const labels: Labels = {
      chords: readChords(`${base}.lab`),
      performed: readChords(`${base}.performed.lab`),
      beats: readRows(`${base}.beats`, /\s+/).map(([seconds, place]) => ({
        ms: 1000 * Number(seconds),
        place: Number(place),
      })),
      key: key ? parseKey(key) : null,
      tempoBpm: tempo ? Number(tempo) : null,
    };
    return { id, audioPath, labels };
  });
}

function parseKey(text: string): Key {
  const [tonic, mode] = text.split(' ');
  return {
    root: Note.get(tonic).chroma,
    mode: mode === 'minor' ? 'minor' : 'major',
  };
}

function readChords(file: string): Label[] {
  return readRows(file, /\s+/).map(([start, end, label]) => ({
    startMs: 1000 * Number(start),
    endMs: 1000 * Number(end),
    harmony: parseHarte(label),
  }));
}

function readRows(file: string, separator: RegExp): string[][] {
  const lines = existsSync(file) ? readFileSync(file, 'utf8').split('\n') : [];
  return lines
    .map(line => line.trim())
    .filter(line => line !== '')
    .map(line => line.split(separator));
}
