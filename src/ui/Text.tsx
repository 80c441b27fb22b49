import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { textRuns } from '../theme/textRuns';
import { faces, typography, useColors, type Colors } from '../theme/tokens';

type Props = TextProps & {
  variant?: keyof typeof typography;
  tone?: keyof Colors;
};

export function Text({
  variant = 'body',
  tone = 'ink',
  style,
  children,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...rest}
      style={[typography[variant], { color: colors[tone] }, style]}
    >
      {Children.map(children, withAccidentalFace)}
    </NativeText>
  );
}

/** React Native takes one family a span, with no list of fallbacks. */
function withAccidentalFace(child: ReactNode): ReactNode {
  if (typeof child !== 'string') {
    return child;
  }
  return textRuns(child).map(({ text, isAccidental }, index) =>
    isAccidental ? (
      <NativeText key={index} style={styles.accidental}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({
  accidental: { fontFamily: faces.accidentals },
});
