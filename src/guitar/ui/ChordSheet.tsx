import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chordOf, keyAt, segmentIndexAt } from '../../chart/lookups';
import { chartAsShown, type ChartSheetProps } from '../../chart/view';
import { CorrectTab } from '../../corrections/CorrectTab';
import type { Editing } from '../../corrections/editing';
import { spacing } from '../../theme/tokens';
import { displayChord } from '../../theory/display';
import { fingeredKey } from '../../theory/shift';
import { Details } from '../../ui/Details';
import { Sheet } from '../../ui/Sheet';
import { Tabs } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { ShapesTab, VariationsTab } from './ChordTabs';

const TABS = ['Shapes', 'Variations', 'Correct'] as const;
const MIN_DETAILS_WIDTH_DP = 108;

type Tab = (typeof TABS)[number];
type Props = ChartSheetProps & Editing & { playheadMs: number };

/** One block of the timeline: how to play it, what to play instead, and how to fix it. */
export function ChordSheet({
  atMs,
  onClose,
  ...correcting
}: Props): ReactElement {
  const { chart, view } = correcting;
  const [focusMs, setFocusMs] = useState(atMs);
  const shown = useMemo(
    () => chartAsShown(chart, view.simpleChords),
    [chart, view.simpleChords],
  );
  const index = segmentIndexAt(shown.segments, focusMs);
  const block = shown.segments[index];
  const key = keyAt(chart, block.startMs);
  const { name, spoken, soundsAs, fingered } = displayChord(
    chordOf(block),
    key,
    view,
  );
  const [tab, setTab] = useState<Tab>(fingered ? 'Shapes' : 'Correct');
  const GripsTab = tab === 'Shapes' ? ShapesTab : VariationsTab;

  return (
    <Sheet
      tall
      title="Chord shapes"
      page={tab}
      onClose={onClose}
      heading={
        <View style={styles.heading}>
          <Text role="heading" aria-label={spoken} variant="display">
            {fingered ? name : spoken}
          </Text>
          {soundsAs !== null && (
            <View style={styles.details}>
              <Details
                items={[`sounds as ${soundsAs}`, `capo\u00A0${view.capo}`]}
              />
            </View>
          )}
        </View>
      }
      pinned={
        <Tabs<Tab>
          tabs={fingered ? TABS : ['Correct']}
          selected={tab}
          onSelect={setTab}
        />
      }
    >
      {fingered && tab !== 'Correct' ? (
        <GripsTab
          chord={fingered}
          songKey={fingeredKey(key, view)}
          leftHanded={view.leftHanded}
        />
      ) : (
        <CorrectTab
          {...correcting}
          shown={shown}
          index={index}
          onFocus={setFocusMs}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  // Wraps beside the name, so the tabs stay put when a correction lengthens it.
  details: {
    flexGrow: 1,
    flexBasis: MIN_DETAILS_WIDTH_DP,
    paddingBottom: spacing.xs,
  },
});
