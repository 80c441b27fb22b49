import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useSheetContentWidth } from '../../ui/Sheet';
import { spokenShape } from '../describeShape';
import type { Shape } from '../shapes';
import { StillFretboard } from './StillFretboard';

const MIN_CELL_DP = { large: 140, small: 108 };
/** Cells grow with the screen's short side from here, so a tablet's sheet fills. */
const GROW_FROM_DP = 540;
const MAX_DIAGRAM_PER_MIN_CELL = 1.2;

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
  const screen = useWindowDimensions();
  const shortSide = Math.min(screen.width, screen.height);
  const minCell = MIN_CELL_DP[size] * Math.max(1, shortSide / GROW_FROM_DP);
  const across = useSheetContentWidth();
  const columns = Math.max(1, Math.floor(across / minCell));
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
            width={Math.min(
              width,
              Math.round(minCell * MAX_DIAGRAM_PER_MIN_CELL),
            )}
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
