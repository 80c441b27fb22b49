import type { SkPicture } from '@shopify/react-native-skia';
import { useColors } from '../../theme/tokens';
import { useTypefaces } from '../../theme/Typefaces';
import { drawFretboard } from '../drawFretboard';
import type { Shape } from '../shapes';

/** A song comes back to the same few grips. */
const pictures = new Map<string, SkPicture>();

/** Null until the typefaces have loaded. */
export function useFretboardPicture(
  shape: Shape | null,
  leftHanded: boolean,
): SkPicture | null {
  const colors = useColors();
  const mono = useTypefaces()?.mono;
  if (!mono) {
    return null;
  }
  const id = `${shape?.id} ${shape?.baseFret} ${leftHanded} ${colors.ink}`;
  const picture =
    pictures.get(id) ?? drawFretboard(shape, { leftHanded, colors, mono });
  pictures.set(id, picture);
  return picture;
}
