import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { Image, PixelRatio, type ImageURISource } from 'react-native';
import { FRETBOARD_SIZE } from '../drawFretboard';
import type { Shape } from '../shapes';
import { useFretboardPicture } from './useFretboardPicture';

type Props = { shape: Shape; width: number; leftHanded: boolean };

/**
 * A diagram drawn once into an image. A sheet holds dozens, and a canvas each
 * would take a GPU context each: slow to make, and a browser allows only 16.
 */
export function StillFretboard({
  shape,
  width,
  leftHanded,
}: Props): ReactElement {
  const picture = useFretboardPicture(shape, leftHanded);
  const source = useMemo(
    () => (picture ? rasterize(picture, width) : undefined),
    [picture, width],
  );
  return (
    <Image
      aria-hidden
      source={source}
      fadeDuration={0}
      style={{ width, height: width }}
    />
  );
}

function rasterize(
  picture: SkPicture,
  width: number,
): ImageURISource | undefined {
  const pixels = PixelRatio.getPixelSizeForLayoutSize(width);
  const surface = Skia.Surface.Make(pixels, pixels);
  if (!surface) {
    return undefined;
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(pixels / FRETBOARD_SIZE, pixels / FRETBOARD_SIZE);
  canvas.drawPicture(picture);
  const image = surface.makeImageSnapshot();
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  surface.dispose();
  return { uri };
}
