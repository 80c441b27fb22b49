import type { ReactElement } from 'react';
import { MAX_NAME_LENGTH } from '../../library/names';
import { Dialog } from '../../ui/Dialog';
import { NameDialog } from '../../ui/NameDialog';

type NameProps = {
  name: string;
  notice?: string;
  onKeep: (name: string) => void;
};

/** However it is closed, the take is kept, under whatever was typed. */
export function TakeNameDialog({
  name,
  notice,
  onKeep,
}: NameProps): ReactElement {
  return (
    <NameDialog
      title="Name this recording"
      message={notice && `${asSentence(notice)} What was recorded is kept.`}
      initialName={name}
      maxLength={MAX_NAME_LENGTH}
      closeLabel="Skip"
      onSave={onKeep}
      onClose={onKeep}
    />
  );
}

type LeaveProps = { onStop: () => void; onStay: () => void };

export function LeaveDialog({ onStop, onStay }: LeaveProps): ReactElement {
  return (
    <Dialog
      title="Stop recording?"
      message="What you have played so far is kept."
      action={{ label: 'Stop', onPress: onStop }}
      closeLabel="Carry on"
      onClose={onStay}
    />
  );
}

/** An error's message may or may not end in a full stop. */
function asSentence(message: string): string {
  return message.replace(/\.?$/, '.');
}
