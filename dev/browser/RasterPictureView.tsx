/**
 * Paints a picture with Skia's CPU renderer. Skia's web view starts a WebGL
 * context and compiles its shaders for every canvas, where a phone shares one.
 */
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useColors } from '../../src/theme/tokens';
import type { PictureViewProps } from '../../src/ui/Drawing';
import { rasterize } from './rasterize';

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
    element.current
      ?.getContext('2d', { alpha: false })
      ?.putImageData(rasterize(picture, { width, height, scale, paper }), 0, 0);
  }, [picture, paper, width, height, scale]);

  return <canvas ref={element} width={width} height={height} style={style} />;
}
