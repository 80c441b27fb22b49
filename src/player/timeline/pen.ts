import { Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import type { Colors } from '../../theme/tokens';
import type { Lettering, Type } from '../lettering';

/** All that a row is made of. */
export type Pen = Omit<Lettering, 'draw'> & {
  box(
    tone: keyof Colors,
    x: number,
    y: number,
    width: number,
    height: number,
  ): void;
  text(
    tone: keyof Colors,
    text: string,
    type: Type,
    x: number,
    baseline: number,
  ): void;
};

const paints: Record<string, SkPaint> = {};

export function createPen(
  canvas: SkCanvas,
  { draw, ...measures }: Lettering,
  colors: Colors,
): Pen {
  const paintOf = (tone: keyof Colors): SkPaint =>
    (paints[colors[tone]] ??= makePaint(colors[tone]));
  return {
    ...measures,
    box: (tone, x, y, width, height) =>
      canvas.drawRect({ x, y, width, height }, paintOf(tone)),
    text: (tone, text, type, x, baseline) =>
      draw(canvas, text, type, x, baseline, paintOf(tone)),
  };
}

function makePaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  // Hairlines then fall on whole pixels at any density. Text keeps its own smoothing.
  paint.setAntiAlias(false);
  return paint;
}
