/** The four layouts. The parts read the store themselves, so a layout only places them. */
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../app/hooks';
import { clamp } from '../common/numbers';
import { spacing } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Banners } from './banners/Banners';
import { ChordCard } from './card/ChordCard';
import { RaisedCard } from './card/RaisedCard';
import { Controls } from './controls/Controls';
import { chooseLayout } from './layout';
import { MenuButton } from './MenuButton';
import { PlayerHeader } from './PlayerHeader';
import { Timeline } from './timeline/Timeline';

/** Shares of the height that the card may take. */
const CARD_SHARES = { portrait: 0.2, unfolded: 0.26 };
const SIDE_COLUMN = { share: 0.42, minDp: 288, maxDp: 440 };
/** The heights that the side column's parts need, with their margins. */
const SIDE_DP = { card: 104, banner: 66, controls: 164 };
/** Below this the margins give way, so that two rows stay in view beside a banner. */
const SHORT_WINDOW_DP = 600;

type Props = { onBack: () => void; onRelinked: () => void };

export function PlayerLayout({ onBack, onRelinked }: Props): ReactElement {
  const { posture } = useServices();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const layout = chooseLayout(
    window,
    useSyncExternalStore(posture.subscribe, posture.current),
  );

  const isShort = window.height < SHORT_WINDOW_DP;
  const margins = {
    paddingTop: isShort
      ? Math.max(insets.top, spacing.sm)
      : insets.top + spacing.sm,
    paddingBottom: Math.max(
      insets.bottom + spacing.xs,
      isShort ? spacing.sm : spacing.md,
    ),
    paddingLeft: insets.left + spacing.md,
    paddingRight: insets.right + spacing.md,
  };
  const width = window.width - margins.paddingLeft - margins.paddingRight;
  const height = window.height - margins.paddingTop - margins.paddingBottom;
  const banners = <Banners onRelinked={onRelinked} />;
  const chart = (
    <View style={styles.fill}>
      <Timeline />
      {banners}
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

  if (layout.kind === 'side-by-side') {
    const hasBannerRoom =
      height >= SIDE_DP.card + SIDE_DP.banner + SIDE_DP.controls;
    const sideWidth = Math.round(
      clamp(width * SIDE_COLUMN.share, SIDE_COLUMN.minDp, SIDE_COLUMN.maxDp),
    );
    return (
      <View style={[styles.row, margins]}>
        <View style={styles.fill}>
          <PlayerHeader onBack={onBack} />
          <Timeline />
          {!hasBannerRoom && banners}
        </View>
        <View style={[styles.side, { width: sideWidth }]}>
          <View style={styles.fill}>
            <ChordCard
              width={sideWidth}
              maxHeight={
                height - SIDE_DP.controls - (hasBannerRoom ? SIDE_DP.banner : 0)
              }
            />
          </View>
          {hasBannerRoom && banners}
          <Controls width={sideWidth} />
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.column, margins]}>
      <View style={styles.top}>
        <PlayerHeader onBack={onBack} />
        <ChordCard
          width={width}
          maxHeight={height * CARD_SHARES[layout.kind]}
        />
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
  top: { gap: spacing.sm, marginBottom: -spacing.sm },
  side: { gap: spacing.sm, paddingTop: spacing.sm },
});
