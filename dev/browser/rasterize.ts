import type { SkPicture } from '@shopify/react-native-skia';
import type { SkPicture as CanvasKitPicture } from 'canvaskit-wasm';
import type { Size } from '../../src/ui/size';

const BYTES_PER_PIXEL = 4;

type Target = Size & { scale: number; paper: string };

/** Every picture is painted in this one buffer, which the page reads in place. */
let pixels = CanvasKit.Malloc(Uint8Array, BYTES_PER_PIXEL);

/** The result holds until the next call. */
export function rasterize(
  picture: SkPicture,
  { width, height, scale, paper }: Target,
): ImageData {
  const length = width * height * BYTES_PER_PIXEL;
  if (length > pixels.length) {
    CanvasKit.Free(pixels);
    pixels = CanvasKit.Malloc(Uint8Array, length);
  }
  const surface = CanvasKit.MakeRasterDirectSurface(
    {
      width,
      height,
      colorType: CanvasKit.ColorType.RGBA_8888,
      alphaType: CanvasKit.AlphaType.Premul,
      colorSpace: CanvasKit.ColorSpace.SRGB,
    },
    pixels,
    width * BYTES_PER_PIXEL,
  )!;
  const canvas = surface.getCanvas();
  // Opaque pixels are the same premultiplied or not, so none needs converting.
  canvas.clear(CanvasKit.parseColorString(paper));
  canvas.scale(scale, scale);
  canvas.drawPicture((picture as SkPicture & { ref: CanvasKitPicture }).ref);
  surface.delete();
  const { buffer, byteOffset } = pixels.toTypedArray();
  return new ImageData(
    new Uint8ClampedArray(buffer as ArrayBuffer, byteOffset, length),
    width,
  );
}
