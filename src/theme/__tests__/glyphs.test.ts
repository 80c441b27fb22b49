/** Skia draws a box for a missing glyph, and a phone's text falls back to a stray face. */
import CanvasKitInit, { type CanvasKit } from 'canvaskit-wasm';
import { readdirSync, readFileSync } from 'node:fs';
import { textRuns } from '../textRuns';
import { faces } from '../tokens';

jest.mock('react-native', () => ({}));

/** Search folds letters that it never shows. */
const NEVER_DRAWN = /__tests__|library\/search\.ts$/;

let canvasKit: CanvasKit;
beforeAll(async () => {
  canvasKit = await CanvasKitInit();
});

function charactersInSource(): string[] {
  const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter(path => /\.tsx?$/.test(path) && !NEVER_DRAWN.test(path))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .join('');
  return [...new Set(source)].filter(character => character >= ' ');
}

function missingFrom(face: string, characters: string[]): string[] {
  const file = new Uint8Array(readFileSync(`assets/fonts/${face}.ttf`));
  const typeface = canvasKit.Typeface.MakeTypefaceFromData(file.buffer)!;
  return characters.filter(
    character => typeface.getGlyphIDs(character)[0] === 0,
  );
}

const characters = charactersInSource();
const accidentals = characters.filter(
  character => textRuns(character)[0].isAccidental,
);
const others = characters.filter(character => !accidentals.includes(character));

test('the accidentals have glyphs in their own face', () => {
  expect(accidentals).toEqual(expect.arrayContaining(['♭', '♯']));
  expect(missingFrom(faces.accidentals, accidentals)).toEqual([]);
});

test.each([faces.prose, faces.mono])(
  'every other character has a glyph in %s',
  face => {
    expect(missingFrom(face, others)).toEqual([]);
  },
);

test('the serif lacks only ≈, which a browser test shows is never set in it', () => {
  expect(missingFrom(faces.serif, others)).toEqual(['≈']);
});
