import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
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
      <Canvas style={{ width, height: width }}>
        <Group transform={[{ scale: width / FRETBOARD_SIZE }]}>
          {picture && <Picture picture={picture} />}
        </Group>
      </Canvas>
    </View>
  );
}

/** A square diagram that changes with the music. Mounting it costs a GPU context. */
export const Fretboard = memo(LiveFretboard);
