/**
 * Paints a picture with Skia's CPU renderer. Skia's web view starts a WebGL
 * context and compiles its shaders for every canvas, where a phone shares one.
 */
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useColors } from '../../src/theme/tokens';
import type { PictureViewProps } from '../../src/ui/Drawing';

export function RasterPictureView({
  picture,
  style,
}: PictureViewProps): ReactElement {
  const element = useRef<HTMLCanvasElement>(null);
  const { paper } = useColors();
  const { scale } = useWindowDimensions();
  const width = Math.max(1, Math.round(style.width * scale));
  const height = Math.max(1, Math.round(style.height * scale));

  useLayoutEffect(() => {
    const surface = Skia.Surface.Make(width, height)!;
    const canvas = surface.getCanvas();
    // Opaque pixels are the same premultiplied or not, so none needs converting.
    canvas.clear(Skia.Color(paper));
    canvas.scale(scale, scale);
    canvas.drawPicture(picture);
    const { buffer } = canvas.readPixels(0, 0, {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    }) as Uint8Array<ArrayBuffer>;
    surface.dispose();
    element.current
      ?.getContext('2d')
      ?.putImageData(new ImageData(new Uint8ClampedArray(buffer), width), 0, 0);
  }, [picture, paper, width, height, scale]);

  return <canvas ref={element} width={width} height={height} style={style} />;
}
