import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { spokenShape } from '../describeShape';
import { FRETBOARD_SIZE } from '../drawFretboard';
import type { Shape } from '../shapes';
import { StillFretboard } from './StillFretboard';

const MIN_CELL_DP = { large: 140, small: 108 };
const SHEET_MARGINS_DP = 2 * (spacing.md + sizes.hairline);

export type DiagramSize = keyof typeof MIN_CELL_DP;
export type Diagram = {
  shape: Shape;
  spokenName: string;
  above?: ReactNode;
  below: ReactNode;
};

type Props = {
  diagrams: Diagram[];
  size: DiagramSize;
  leftHanded: boolean;
};

/** As many columns of diagrams as fit across a sheet. */
export function ShapeGrid({ diagrams, size, leftHanded }: Props): ReactElement {
  const across =
    Math.min(useWindowDimensions().width, sizes.column) - SHEET_MARGINS_DP;
  const columns = Math.max(1, Math.floor(across / MIN_CELL_DP[size]));
  const width = Math.floor(across / columns);
  return (
    <View style={styles.grid}>
      {diagrams.map(({ shape, spokenName, above, below }) => (
        <View
          key={`${spokenName} ${shape.id}`}
          accessible
          role="img"
          aria-label={`${spokenName}. ${spokenShape(shape)}`}
          style={[styles.cell, { width }]}
        >
          {above}
          <StillFretboard
            shape={shape}
            width={Math.min(width, FRETBOARD_SIZE)}
            leftHanded={leftHanded}
          />
          {below}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  cell: { alignItems: 'center', gap: spacing.xs },
});
