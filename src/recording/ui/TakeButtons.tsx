import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { isUnderWay, type Take, type TakeState } from '../takeState';

/** Pause takes the place of Start, so that a double tap never stops a take. */
export function TakeButtons({
  take,
  state,
}: {
  take: Take;
  state: TakeState;
}): ReactElement {
  return (
    <ButtonRow>
      {state.phase === 'recording' ? (
        <Button label="Pause" onPress={take.pause} />
      ) : state.phase === 'paused' ? (
        <Button label="Resume" onPress={take.resume} />
      ) : (
        <Button
          label="Start"
          kind="primary"
          disabled={state.phase !== 'ready'}
          onPress={take.start}
        />
      )}
      <Button
        label="Stop"
        kind="primary"
        disabled={!isUnderWay(state)}
        onPress={take.stop}
      />
    </ButtonRow>
  );
}
