import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useAppDispatch } from '../../app/hooks';
import { messageOf } from '../../common/errors';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { openLibrary } from '../openLibrary';
import { FailureBanner } from './FailureBanner';

type Opening =
  | { state: 'opening' }
  | { state: 'open' }
  | { state: 'failed'; reason: string };

/** Holds the screens back until start-up recovery is over, so that nothing races with it. */
export function LibraryGate({ children }: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const [opening, setOpening] = useState<Opening>({ state: 'opening' });

  useEffect(() => {
    if (opening.state === 'opening') {
      dispatch(openLibrary()).then(
        () => setOpening({ state: 'open' }),
        error => setOpening({ state: 'failed', reason: messageOf(error) }),
      );
    }
  }, [dispatch, opening]);

  switch (opening.state) {
    case 'opening':
      return (
        <Screen>
          <Notice title="Chord Finder" message="Opening your library…" />
        </Screen>
      );
    case 'failed':
      return (
        <Screen>
          <Notice
            title="Your library couldn't be opened"
            message={opening.reason}
          >
            <Text>Nothing has been deleted.</Text>
            <Button
              kind="primary"
              label="Try again"
              onPress={() => setOpening({ state: 'opening' })}
            />
          </Notice>
        </Screen>
      );
    case 'open':
      return (
        <>
          {children}
          <FailureBanner />
        </>
      );
  }
}
