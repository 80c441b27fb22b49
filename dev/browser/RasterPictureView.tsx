/**
 * Paints a picture with Skia's CPU renderer. Skia's web view starts a WebGL
 * context and compiles its shaders for every canvas, where a phone shares one.
 */
import {
  AlphaType,
  ColorType,
  Skia,
  type SkPicture,
} from '@shopify/react-native-skia';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PictureViewProps } from '../../src/ui/Drawing';

export function RasterPictureView({
  picture,
  style,
}: PictureViewProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const { scale } = useWindowDimensions();
  const width = Math.max(1, Math.round(style.width * scale));
  const height = Math.max(1, Math.round(style.height * scale));
  useLayoutEffect(() => {
    canvas.current
      ?.getContext('2d')
      ?.putImageData(rasterize(picture, width, height, scale), 0, 0);
  }, [picture, width, height, scale]);
  return <canvas ref={canvas} width={width} height={height} style={style} />;
}

function rasterize(
  picture: SkPicture,
  width: number,
  height: number,
  scale: number,
): ImageData {
  const surface = Skia.Surface.Make(width, height)!;
  const canvas = surface.getCanvas();
  canvas.scale(scale, scale);
  canvas.drawPicture(picture);
  const { buffer } = canvas.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  }) as Uint8Array<ArrayBuffer>;
  surface.dispose();
  return new ImageData(new Uint8ClampedArray(buffer), width);
}
