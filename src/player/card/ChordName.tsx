import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import { Text } from '../../ui/Text';
import { useLettering } from '../lettering';
import { splitName } from '../splitName';
import { placeName, SUFFIX_SIZE, type Placed } from './placeName';

const LINE_HEIGHT = 1.2;
/** Where the serif's baseline falls in such a line. */
const LINE_BASELINE = 0.9425;

export type Align = 'left' | 'center' | 'right';

type Props = {
  name: string;
  /** False for a word or a dash, which must not read as a root from afar. */
  isChord: boolean;
  spoken?: string;
  numeral?: string;
  size: number;
  width: number;
  align: Align;
};

/** A box of fixed size: a long name shrinks about its baseline, so nothing around it moves. */
export function ChordName({
  name,
  isChord,
  spoken,
  numeral = '',
  size,
  width,
  align,
}: Props): ReactElement {
  const lettering = useLettering();
  const ems = (text: string): number =>
    lettering?.widthOf(text, { face: 'serif', size: 1 }) ?? text.length;
  const [root, suffix] = isChord ? splitName(name) : ['', name];
  const placed = placeName(
    { root: ems(root), suffix: ems(suffix), numeral: ems(numeral) },
    size,
    width,
  );

  return (
    <View style={{ width, height: placed.name.baseline }}>
      <Text
        variant="name"
        aria-label={spoken}
        allowFontScaling={false}
        style={[styleOf(placed.name), { width, textAlign: align }]}
      >
        {root}
        <Text
          variant="name"
          tone={isChord ? 'ink' : 'pencil'}
          allowFontScaling={false}
          style={{ fontSize: Math.floor(placed.name.fontSize * SUFFIX_SIZE) }}
        >
          {suffix}
        </Text>
      </Text>
      {numeral !== '' && (
        <Text
          variant="name"
          tone="pencil"
          allowFontScaling={false}
          style={styleOf(placed.numeral)}
        >
          {numeral}
        </Text>
      )}
    </View>
  );
}

function styleOf({ fontSize, left, baseline }: Placed): TextStyle {
  // Android would round a fractional size up.
  const wholeSize = Math.floor(fontSize);
  return {
    position: 'absolute',
    left,
    top: baseline - wholeSize * LINE_BASELINE,
    fontSize: wholeSize,
    lineHeight: wholeSize * LINE_HEIGHT,
    includeFontPadding: false,
    pointerEvents: 'none',
  };
}
