import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { keyOf, partIndexAt, partName } from '../chart/lookups';
import { renamePart } from '../chart/partEdits';
import { formatTempo } from '../chart/tempo';
import type { ChartSheetProps } from '../chart/view';
import { formatTime } from '../common/time';
import { sizes, spacing, useColors } from '../theme/tokens';
import { displayKey } from '../theory/display';
import { Button } from '../ui/Button';
import { Details } from '../ui/Details';
import { NameDialog } from '../ui/NameDialog';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { Editing } from './editing';

const MAX_NAME_LENGTH = 60;

type Props = ChartSheetProps &
  Pick<Editing, 'onCorrect'> & { onSeek: (ms: number) => void };

/** The pieces of a rehearsal: tap one to go there, or name it. */
export function PartsSheet({
  chart,
  view,
  atMs,
  onCorrect,
  onSeek,
  onClose,
}: Props): ReactElement {
  const colors = useColors();
  const [naming, setNaming] = useState<number | null>(null);
  const current = partIndexAt(chart, atMs);

  return (
    <Sheet title="Parts" onClose={onClose}>
      {chart.parts.map((part, index) => (
        <View
          key={part.startMs}
          style={[styles.row, { borderColor: colors.rule }]}
        >
          <Touchable
            style={styles.jump}
            onPress={() => {
              onSeek(part.startMs);
              onClose();
            }}
          >
            <Text variant="label" tone={index === current ? 'ink' : 'pencil'}>
              {`${formatTime(part.startMs)}–${formatTime(part.endMs)}`}
              {index === current && ' · Now'}
            </Text>
            <Text variant="name" numberOfLines={2}>
              {partName(chart, index)}
            </Text>
            <Details
              items={[
                displayKey(keyOf(part), view),
                part.tempoBpm !== null && formatTempo(part.tempoBpm),
              ]}
            />
          </Touchable>
          <Button
            kind="quiet"
            label="Rename"
            aria-label={`Rename ${partName(chart, index)}`}
            onPress={() => setNaming(index)}
          />
        </View>
      ))}
      {naming !== null && (
        <NameDialog
          title="Name this part"
          initialName={partName(chart, naming)}
          maxLength={MAX_NAME_LENGTH}
          onSave={name => {
            onCorrect(renamePart(chart, naming, name));
            setNaming(null);
          }}
          onClose={() => setNaming(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderTopWidth: sizes.hairline,
  },
  jump: {
    flex: 1,
    alignItems: 'stretch',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
