/** Icons are a few strokes in a 24 dp square, so they are views and need no canvas. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useColors, type Colors } from '../theme/tokens';

const SIZE_DP = 24;

type Stroke = (color: string) => ViewStyle;

function bar(
  left: number,
  top: number,
  width: number,
  height: number,
  borderRadius = 0,
): Stroke {
  return backgroundColor => ({
    left,
    top,
    width,
    height,
    borderRadius,
    backgroundColor,
  });
}

function dot(centreX: number, centreY: number, radius: number): Stroke {
  return bar(
    centreX - radius,
    centreY - radius,
    2 * radius,
    2 * radius,
    radius,
  );
}

/** Points left at 45 degrees. */
function chevron(left: number, degrees: number): Stroke {
  return borderColor => ({
    left,
    top: 7.5,
    width: 9,
    height: 9,
    borderColor,
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    transform: [{ rotate: `${degrees}deg` }],
  });
}

const ring: Stroke = borderColor => ({
  left: 5,
  top: 5,
  width: 14,
  height: 14,
  borderColor,
  borderRadius: 7,
  borderWidth: 1,
});

const triangle: Stroke = borderLeftColor => ({
  left: 6,
  top: 3,
  borderLeftColor,
  borderLeftWidth: 15,
  borderTopColor: 'transparent',
  borderTopWidth: 9,
  borderBottomColor: 'transparent',
  borderBottomWidth: 9,
});

const ICONS = {
  back: [chevron(4, 45), bar(3, 11.5, 19, 1)],
  previous: [chevron(10, 45)],
  next: [chevron(5, 225)],
  more: [dot(5, 12, 1.5), dot(12, 12, 1.5), dot(19, 12, 1.5)],
  info: [ring, dot(12, 9, 1), bar(11.5, 11, 1, 5)],
  minus: [bar(6, 11.25, 12, 1.5)],
  plus: [bar(6, 11.25, 12, 1.5), bar(11.25, 6, 1.5, 12)],
  play: [triangle],
  pause: [bar(5, 4, 5, 16), bar(14, 4, 5, 16)],
} satisfies Record<string, Stroke[]>;

export type IconName = keyof typeof ICONS;

type Props = { name: IconName; tone?: keyof Colors };

export const Icon = memo(function IconStrokes({
  name,
  tone = 'ink',
}: Props): ReactElement {
  const color = useColors()[tone];
  return (
    <View aria-hidden style={styles.square}>
      {ICONS[name].map((stroke, index) => (
        <View key={index} style={[styles.stroke, stroke(color)]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  square: { width: SIZE_DP, height: SIZE_DP },
  stroke: { position: 'absolute' },
});
