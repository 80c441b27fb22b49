/** RNFSManager and Expo's FileSystemModule, over a temporary folder. */
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { NativeModules, Platform } from 'react-native';
import 'react-native-url-polyfill/auto';
import { nextTask } from './platform';

const REFUSED_BY_JAVA_URI = /[\s"<>[\\\]^`{|}]/;

export const ROOT = fs.mkdtempSync(`${tmpdir()}/phone-`);
export const disk = { isFull: false, openHandles: 0 };

beforeEach(() => {
  disk.isFull = false;
  ['documents', 'caches', 'outside', 'bundle/model'].forEach(folder =>
    fs.mkdirSync(`${ROOT}/${folder}`, { recursive: true }),
  );
});
afterEach(() => fs.rmSync(ROOT, { recursive: true }));

function claimSpace(): void {
  if (disk.isFull) {
    throw new Error(
      Platform.OS === 'ios'
        ? 'The file couldn’t be saved because there isn’t enough space.'
        : 'write failed: ENOSPC (No space left on device)',
    );
  }
}

function later(call: (...paths: string[]) => unknown) {
  return (...paths: string[]) => nextTask().then(() => call(...paths));
}

function copy(from: string, to: string): void {
  claimSpace();
  fs.copyFileSync(from, to);
}

NativeModules.RNFSManager = {
  RNFSDocumentDirectoryPath: `${ROOT}/documents`,
  RNFSCachesDirectoryPath: `${ROOT}/caches`,
  RNFSMainBundlePath: `${ROOT}/bundle`,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  exists: later(path => fs.existsSync(path)),
  stat: later(path => ({ size: fs.statSync(path).size })),
  mkdir: later(path => fs.mkdirSync(path, { recursive: true })),
  readDir: later(path => fs.readdirSync(path).map(name => ({ name }))),
  unlink: later(path => fs.unlinkSync(path)),
  moveFile: later((from, to) => fs.renameSync(from, to)),
  copyFile: later((uri, to) =>
    copy(decodeURIComponent(uri.replace('content:/', ROOT)), to),
  ),
  copyFileAssets: later((asset, to) => copy(`${ROOT}/bundle/${asset}`, to)),
  getFSInfo: later(() => ({
    totalSpace: 64e9,
    freeSpace: 5e9,
    freeSpaceEx: 1e9,
  })),
};

class FileSystemPath {
  uri: string;
  validatePath = jest.fn();

  constructor(uri: string) {
    this.uri = uri;
  }
}

class FileSystemFile extends FileSystemPath {
  create(): void {
    fs.writeFileSync(fileURLToPath(this.uri), '', { flag: 'wx' });
  }

  write(text: string): void {
    if (Platform.OS === 'android' && REFUSED_BY_JAVA_URI.test(this.uri)) {
      throw new Error(`Illegal character in path: ${this.uri}`);
    }
    claimSpace();
    fs.writeFileSync(fileURLToPath(this.uri), text);
  }

  /** As on iOS, opening never creates the file. */
  open(mode: string): object {
    const descriptor = fs.openSync(
      fileURLToPath(this.uri),
      mode === 'r' ? 'r' : 'r+',
    );
    disk.openHandles += 1;
    return {
      offset: 0,
      readBytes(length: number): Uint8Array {
        const bytes = new Uint8Array(length);
        return bytes.slice(
          0,
          fs.readSync(descriptor, bytes, 0, length, this.offset),
        );
      },
      writeBytes(bytes: Uint8Array): void {
        claimSpace();
        fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close(): void {
        fs.closeSync(descriptor);
        disk.openHandles -= 1;
      },
    };
  }
}

export const sharing = { shareAsync: jest.fn() };

const mockExpoModules: Record<string, object> = {
  ExpoSharing: sharing,
  FileSystem: {
    documentDirectory: `file://${ROOT}/documents/`,
    cacheDirectory: `file://${ROOT}/caches/`,
    FileSystemDirectory: FileSystemPath,
    FileSystemFile,
  },
};

jest.mock('expo-modules-core', () => ({
  requireNativeModule: (name: string) => mockExpoModules[name],
}));
