import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { changePrefs } from '../../prefs/prefsSlice';
import { MAX_ZOOM_SECONDS, MIN_ZOOM_SECONDS } from '../../prefs/uiPrefs';
import { sizes, spacing, useColors } from '../../theme/tokens';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';

const STOPS_SECONDS = [
  MIN_ZOOM_SECONDS,
  4,
  6,
  8,
  12,
  16,
  24,
  40,
  MAX_ZOOM_SECONDS,
];

/** The zoom without a pinch. */
export function ZoomRow(): ReactElement {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const seconds = useAppSelector(({ prefs }) => prefs.zoomSecondsPerView);
  // A pinch can rest between two stops.
  const stops = [...new Set([...STOPS_SECONDS, seconds])].sort((a, b) => a - b);
  return (
    <View style={[styles.row, { borderColor: colors.rule }]}>
      <Text style={styles.label}>Zoom</Text>
      <Stepper
        label="Row"
        value={stops.indexOf(seconds)}
        min={0}
        max={stops.length - 1}
        format={index => `${stops[index]} s`}
        onChange={index =>
          dispatch(changePrefs({ zoomSecondsPerView: stops[index] }))
        }
        style={styles.stepper}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.hairline,
  },
  label: { flex: 1 },
  stepper: { width: 160 },
});
