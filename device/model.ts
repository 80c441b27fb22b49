import { InferenceSession, Tensor } from 'onnxruntime-react-native';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { runSession, SESSION_OPTIONS } from '../src/analysis/runSession';
import type { ModelRunner } from '../src/services/model';
import { throwNativeError } from './nativeError';

const MODEL_ASSET = 'model/chords.onnx';

export function createModel(): ModelRunner {
  let session: Promise<InferenceSession> | undefined;
  return {
    run(inputs) {
      session ??= loadSession().catch(error => {
        session = undefined;
        throw error;
      });
      return session
        .then(loaded => runSession(loaded, Tensor, inputs))
        .catch(throwNativeError);
    },
  };
}

/** By path, since loading from bytes drops the options. */
async function loadSession(): Promise<InferenceSession> {
  return InferenceSession.create(await modelPath(), SESSION_OPTIONS);
}

async function modelPath(): Promise<string> {
  if (Platform.OS === 'ios') {
    return `${RNFS.MainBundlePath}/${MODEL_ASSET}`;
  }
  // An asset has no path. Copying it on each launch means that no copy is stale.
  const copy = `${RNFS.CachesDirectoryPath}/chords.onnx`;
  await RNFS.copyFileAssets(MODEL_ASSET, copy);
  return copy;
}
