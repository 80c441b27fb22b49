/** Library code that names a missing global on a path that this app never takes. */
const UNREACHED: Record<string, RegExp> = {
  // Only when the platform is web, or under Jest.
  'react-native/Libraries/Pressability/HoverState': /^document$/,
  'react-native-reanimated/src/layoutReanimation/web/': /./,
  'react-native-reanimated/src/ReanimatedModule/js-reanimated/': /^location$/,
  'react-native-reanimated/src/jestUtils/': /^jest$/,
  '@shopify/react-native-skia/src/skia/types/NativeBuffer/':
    /Element$|^ImageBitmap$|^OffscreenCanvas$/,
  // Unused features: virtual views, file streams, image tensors, counting graphemes.
  'react-native/src/private/components/virtualview/': /^VirtualView/,
  'expo-file-system/src/File': /^(Readable|Writable)Stream$/,
  'onnxruntime-common/': /^(Image|OffscreenCanvas)$/,
  'valibot/': /^Segmenter$/,
};

export function isNeverReached(source: string, name: string): boolean {
  return Object.entries(UNREACHED).some(
    ([prefix, names]) =>
      source.startsWith(`node_modules/${prefix}`) && names.test(name),
  );
}
