/** The four layouts. The parts read the store themselves, so a layout only places them. */
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../app/hooks';
import { clamp } from '../common/numbers';
import { spacing } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Banners } from './Banners';
import { ChordCard } from './card/ChordCard';
import { RaisedCard } from './card/RaisedCard';
import { Controls } from './controls/Controls';
import { chooseLayout } from './layout';
import { MenuButton, PlayerHeader } from './PlayerHeader';
import { Timeline } from './timeline/Timeline';

/** Shares of the height that the card may take. */
const CARD_SHARES = { portrait: 0.19, unfolded: 0.25, 'side-by-side': 0.45 };
const SIDE_COLUMN = { share: 0.42, minDp: 288, maxDp: 440 };

type Props = { onBack: () => void; onRelinked: () => void };

export function PlayerLayout({ onBack, onRelinked }: Props): ReactElement {
  const { posture } = useServices();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const layout = chooseLayout(
    window,
    useSyncExternalStore(posture.subscribe, posture.current),
  );

  const margins = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.md),
    paddingLeft: insets.left + spacing.md,
    paddingRight: insets.right + spacing.md,
  };
  const width = window.width - margins.paddingLeft - margins.paddingRight;
  const chart = (
    <View style={styles.fill}>
      <Timeline />
      <Banners onRelinked={onRelinked} />
    </View>
  );

  if (layout.kind === 'half-open') {
    return (
      <View style={[styles.column, margins]}>
        <View style={{ marginBottom: layout.hinge.height }}>
          <RaisedCard
            width={width}
            height={layout.hinge.y - margins.paddingTop}
          />
        </View>
        {chart}
        <Controls
          width={width}
          before={
            <Button kind="bare" icon="back" label="Back" onPress={onBack} />
          }
          after={<MenuButton />}
        />
      </View>
    );
  }

  const cardHeight = window.height * CARD_SHARES[layout.kind];
  if (layout.kind === 'side-by-side') {
    const sideWidth = Math.round(
      clamp(width * SIDE_COLUMN.share, SIDE_COLUMN.minDp, SIDE_COLUMN.maxDp),
    );
    return (
      <View style={[styles.row, margins]}>
        <View style={styles.fill}>
          <PlayerHeader onBack={onBack} />
          {chart}
        </View>
        <View style={[styles.side, { width: sideWidth }]}>
          <ChordCard width={sideWidth} maxHeight={cardHeight} />
          <Controls width={sideWidth} />
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.column, margins]}>
      <View style={styles.top}>
        <PlayerHeader onBack={onBack} />
        <ChordCard width={width} maxHeight={cardHeight} />
      </View>
      {chart}
      <Controls width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, gap: spacing.sm },
  row: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  top: { gap: spacing.xs, marginBottom: -spacing.sm },
  side: { justifyContent: 'space-between', paddingTop: spacing.md },
});
