import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { relinkAudio } from '../../library/importing';
import { Banner, BannerButton } from './Banner';

export function MissingAudioBanner({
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
      detail="Pick the same file again."
    >
      <BannerButton label="Pick file" disabled={isBusy} onPress={pickAgain} />
    </Banner>
  );
}
