/**
 * A chord's name in a box of fixed size. A long name shrinks about its baseline,
 * so nothing around it moves. The root leads and the rest is set smaller, which
 * keeps most names at full height.
 */
import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Text } from '../../ui/Text';
import { useLettering } from '../lettering';

/** Shares of the root's size. */
const SUFFIX_SIZE = 0.66;
const NUMERAL_SIZE = 0.3;
const NUMERAL_GAP = 0.08;
const CAP_HEIGHT = 0.72;
const LINE_HEIGHT = 1.2;
/** Where the serif's baseline falls in such a line. */
const LINE_BASELINE = 0.9425;
/** Platforms round glyph widths up, and a name must never wrap. */
const SLACK_DP = 4;
const MIN_NUMERAL_DP = 14;

type Props = {
  name: string;
  numeral?: string;
  size: number;
  width: number;
  align: 'left' | 'center' | 'right';
};

export function ChordName({
  name,
  numeral = '',
  size,
  width,
  align,
}: Props): ReactElement {
  const lettering = useLettering();
  const ems = (text: string): number =>
    lettering?.widthOf(text, { face: 'serif', size: 1 }) ?? text.length;
  const root = name.slice(0, 1);
  const suffix = name.slice(1);
  const nameEms =
    ems(root) + ems(suffix) * SUFFIX_SIZE + (numeral ? NUMERAL_GAP : 0);
  const room = width - SLACK_DP;
  const rootSize = Math.floor(
    Math.min(
      size,
      room / (nameEms + ems(numeral) * NUMERAL_SIZE),
      (room - ems(numeral) * MIN_NUMERAL_DP) / nameEms,
    ),
  );
  const baseline = Math.round(size * CAP_HEIGHT);
  const onBaseline = (fontSize: number): TextStyle => ({
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    top: baseline - fontSize * LINE_BASELINE,
  });

  return (
    <View style={{ width, height: baseline }}>
      <Text
        variant="name"
        allowFontScaling={false}
        style={[
          styles.placed,
          onBaseline(rootSize),
          { width, textAlign: align },
        ]}
      >
        {root}
        <Text
          variant="name"
          allowFontScaling={false}
          style={{ fontSize: rootSize * SUFFIX_SIZE }}
        >
          {suffix}
        </Text>
      </Text>
      {numeral !== '' && (
        <Text
          variant="name"
          tone="pencil"
          allowFontScaling={false}
          style={[
            styles.placed,
            onBaseline(Math.max(MIN_NUMERAL_DP, rootSize * NUMERAL_SIZE)),
            { left: rootSize * nameEms },
          ]}
        >
          {numeral}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placed: {
    position: 'absolute',
    includeFontPadding: false,
    pointerEvents: 'none',
  },
});
