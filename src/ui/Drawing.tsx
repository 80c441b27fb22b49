import {
  Skia,
  SkiaPictureView,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';
import {
  createContext,
  useContext,
  useEffect,
  type JSXElementConstructor,
  type ReactElement,
} from 'react';
import type { Size } from './size';

export type PictureViewProps = { picture: SkPicture; style: Size };

/** Skia's own view paints on the GPU. A host may hand in another. */
export const PictureViewContext =
  createContext<JSXElementConstructor<PictureViewProps>>(SkiaPictureView);

/**
 * Records a picture on every render, and shows it in the same commit. Skia's
 * Canvas would show it a frame later, after a React render of its own.
 */
export function Drawing({
  draw,
  ...size
}: Size & { draw: (canvas: SkCanvas) => void }): ReactElement {
  const PictureView = useContext(PictureViewContext);
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  useEffect(() => () => picture.dispose(), [picture]);
  return <PictureView picture={picture} style={size} />;
}
