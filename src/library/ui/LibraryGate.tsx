import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { messageOf } from '../../common/errors';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { openLibrary } from '../openLibrary';
import { FailureBanner } from './FailureBanner';

/** Holds the screens back until start-up recovery is over, so that nothing races with it. */
export function LibraryGate({ children }: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(state => state.library.isOpen);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    if (!isOpen && failure === null) {
      dispatch(openLibrary()).catch(error => setFailure(messageOf(error)));
    }
  }, [dispatch, failure, isOpen]);

  if (isOpen) {
    return (
      <>
        {children}
        <FailureBanner />
      </>
    );
  }
  return (
    <Screen>
      {failure === null ? (
        <Notice title="Chord Finder" message="Opening your library…" />
      ) : (
        <Notice title="Your library couldn't be opened" message={failure}>
          <Text>Nothing has been deleted.</Text>
          <Button
            kind="primary"
            label="Try again"
            onPress={() => setFailure(null)}
          />
        </Notice>
      )}
    </Screen>
  );
}
