import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ImportButton } from '../../library/ui/ImportButton';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

export function MicrophoneDenied({
  onOpenSettings,
}: {
  onOpenSettings: () => void;
}): ReactElement {
  return (
    <>
      <Notice
        title="Microphone access is off"
        message="Chord Finder needs the microphone to hear the chords that you play. The recording stays on this device. Allow it in settings, or import an audio file instead."
      />
      <View style={styles.actions}>
        <Button label="Open settings" kind="primary" onPress={onOpenSettings} />
        <ImportButton kind="outline" />
      </View>
    </>
  );
}

type UnsavedProps = { reason: string; onRetry: () => void };

export function TakeUnsaved({ reason, onRetry }: UnsavedProps): ReactElement {
  return (
    <>
      <Notice
        title="Not in your library yet"
        message="Your recording is safe. Chord Finder tries to add it again each time it starts."
      >
        <Text role="alert">{reason}</Text>
      </Notice>
      <Button label="Try again" kind="primary" onPress={onRetry} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
