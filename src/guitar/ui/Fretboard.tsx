import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Drawing } from '../../ui/Drawing';
import { spokenShape } from '../describeShape';
import { FRETBOARD_SIZE } from '../drawFretboard';
import type { Shape } from '../shapes';
import { useFretboardPicture } from './useFretboardPicture';

type Props = { shape: Shape | null; width: number; leftHanded: boolean };

function LiveFretboard({ shape, width, leftHanded }: Props): ReactElement {
  const picture = useFretboardPicture(shape, leftHanded);
  return (
    <View
      accessible
      role="img"
      aria-label={shape ? spokenShape(shape) : 'No shape'}
    >
      <Drawing
        width={width}
        height={width}
        draw={canvas => {
          if (picture) {
            canvas.scale(width / FRETBOARD_SIZE, width / FRETBOARD_SIZE);
            canvas.drawPicture(picture);
          }
        }}
      />
    </View>
  );
}

/** A square diagram that changes with the music. Mounting it costs a GPU surface. */
export const Fretboard = memo(LiveFretboard);
