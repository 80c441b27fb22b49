import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePicker } from '../src/services/files';

/** Android's label for a file whose extension is missing or unknown to it. */
const UNLABELLED = 'application/octet-stream';

export function createPicker(): FilePicker {
  return {
    async pickAudio() {
      try {
        const [{ uri, name, size }] = await pick({
          type:
            Platform.OS === 'android' ? [types.audio, UNLABELLED] : types.audio,
        });
        // iOS has already made its copy, so there is no room left to find for it.
        return {
          uri,
          name: name ?? '',
          size: Platform.OS === 'ios' ? null : size,
        };
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}
