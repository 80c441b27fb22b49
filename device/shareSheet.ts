import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedText, ShareSheet } from '../src/services/system';
import { throwNativeError } from './nativeError';

export function createShareSheet(): ShareSheet {
  return { share: content => shareAsFile(content).catch(throwNativeError) };
}

async function shareAsFile({
  title,
  fileName,
  text,
}: SharedText): Promise<void> {
  // The other app may read it after the sheet closes, so it is left to the cache.
  // The library's own joining leaves [ and ] unescaped, which Android refuses.
  const file = new File(Paths.cache.uri + encodeURIComponent(fileName));
  file.write(text);
  await shareAsync(file.uri, { dialogTitle: title, mimeType: 'text/plain' });
}
