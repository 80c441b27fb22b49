import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../app/hooks';
import { keyOf } from '../chart/lookups';
import { formatTempo } from '../chart/tempo';
import { sizes, spacing } from '../theme/tokens';
import { displayKey } from '../theory/display';
import { speak } from '../theory/spoken';
import { Button } from '../ui/Button';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { headerNotes } from './headerNotes';
import { MenuButton } from './MenuButton';
import { useCurrentPartIndex } from './playerContext';
import { selectChart, selectShift, selectTitle } from './selectors';
import { useOpenSheet } from './useOpenSheet';

const FACTS_LINE_DP = 20;
const NOTE_LINE_DP = 17;
const TITLE_INDENT_DP = 36;

export function PlayerHeader({ onBack }: { onBack: () => void }): ReactElement {
  const openSheet = useOpenSheet();
  return (
    <View>
      <ScreenHeader
        title={useAppSelector(selectTitle)}
        onBack={onBack}
        trailing={<MenuButton />}
        subtitle={
          <View style={styles.facts}>
            <KeyAndTempo />
            <Button
              kind="bare"
              icon="info"
              label="About these estimates"
              onPress={() => openSheet('estimate')}
              style={styles.info}
            />
          </View>
        }
      />
      {/* Keeps its line while empty, so that transposing moves nothing. */}
      <View style={styles.notes}>
        <Notes />
      </View>
    </View>
  );
}

function KeyAndTempo(): ReactElement {
  const chart = useAppSelector(selectChart);
  const shift = useAppSelector(selectShift);
  const part = chart.parts[useCurrentPartIndex()] ?? chart;
  const facts = `${displayKey(keyOf(part), shift)} · ${formatTempo(part.tempoBpm)}`;
  return (
    <Text
      variant="figure"
      tone="pencil"
      aria-label={speak(facts)}
      style={styles.shrinks}
    >
      {facts}
    </Text>
  );
}

function Notes(): ReactElement[] {
  const chart = useAppSelector(selectChart);
  const shift = useAppSelector(selectShift);
  return headerNotes(chart, useCurrentPartIndex(), shift).map(note => (
    <Text
      key={note}
      variant="caption"
      tone="pencil"
      numberOfLines={1}
      aria-label={speak(note)}
      style={styles.note}
    >
      {note}
    </Text>
  ));
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', alignItems: 'center' },
  shrinks: { flexShrink: 1 },
  // A full touch target that takes only its icon's room.
  info: {
    marginVertical: (FACTS_LINE_DP - sizes.touchTarget) / 2,
    marginLeft: -10,
    marginRight: -spacing.md,
  },
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    minHeight: NOTE_LINE_DP,
    marginLeft: TITLE_INDENT_DP,
  },
  note: { fontSize: 13, lineHeight: NOTE_LINE_DP },
});
