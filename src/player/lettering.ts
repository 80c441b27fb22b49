/** Measures and draws text in the bundled faces. Skia's plain text has no fallback for ♭ and ♯. */
import {
  FontHinting,
  Skia,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkTextBlob,
} from '@shopify/react-native-skia';
import { textRuns } from '../theme/textRuns';
import { useTypefaces, type Typefaces } from '../theme/Typefaces';

const MEASURING_SIZE = 100;

export type Type = { face: 'serif' | 'mono'; size: number };

export type Lettering = {
  widthOf(text: string, type: Type): number;
  hasGlyphs(text: string, type: Type): boolean;
  draw(
    canvas: SkCanvas,
    text: string,
    type: Type,
    x: number,
    baseline: number,
    paint: SkPaint,
  ): void;
};

/** Offsets and widths are in ems. */
type Run = { text: string; face: keyof Typefaces; offset: number };
type Line = {
  runs: Run[];
  width: number;
  hasGlyphs: boolean;
};

/** Fonts hold native memory, so each size is made once for the app's life. */
const letterings = new WeakMap<Typefaces, Lettering>();

/** Null until the faces are read. */
export function useLettering(): Lettering | null {
  const typefaces = useTypefaces();
  if (typefaces && !letterings.has(typefaces)) {
    letterings.set(typefaces, createLettering(typefaces));
  }
  return typefaces && letterings.get(typefaces)!;
}

export function createLettering(typefaces: Typefaces): Lettering {
  const fonts: Record<string, SkFont> = {};
  const lines: Record<string, Line> = {};
  const blobs: Record<string, SkTextBlob> = {};

  function makeFont(face: keyof Typefaces, size: number): SkFont {
    const font = Skia.Font(typefaces[face], size);
    // Hinted outlines and advances would not scale with the size.
    font.setHinting(FontHinting.None);
    font.setLinearMetrics(true);
    return font;
  }

  function fontOf(face: keyof Typefaces, size: number): SkFont {
    return (fonts[`${face} ${size}`] ??= makeFont(face, size));
  }

  function measure(text: string, textFace: Type['face']): Line {
    const line: Line = { runs: [], width: 0, hasGlyphs: true };
    for (const run of textRuns(text)) {
      const face = run.isAccidental ? 'accidentals' : textFace;
      const font = fontOf(face, MEASURING_SIZE);
      const glyphs = font.getGlyphIDs(run.text);
      line.runs.push({ text: run.text, face, offset: line.width });
      line.hasGlyphs &&= !glyphs.includes(0);
      for (const advance of font.getGlyphWidths(glyphs)) {
        line.width += advance / MEASURING_SIZE;
      }
    }
    return line;
  }

  function lineOf(text: string, { face }: Type): Line {
    return (lines[`${face} ${text}`] ??= measure(text, face));
  }

  function blobOf({ text, face }: Run, size: number): SkTextBlob {
    return (blobs[`${face} ${size} ${text}`] ??= Skia.TextBlob.MakeFromText(
      text,
      fontOf(face, size),
    ));
  }

  return {
    widthOf: (text, type) => lineOf(text, type).width * type.size,
    hasGlyphs: (text, type) => lineOf(text, type).hasGlyphs,
    draw(canvas, text, type, x, baseline, paint) {
      for (const run of lineOf(text, type).runs) {
        canvas.drawTextBlob(
          blobOf(run, type.size),
          x + run.offset * type.size,
          baseline,
          paint,
        );
      }
    },
  };
}
