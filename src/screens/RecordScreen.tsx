import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../app/routes';
import { isUnderWay } from '../recording/takeState';
import { MicrophoneDenied, TakeUnsaved } from '../recording/ui/TakeNotices';
import { TakeButtons } from '../recording/ui/TakeButtons';
import { LeaveDialog, TakeNameDialog } from '../recording/ui/TakeDialogs';
import { TakeDisplay } from '../recording/ui/TakeDisplay';
import { useTake } from '../recording/useTake';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function RecordScreen({
  navigation,
}: ScreenProps<'Record'>): ReactElement {
  const { take, state, meter, openSettings } = useTake();
  const [wantsToLeave, setWantsToLeave] = useState(false);
  usePreventRemove(isUnderWay(state), () => setWantsToLeave(true));

  useEffect(() => {
    setWantsToLeave(false);
    if (state.phase === 'kept') {
      navigation.replace('Analysis', { projectId: state.projectId });
    }
  }, [navigation, state]);

  return (
    <Screen>
      <ScreenHeader title="Record" onBack={navigation.goBack} />
      {state.phase === 'denied' ? (
        <MicrophoneDenied onOpenSettings={openSettings} />
      ) : state.phase === 'unsaved' ? (
        <TakeUnsaved reason={state.notice} onRetry={() => take.keep()} />
      ) : (
        <>
          <TakeDisplay state={state} meter={meter} />
          <TakeButtons take={take} state={state} />
        </>
      )}
      {/* iOS never shows a dialog that opens while another is still up. */}
      {wantsToLeave && isUnderWay(state) && (
        <LeaveDialog onStop={take.stop} onStay={() => setWantsToLeave(false)} />
      )}
      {state.phase === 'naming' && (
        <TakeNameDialog
          name={state.name}
          notice={state.notice}
          onKeep={take.keep}
        />
      )}
    </Screen>
  );
}
