/**
 * The rows near the view are recorded into one picture, which the UI thread
 * only has to move. Scrolling and zooming record again without a React render.
 */
import {
  Canvas,
  Group,
  Picture,
  Skia,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';
import {
  memo,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useColors } from '../../theme/tokens';
import type { Lettering } from '../lettering';
import { drawRow } from './drawRow';
import { ROW_DP, STRIP_DP, type Frame, type Grid } from './grid';
import { createPen } from './pen';
import { useScene } from './useScene';
import type { Viewport } from './useViewport';

/** Recorded beyond each edge, to cover a scroll until the next recording. */
const SPARE_ROWS = 2;
/** The UI thread may still be reading a picture that was just replaced. */
const RETIRE_AFTER_MS = 1000;

/** Row `topRow` lies at the picture's y = 0. */
type Recording = { picture: SkPicture; topRow: number };

type Props = { viewport: Viewport; frame: Frame; lettering: Lettering };

export function RowsCanvas({
  viewport,
  frame,
  lettering,
}: Props): ReactElement {
  const { grid, scrollY, initial } = viewport;
  const colors = useColors();
  const scene = useScene(frame);

  function recordRows(rowGrid: Grid, topRow: number): Recording {
    const rowsInView = Math.ceil(frame.height / ROW_DP);
    const picture = record(canvas => {
      const pen = createPen(canvas, lettering, colors);
      canvas.translate(0, STRIP_DP);
      for (let row = -SPARE_ROWS; row <= rowsInView + SPARE_ROWS; row++) {
        drawRow(pen, scene, rowGrid, topRow + row);
        canvas.translate(0, ROW_DP);
      }
    });
    return { picture, topRow: topRow - SPARE_ROWS };
  }

  const [blank] = useState(() => ({ picture: record(() => {}), topRow: 0 }));
  const recording = useSharedValue<Recording>(blank);
  const shown = useRef({
    recordRows,
    picture: blank.picture,
    grid: initial.grid,
    topRow: Math.floor(initial.scrollY / ROW_DP),
  }).current;

  const show = useCallback(
    (rowGrid: Grid, topRow: number) => {
      const next = shown.recordRows(rowGrid, topRow);
      retire(shown.picture);
      Object.assign(shown, { picture: next.picture, grid: rowGrid, topRow });
      recording.set(next);
    },
    [recording, shown],
  );

  useLayoutEffect(() => {
    shown.recordRows = recordRows;
    show(shown.grid, shown.topRow);
  });
  useEffect(() => () => retire(shown.picture), [shown]);

  const topRow = useDerivedValue(() => Math.floor(scrollY.get() / ROW_DP));
  useAnimatedReaction(
    () => ({ grid: grid.get(), topRow: topRow.get() }),
    view => scheduleOnRN(show, view.grid, view.topRow),
  );

  return <MovingPicture recording={recording} scrollY={scrollY} />;
}

const MovingPicture = memo(function MovingPictureView({
  recording,
  scrollY,
}: {
  recording: SharedValue<Recording>;
  scrollY: SharedValue<number>;
}): ReactElement {
  const density = PixelRatio.get();
  const picture = useDerivedValue(() => recording.get().picture);
  const transform = useDerivedValue(() => {
    const offset = recording.get().topRow * ROW_DP - scrollY.get();
    return [{ translateY: Math.round(offset * density) / density }];
  });
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
});

/** Skia's own `createPicture` leaves its recorder undisposed. */
function record(draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function retire(picture: SkPicture): void {
  setTimeout(() => picture.dispose(), RETIRE_AFTER_MS);
}
