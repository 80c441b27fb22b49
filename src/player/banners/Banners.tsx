import type { ReactElement } from 'react';
import { useAppSelector } from '../../app/hooks';
import { selectShownChart } from '../selectors';
import { Banner } from './Banner';
import { CapoBanner } from './CapoBanner';
import { MissingAudioBanner } from './MissingAudioBanner';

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
        detail="Try a louder, clearer recording."
      />
    );
  }
  return isDismissed ? null : <CapoBanner />;
}
