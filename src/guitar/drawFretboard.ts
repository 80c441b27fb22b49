/** A chord diagram: strings run down from the nut, the low E on the left. */
import {
  createPicture,
  PaintStyle,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
  type SkTypeface,
} from '@shopify/react-native-skia';
import type { Colors } from '../theme/tokens';
import { FRETS_SHOWN, MUTED, STRING_COUNT, type Shape } from './shapes';

/** The side of the square picture. Every length below is in its units. */
export const FRETBOARD_SIZE = 168;
const STRING_GAP = 21;
const FRET_GAP = 34;
const NECK_WIDTH = STRING_GAP * (STRING_COUNT - 1);
const NECK_LEFT = (FRETBOARD_SIZE - NECK_WIDTH) / 2;
const NECK_TOP = 26.5;
const NUT_HEIGHT = 4;
const LINE_WIDTH = 1;
const DOT_RADIUS = 9.5;
const MARK_RADIUS = 4.5;
const MARK_Y = 12;
const FINGER_TEXT_SIZE = 13;
const BASE_FRET_TEXT_SIZE = 15;
const BASE_FRET_X = 9.5;
const DIGIT_WIDTH_EM = 0.6;
const DIGIT_HEIGHT_EM = 0.7;

type FretboardLook = {
  leftHanded: boolean;
  colors: Colors;
  mono: SkTypeface;
};

type Pen = FretboardLook & {
  canvas: SkCanvas;
  line: SkPaint;
  ink: SkPaint;
  paper: SkPaint;
};

/** Without a shape, the neck is bare and faint. */
export function drawFretboard(
  shape: Shape | null,
  look: FretboardLook,
): SkPicture {
  const { colors } = look;
  const line = paintOf(shape ? colors.ink : colors.rule);
  line.setStyle(PaintStyle.Stroke);
  line.setStrokeWidth(LINE_WIDTH);
  line.setStrokeCap(StrokeCap.Square);
  const paints = {
    line,
    ink: paintOf(colors.ink),
    paper: paintOf(colors.paper),
  };

  return createPicture(
    canvas => {
      const pen = { ...look, ...paints, canvas };
      drawNeck(pen);
      if (shape) {
        drawPosition(pen, shape);
        drawOpenAndMuted(pen, shape);
        drawFingers(pen, shape);
      }
    },
    { width: FRETBOARD_SIZE, height: FRETBOARD_SIZE },
  );
}

function drawNeck(pen: Pen): void {
  const { canvas, line } = pen;
  for (let string = 0; string < STRING_COUNT; string++) {
    const x = stringX(pen, string);
    canvas.drawLine(x, NECK_TOP, x, NECK_TOP + FRETS_SHOWN * FRET_GAP, line);
  }
  for (let fret = 0; fret <= FRETS_SHOWN; fret++) {
    const y = NECK_TOP + fret * FRET_GAP;
    canvas.drawLine(NECK_LEFT, y, NECK_LEFT + NECK_WIDTH, y, line);
  }
}

/** The nut, or further up the neck the number of the first fret shown. */
function drawPosition(pen: Pen, { baseFret }: Shape): void {
  if (baseFret === 1) {
    const nut = {
      x: NECK_LEFT - LINE_WIDTH / 2,
      y: NECK_TOP - NUT_HEIGHT,
      width: NECK_WIDTH + LINE_WIDTH,
      height: NUT_HEIGHT,
    };
    pen.canvas.drawRect(nut, pen.ink);
  } else {
    const centre = { x: mirrored(pen, BASE_FRET_X), y: rowY(0) };
    drawNumber(pen, baseFret, centre, BASE_FRET_TEXT_SIZE, pen.ink);
  }
}

function drawOpenAndMuted(pen: Pen, { frets }: Shape): void {
  const { canvas, line } = pen;
  const top = MARK_Y - MARK_RADIUS;
  const bottom = MARK_Y + MARK_RADIUS;
  frets.forEach((fret, string) => {
    const x = stringX(pen, string);
    if (fret === 0) {
      canvas.drawCircle(x, MARK_Y, MARK_RADIUS, line);
    } else if (fret === MUTED) {
      canvas.drawLine(x - MARK_RADIUS, top, x + MARK_RADIUS, bottom, line);
      canvas.drawLine(x - MARK_RADIUS, bottom, x + MARK_RADIUS, top, line);
    }
  });
}

/** A finger is a pill over all its strings: a dot on one, a barre on several. */
function drawFingers(pen: Pen, { frets, fingers, baseFret }: Shape): void {
  new Set(fingers.filter(finger => finger > 0)).forEach(finger => {
    const xs = fingers.flatMap((used, string) =>
      used === finger ? [stringX(pen, string)] : [],
    );
    const y = rowY(frets[fingers.indexOf(finger)] - baseFret);
    const rect = {
      x: Math.min(...xs) - DOT_RADIUS,
      y: y - DOT_RADIUS,
      width: Math.max(...xs) - Math.min(...xs) + 2 * DOT_RADIUS,
      height: 2 * DOT_RADIUS,
    };
    pen.canvas.drawRRect({ rect, rx: DOT_RADIUS, ry: DOT_RADIUS }, pen.ink);
    xs.forEach(x =>
      drawNumber(pen, finger, { x, y }, FINGER_TEXT_SIZE, pen.paper),
    );
  });
}

function drawNumber(
  { canvas, mono }: Pen,
  value: number,
  centre: { x: number; y: number },
  size: number,
  paint: SkPaint,
): void {
  const text = String(value);
  const x = centre.x - (text.length * DIGIT_WIDTH_EM * size) / 2;
  const y = centre.y + (DIGIT_HEIGHT_EM * size) / 2;
  const font = Skia.Font(mono, size);
  font.setSubpixel(true);
  canvas.drawText(text, x, y, paint, font);
}

function stringX(pen: Pen, string: number): number {
  return mirrored(pen, NECK_LEFT + string * STRING_GAP);
}

function mirrored({ leftHanded }: Pen, x: number): number {
  return leftHanded ? FRETBOARD_SIZE - x : x;
}

function rowY(row: number): number {
  return NECK_TOP + (row + 0.5) * FRET_GAP;
}

function paintOf(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}
