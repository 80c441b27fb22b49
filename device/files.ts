/** Byte ranges go through expo-file-system: react-native-fs reads base64, below 2 GiB. */
import { File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { Files } from '../src/services/files';
import { throwNativeError } from './nativeError';

export function createFiles(): Files {
  return {
    copyIn: ({ uri }, path) =>
      writing(path, () =>
        // The iOS picker has already made a copy, and names it by an escaped URL.
        Platform.OS === 'ios'
          ? RNFS.moveFile(decodeURIComponent(uri), absolute(path))
          : RNFS.copyFile(uri, absolute(path)),
      ),
    size: async path =>
      (await exists(path)) ? (await RNFS.stat(absolute(path))).size : null,
    async read(path, offset, length) {
      // The read blocks, so this round trip is what lets the screen draw.
      // A timer would not do: Android halts them in the background.
      await exists(path);
      return atOffset(path, offset, FileMode.ReadOnly, handle =>
        handle.readBytes(length),
      );
    },
    write: (path, offset, bytes) =>
      writing(path, async () => {
        if (!(await exists(path))) {
          new File(Paths.document, path).create();
        }
        atOffset(path, offset, FileMode.ReadWrite, handle =>
          handle.writeBytes(bytes),
        );
      }),
    move: (from, to) =>
      writing(to, () => RNFS.moveFile(absolute(from), absolute(to))),
    async remove(path) {
      if (await exists(path)) {
        await RNFS.unlink(absolute(path));
      }
    },
    list: async folder =>
      (await exists(folder)) ? RNFS.readdir(absolute(folder)) : [],
    freeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  };
}

function absolute(path: string): string {
  return `${RNFS.DocumentDirectoryPath}/${path}`;
}

function exists(path: string): Promise<boolean> {
  return RNFS.exists(absolute(path));
}

function writing(path: string, write: () => Promise<void>): Promise<void> {
  const [folder] = path.split('/');
  return RNFS.mkdir(absolute(folder)).then(write).catch(throwNativeError);
}

function atOffset<T>(
  path: string,
  offset: number,
  mode: FileMode,
  access: (handle: FileHandle) => T,
): T {
  const handle = new File(Paths.document, path).open(mode);
  try {
    handle.offset = offset;
    return access(handle);
  } finally {
    handle.close();
  }
}
