import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../app/hooks';
import { chordTimes } from '../chart/chordTimes';
import { keyOf } from '../chart/lookups';
import { suggestCapo } from '../guitar/capoAdvice';
import { relinkAudio } from '../library/importing';
import { sizes, spacing, useColors } from '../theme/tokens';
import { speak } from '../theory/spoken';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useCurrentPartIndex } from './playerContext';
import { practiceChanged } from './playerSlice';
import { selectShift, selectShownChart } from './selectors';

const MAX_FONT_SCALE = 1.3;

/** One at a time, since each takes a row from the timeline. */
export function Banners({
  onRelinked,
}: {
  onRelinked: () => void;
}): ReactElement | null {
  const audioMissing = useAppSelector(({ player }) => player.audioMissing);
  const isDismissed = useAppSelector(
    ({ player }) => player.practice.capoSuggestionDismissed,
  );
  const hasChords = useAppSelector(selectShownChart).segments.some(
    ({ root }) => root !== null,
  );
  if (audioMissing) {
    return <MissingAudioBanner onRelinked={onRelinked} />;
  }
  if (!hasChords) {
    return (
      <Banner
        label="No chords"
        title="No chords were heard"
        detail="Try a recording with louder, clearer accompaniment."
      />
    );
  }
  return isDismissed ? null : <CapoBanner />;
}

function MissingAudioBanner({
  onRelinked,
}: {
  onRelinked: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const projectId = useAppSelector(({ player }) => player.projectId);
  const isBusy = useAppSelector(
    ({ library }) => library.importStage !== 'idle',
  );

  async function pickAgain(): Promise<void> {
    if (await dispatch(relinkAudio(projectId))) {
      onRelinked();
    }
  }

  return (
    <Banner
      label="Missing audio"
      title="The audio is missing"
      detail="Pick the same file to play along again."
    >
      <Button
        label="Pick file"
        disabled={isBusy}
        onPress={pickAgain}
        style={styles.button}
      />
    </Banner>
  );
}

function CapoBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { segments, parts } = useAppSelector(selectShownChart);
  const shift = useAppSelector(selectShift);
  const part = parts.at(useCurrentPartIndex()) ?? null;
  const times = useMemo(() => chordTimes(segments, part), [segments, part]);
  const advice = suggestCapo(times, part && keyOf(part), shift);
  return (
    advice && (
      <Banner
        label="Capo suggestion"
        title={`Try capo ${advice.capo}`}
        detail={`Play it as ${advice.shapeNames.join(' ')}`}
      >
        <Button
          kind="bare"
          label="Dismiss"
          onPress={() =>
            dispatch(practiceChanged({ capoSuggestionDismissed: true }))
          }
          style={styles.button}
        />
        <Button
          label="Apply"
          onPress={() => dispatch(practiceChanged({ capo: advice.capo }))}
          style={styles.button}
        />
      </Banner>
    )
  );
}

type BannerProps = PropsWithChildren<{
  label: string;
  title: string;
  detail: string;
}>;

function Banner({ label, title, detail, children }: BannerProps): ReactElement {
  const colors = useColors();
  return (
    <View
      role="region"
      aria-label={label}
      style={[styles.banner, { borderColor: colors.ink }]}
    >
      <View style={styles.words}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE}>{title}</Text>
        <Text
          variant="caption"
          tone="pencil"
          aria-label={speak(detail)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: sizes.hairline,
  },
  words: { flex: 1 },
  button: { paddingHorizontal: spacing.sm },
});
