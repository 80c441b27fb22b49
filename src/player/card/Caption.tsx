import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { TIGHT_FONT_SCALE, typography } from '../../theme/tokens';
import { Text } from '../../ui/Text';

const LINE_DP = 18;
/** Captions grow more slowly than the chord that they serve. */
const GROWTH_EXPONENT = 0.7;

type Props = Omit<ComponentProps<typeof Text>, 'style'> & { scale: number };

/** A bigger card and large system text both enlarge captions, by whichever asks more. */
function useGrowth(cardScale: number): number {
  const { fontScale } = useWindowDimensions();
  return Math.max(
    1,
    cardScale ** GROWTH_EXPONENT,
    Math.min(fontScale, TIGHT_FONT_SCALE * Math.min(1, cardScale)),
  );
}

/** The room to keep for that many lines, whether or not they are shown. */
export function useCaptionHeight(lines: number, cardScale: number): number {
  return lines * LINE_DP * useGrowth(cardScale);
}

export function Caption({
  scale,
  variant = 'figure',
  tone = 'pencil',
  ...rest
}: Props): ReactElement {
  const growth = useGrowth(scale);
  return (
    <Text
      {...rest}
      variant={variant}
      tone={tone}
      numberOfLines={1}
      allowFontScaling={false}
      style={{
        fontSize: typography[variant].fontSize * growth,
        lineHeight: LINE_DP * growth,
      }}
    />
  );
}
