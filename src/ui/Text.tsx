import {
  Children,
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { textRuns } from '../theme/textRuns';
import {
  faces,
  maxFontScales,
  TIGHT_FONT_SCALE,
  typography,
  useColors,
  type Colors,
} from '../theme/tokens';

type Props = TextProps & {
  variant?: keyof typeof typography;
  tone?: keyof Colors;
};

const IsTight = createContext(false);

/** Large system text enlarges the text inside only as far as a fixed row allows. */
export function TightText({ children }: PropsWithChildren): ReactElement {
  return <IsTight value>{children}</IsTight>;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  style,
  children,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const isTight = useContext(IsTight);
  return (
    <NativeText
      maxFontSizeMultiplier={
        isTight ? TIGHT_FONT_SCALE : maxFontScales[variant]
      }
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
