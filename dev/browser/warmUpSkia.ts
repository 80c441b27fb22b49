import { createPicture, Skia } from '@shopify/react-native-skia';
import { drawFretboard, FRETBOARD_SIZE } from '../../src/guitar/drawFretboard';
import { easiestShape } from '../../src/guitar/shapes';
import { createLettering } from '../../src/player/lettering';
import { createPen } from '../../src/player/timeline/pen';
import { FONT_FILES } from '../../src/theme/fontFiles';
import { faces, SCHEMES } from '../../src/theme/tokens';
import { rasterize } from './rasterize';

/**
 * Chromium compiles each of Skia's functions at its first call, where a phone
 * has machine code. An unseen drawing keeps that out of the first song's opening.
 */
export async function warmUpSkia(): Promise<void> {
  const data = await Skia.Data.fromURI(String(FONT_FILES[faces.mono]));
  const mono = Skia.Typeface.MakeFreeTypeFaceFromData(data)!;
  const lettering = createLettering({ mono, serif: mono, accidentals: mono });
  const colors = SCHEMES.light;
  const shape = easiestShape({ root: 0, quality: 'maj', bass: null });
  const picture = createPicture(canvas => {
    canvas.drawPicture(
      drawFretboard(shape, { leftHanded: false, colors, mono }),
    );
    const pen = createPen(canvas, lettering, colors);
    pen.box('rule', 0, 0, FRETBOARD_SIZE, 1);
    pen.text('pencil', 'C', { face: 'serif', size: 22 }, 0, FRETBOARD_SIZE);
  });
  const size = { width: FRETBOARD_SIZE, height: FRETBOARD_SIZE };
  rasterize(picture, { ...size, scale: 1, paper: colors.paper });
}
