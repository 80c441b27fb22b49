import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { TextField } from './TextField';

type Props = {
  title: string;
  message?: string;
  initialName: string;
  maxLength: number;
  closeLabel?: string;
  onSave: (name: string) => void;
  /** Gets what was typed so far, for a caller that keeps it. */
  onClose: (draft: string) => void;
};

export function NameDialog({
  title,
  message,
  initialName,
  maxLength,
  closeLabel,
  onSave,
  onClose,
}: Props): ReactElement {
  const [draft, setDraft] = useState(initialName);
  const [submitted, setSubmitted] = useState(false);
  const name = draft.trim();

  // A sheet that closes as this opens takes back the focus that `autoFocus` gave.
  const field = useRef<TextInput>(null);
  useEffect(() => field.current?.focus(), []);

  function save(): void {
    setSubmitted(true);
    if (name !== '') {
      onSave(name);
    }
  }

  return (
    <Dialog
      title={title}
      message={message}
      action={{ label: 'Save', onPress: save }}
      closeLabel={closeLabel}
      onClose={() => onClose(name)}
    >
      <TextField
        ref={field}
        autoFocus
        selectTextOnFocus
        label="Name"
        value={draft}
        maxLength={maxLength}
        returnKeyType="done"
        onChangeText={setDraft}
        onSubmitEditing={save}
      />
      {submitted && name === '' && (
        <Text role="alert" variant="caption">
          Type a name first.
        </Text>
      )}
    </Dialog>
  );
}
