import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../app/hooks';
import { leadSheetOf } from '../chart/export/leadSheet';
import { partIndexAt, rehearsalPartName } from '../chart/lookups';
import type { ChartSheetProps } from '../chart/view';
import { spacing } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { Tabs } from '../ui/Tabs';
import { Text } from '../ui/Text';
import { chartFile, FORMATS, type Format } from './chartFile';

/** Two hours run to a thousand lines, too tall for one text view. */
const PREVIEW_LINES = 100;

type Props = ChartSheetProps & { title: string };

/** Shows the chart as it will be sent, then hands it to the system's share sheet. */
export function ShareChartSheet({
  chart,
  view,
  atMs,
  title,
  onClose,
}: Props): ReactElement {
  const { shareSheet } = useServices();
  const [format, setFormat] = useState<Format>('Plain text');
  const [onlyThisPart, setOnlyThisPart] = useState(false);
  const [hasFailed, setFailed] = useState(false);

  const part = partIndexAt(chart, atMs);
  const partName = rehearsalPartName(chart, part);
  const sheet = useMemo(
    () => leadSheetOf(chart, view, title),
    [chart, view, title],
  );
  const pieces = onlyThisPart ? [sheet.pieces[part]] : sheet.pieces;
  const file = chartFile({ ...sheet, pieces }, format);

  return (
    <Sheet
      tall
      title="Share chart"
      onClose={onClose}
      page={format}
      pinned={<Tabs tabs={FORMATS} selected={format} onSelect={setFormat} />}
      footer={
        <Button
          kind="primary"
          label="Share"
          onPress={() => shareSheet.share(file).catch(() => setFailed(true))}
        />
      }
    >
      {partName !== null && (
        <SwitchRow
          label={`Only ${partName}`}
          on={onlyThisPart}
          onChange={setOnlyThisPart}
        />
      )}
      <ScrollView horizontal contentContainerStyle={styles.preview}>
        <Text variant="figure" style={styles.chart}>
          {previewOf(file.text)}
        </Text>
      </ScrollView>
      {hasFailed && (
        <Dialog
          title="The chart wasn't shared"
          message="Try again, or choose another app to send it to."
          onClose={() => setFailed(false)}
        />
      )}
    </Sheet>
  );
}

function previewOf(text: string): string {
  const lines = text.trimEnd().split('\n');
  const rest =
    lines.length > PREVIEW_LINES ? ['… and the rest, when shared'] : [];
  return [...lines.slice(0, PREVIEW_LINES), ...rest].join('\n');
}

const styles = StyleSheet.create({
  preview: { paddingTop: spacing.md },
  chart: { lineHeight: 20 },
});
