import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentProps, ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import type { Routes } from '../../app/routes';
import { Button } from '../../ui/Button';
import { importAudio } from '../importing';
import { analysisQueued, selectIsImporting } from '../librarySlice';

type Props = Pick<ComponentProps<typeof Button>, 'kind'>;

/** Imports a file and starts its analysis, which it shows unless the user has moved on. */
export function ImportButton({ kind }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const importing = useAppSelector(selectIsImporting);

  async function importAndAnalyze(): Promise<void> {
    const projectId = await dispatch(importAudio());
    if (projectId === null) {
      return;
    }
    dispatch(analysisQueued(projectId));
    if (!navigation.isFocused()) {
      return;
    }
    if (navigation.canGoBack()) {
      navigation.replace('Analysis', { projectId });
    } else {
      navigation.navigate('Analysis', { projectId });
    }
  }

  return (
    <Button
      kind={kind}
      label={importing ? 'Importing…' : 'Import'}
      disabled={importing}
      aria-busy={importing}
      onPress={importAndAnalyze}
    />
  );
}
