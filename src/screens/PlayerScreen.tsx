import type { ReactElement } from 'react';
import { useAppSelector } from '../app/hooks';
import type { ScreenProps } from '../app/routes';
import { selectProject } from '../library/librarySlice';
import { PlayerProvider } from '../player/playerContext';
import { PlayerLayout } from '../player/PlayerLayout';
import { PlayerSheets } from '../player/sheets/PlayerSheets';
import { useDeck } from '../player/useDeck';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TightText } from '../ui/Text';

export function PlayerScreen({
  navigation,
  route,
}: ScreenProps<'Player'>): ReactElement {
  const { projectId } = route.params;
  const name = useAppSelector(state => selectProject(state, projectId)?.name);
  const { opening, clock, reopen } = useDeck(projectId);
  const goBack = (): void => navigation.popTo('Library');

  if (opening.state === 'open') {
    return (
      <PlayerProvider deck={opening.deck} clock={clock}>
        <TightText>
          <PlayerLayout onBack={goBack} onRelinked={reopen} />
        </TightText>
        <PlayerSheets />
      </PlayerProvider>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={name ?? ''} onBack={goBack} />
      {opening.state === 'failed' && (
        <Notice title="This song didn't open" message={opening.reason}>
          <Button kind="primary" label="Try again" onPress={reopen} />
        </Notice>
      )}
    </Screen>
  );
}
